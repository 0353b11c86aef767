import { html } from "hono/html";

export type Html = ReturnType<typeof html>;

export function standInPage(title: string, content: Html): Html {
  return html`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title}</title>
<style>
  body { max-width: 640px; margin: auto; padding: 16px; background: #fafaf9; color: #1c1917; font: 15px/1.5 system-ui, sans-serif; }
  article, form { margin: 12px 0; padding: 16px; border: 1px solid #e7e5e4; border-radius: 16px; background: white; }
  h2 { margin: 0; font-size: 17px; }
  pre { max-height: 14em; overflow: auto; font: inherit; white-space: pre-wrap; }
  small { color: #655f5a; }
  input, button { display: block; box-sizing: border-box; width: 100%; margin: 4px 0 12px; padding: 10px; font: inherit; }
  ul { padding: 0; }
  li { display: flex; align-items: center; gap: 8px; }
  li span { flex: 1; }
  li button { width: auto; margin: 4px 0; white-space: nowrap; }
</style>
<h1>${title}</h1>
${content}
</html>`;
}
