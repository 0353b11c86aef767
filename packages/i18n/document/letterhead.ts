import { html, raw } from "hono/html";

/** Markup in which every value has been escaped. */
export type Html = ReturnType<typeof html>;

// Light, then dark. The light rules go inline, since many mail apps drop style sheets.
const paints = {
  page: ["background:#FAFAF9", "background:#0C0A09"],
  card: [
    "background:#FFFFFF;color:#1C1917;border-color:#E7E5E4",
    "background:#1C1917;color:#FAFAF9;border-color:#33302D",
  ],
  line: ["border-color:#E7E5E4", "border-color:#33302D"],
  muted: ["color:#655F5A", "color:#A8A29E"],
  accent: ["color:#4338CA", "color:#A5B4FC"],
  button: [
    "background:#1C1917;color:#FFFFFF",
    "background:#FAFAF9;color:#0C0A09",
  ],
  amber: [
    "background:#FEF3C7;color:#92400E",
    "background:#3D2A08;color:#FCD34D",
  ],
  red: ["background:#FEE2E2;color:#B91C1C", "background:#451414;color:#FCA5A5"],
  green: [
    "background:#DCFCE7;color:#166534",
    "background:#0F3320;color:#86EFAC",
  ],
} as const;

const darkRules = Object.entries(paints).map(
  ([name, [, dark]]) => `.${name}{${dark.replace(/;|$/g, "!important;")}}`,
);

// Apart, because Gmail discards a whole style sheet for one rule that it does not know.
const styleSheets = raw(`<style>
@media screen and (prefers-color-scheme:dark){${darkRules.join("")}}
@media screen and (min-width:600px){.page{padding:32px!important}.card{padding:32px!important}}
</style>
<style>
@page{margin:18mm;@bottom-right{content:counter(page) " / " counter(pages);font:9pt system-ui,sans-serif;${paints.muted[0]}}}
@media print{
html{-webkit-print-color-adjust:exact;print-color-adjust:exact}
.page,.card{max-width:none!important;padding:0!important;border:0!important;background:none!important;font-size:10.5pt!important}
h2,h3{break-after:avoid}
tr,.whole{break-inside:avoid}
}
</style>`);

/** The attributes that colour an element, in light and dark. */
export function paint(name: keyof typeof paints, style = ""): Html {
  return html`class="${name}" style="${style && `${style};`}${paints[name][0]}"`;
}

/** The page around every mail and PDF. It loads nothing. */
export function letterhead(
  title: string,
  content: Html,
  label?: string,
): string {
  return String(html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${title}</title>
${styleSheets}
</head>
<body ${paint("page", "margin:0;padding:12px")}>
<div role="main" ${paint("card", "max-width:560px;margin:auto;padding:20px;border:1px solid;border-radius:16px;font:16px/1.5 system-ui,-apple-system,Segoe UI,Roboto,Arial,sans-serif;word-break:break-word")}>
<p style="margin:0 0 1em"><b ${paint("accent")}>Minutewell</b>${label && html`<span ${paint("muted")}> · ${label}</span>`}</p>
${content}
</div>
</body>
</html>`);
}

export function titleHtml(title: string): Html {
  return html`<h1 dir="auto" style="margin:0 0 .25em;font-size:1.5em;line-height:1.25;letter-spacing:-.02em">${title}</h1>`;
}
