import {
  acceptInvitationEndpoint,
  declineInvitationEndpoint,
  inviteEndpoint,
  receivedInvitationsEndpoint,
  withdrawInvitationEndpoint,
} from "@minutewell/protocol/account/invitationEndpoints";

import type { Api } from "../../http/api";
import type { InviteUsecase } from "./inviteUsecase";
import type { JoinUsecase } from "./joinUsecase";

export function addInvitationRoutes(
  api: Api,
  inviting: InviteUsecase,
  joining: JoinUsecase,
): void {
  api.serve(inviteEndpoint, ({ caller, body }) =>
    inviting.invite(caller, body.emails),
  );
  api.serve(withdrawInvitationEndpoint, ({ caller, params }) =>
    inviting.withdraw(caller, params.id),
  );
  api.serve(receivedInvitationsEndpoint, ({ caller }) => joining.list(caller));
  api.serve(acceptInvitationEndpoint, ({ caller, params }) =>
    joining.accept(caller, params.id),
  );
  api.serve(declineInvitationEndpoint, ({ caller, params }) =>
    joining.decline(caller, params.id),
  );
}
