import { ApiError } from "@minutewell/protocol/apiError";
import { healthEndpoint } from "@minutewell/protocol/health";

import type { Api } from "../../http/api";
import type { Database } from "../../port/database";

export function addHealthRoute(api: Api, database: Database): void {
  api.servePublic(healthEndpoint, async () => {
    await database.ping().catch((cause) => {
      throw new ApiError("unreachable", { cause });
    });
    return { service: "minutewell" as const };
  });
}
