import {
  changePasswordEndpoint,
  readProfileEndpoint,
  setTwoFactorEndpoint,
  updateProfileEndpoint,
} from "@minutewell/protocol/account/accountEndpoints";

import type { Api } from "../../http/api";
import type { AccountUsecase } from "./accountUsecase";

export function addAccountRoutes(api: Api, account: AccountUsecase): void {
  api.serve(readProfileEndpoint, ({ caller }) => account.read(caller));
  api.serve(updateProfileEndpoint, ({ caller, body }) =>
    account.update(caller, body),
  );
  api.serve(changePasswordEndpoint, ({ caller, body }) =>
    account.changePassword(caller, body.password, body.newPassword),
  );
  api.serve(setTwoFactorEndpoint, ({ caller, body }) =>
    account.setTwoFactor(caller, body.enabled, body.password),
  );
}
