import type { ProviderWindow } from "@minutewell/ports/providerWindow";
import { BROWSER_RETURN_PATH } from "@minutewell/protocol/account/providerEndpoints";
import { maybeCompleteAuthSession } from "expo-web-browser";

import { requestGrant } from "./requestGrant";

export function createProviderWindow(): ProviderWindow {
  // The pop-up ends by loading this app, which passes the answer to the window that opened it.
  if (location.pathname === BROWSER_RETURN_PATH) maybeCompleteAuthSession();
  return {
    returnTo: "browser",
    open: (prompt) =>
      requestGrant(prompt, location.origin + BROWSER_RETURN_PATH),
  };
}
