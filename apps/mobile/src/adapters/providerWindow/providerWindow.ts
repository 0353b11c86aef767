import type { ProviderWindow } from "@minutewell/ports/providerWindow";
import { PHONE_RETURN_URL } from "@minutewell/protocol/account/providerEndpoints";

import { requestGrant } from "./requestGrant";

export function createProviderWindow(): ProviderWindow {
  return {
    returnTo: "phone",
    open: (prompt) => requestGrant(prompt, PHONE_RETURN_URL),
  };
}
