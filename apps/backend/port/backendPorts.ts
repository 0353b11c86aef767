import type { Clock } from "@minutewell/ports/clock";
import type { Ids } from "@minutewell/ports/ids";
import type { Logger } from "pino";

import type { Database } from "./database";
import type { IdentityProviders } from "./identityProvider";
import type { Mailer } from "./mailer";
import type { MediaStore } from "./mediaStore";
import type { ProviderApis } from "./providerApi";
import type { Secrets } from "./secrets";
import type { Vault } from "./vault";

/** All that the backend needs from outside itself. */
export type BackendPorts = {
  clock: Clock;
  database: Database;
  identityProviders: IdentityProviders;
  ids: Ids;
  logger: Logger;
  mailer: Mailer;
  providerApis: ProviderApis;
  media: MediaStore;
  secrets: Secrets;
  vault: Vault;
};
