import {
  deleteAccountEndpoint,
  removeMemberEndpoint,
} from "@minutewell/protocol/roster/rosterEndpoints";

import type { Api } from "../../http/api";
import type { DepartureUsecase } from "./departureUsecase";

export function addDepartureRoutes(
  api: Api,
  departures: DepartureUsecase,
): void {
  api.serve(removeMemberEndpoint, ({ caller, params }) =>
    departures.removeMember(caller, params.userId),
  );
  api.serve(deleteAccountEndpoint, ({ caller }) =>
    departures.deleteAccount(caller),
  );
}
