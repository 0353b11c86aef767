import { sendMinutesEndpoint } from "@minutewell/protocol/minutes/minutesEndpoints";

import type { Api } from "../../http/api";
import type { MinutesUsecase } from "./minutesUsecase";

export function addMinutesRoute(api: Api, minutes: MinutesUsecase): void {
  api.serve(sendMinutesEndpoint, ({ caller, params, body }) =>
    minutes.send(caller, params.id, body),
  );
}
