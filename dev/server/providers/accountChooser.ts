import type { ProviderName } from "@minutewell/protocol/account/credentials";
import { html } from "hono/html";

import { type Html, standInPage } from "../http/standInPage";

export const titles = {
  google: "Google stand-in",
  microsoft: "Microsoft stand-in",
};

/** Asks who is signing in, and passes the app's request on with the answer. */
export function accountChooser(
  provider: ProviderName,
  request: Record<string, string>,
): Html {
  const passedOn = Object.entries(request).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}">`,
  );
  return standInPage(
    titles[provider],
    html`<p>This page runs on your machine and lets you be anyone.</p>
<form action="/authorize">
  ${passedOn}
  <label>Email <input name="email" type="email" value="ana@example.com" required autofocus></label>
  <label>Name <input name="name" value="Ana Ruiz"></label>
  <button>Continue</button>
  <button name="deny" value="yes" formnovalidate>Cancel</button>
</form>`,
  );
}
