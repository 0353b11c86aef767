import {
  deleteAccountEndpoint,
  removeMemberEndpoint,
  requestDeletionEndpoint,
} from "@minutewell/protocol/account/departureEndpoints";

import type { Api } from "../../http/api";
import type { DepartureUsecase } from "./departureUsecase";

export function addDepartureRoutes(
  api: Api,
  departures: DepartureUsecase,
): void {
  api.serve(removeMemberEndpoint, ({ caller, params }) =>
    departures.removeMember(caller, params.userId),
  );
  api.serve(requestDeletionEndpoint, ({ caller }) =>
    departures.requestDeletion(caller),
  );
  api.serve(deleteAccountEndpoint, ({ caller, body }) =>
    departures.deleteAccount(caller, body),
  );
}
