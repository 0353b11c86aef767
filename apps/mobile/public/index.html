<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content">
    <meta name="description" content="Meetings that end on time, with an owner for every next step.">
    <meta name="color-scheme" content="light dark">
    <title>Minutewell</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml">
    <link rel="apple-touch-icon" href="/icon-maskable.png">
    <link rel="manifest" href="/manifest.json">
    <style>
      html, body, #root { height: 100%; }
      body { overflow: hidden; }
      #root { display: flex; }
      html body :is([dir], input, textarea) {
        font-family: -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, system-ui, sans-serif;
      }
      html body * { scrollbar-color: var(--edge) transparent; scrollbar-width: thin; }
      html body :focus-visible { outline: 2px solid var(--accent); outline-offset: -2px; }
      html body :is(input, textarea, h1, div[tabindex="-1"]):focus-visible { outline: none; }
      html body :is(input, textarea):placeholder-shown { color: var(--ink); }
      textarea { field-sizing: content; }
    </style>
  </head>
  <body>
    <noscript>Minutewell needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
