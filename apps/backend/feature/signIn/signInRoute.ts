import {
  confirmCodeEndpoint,
  passwordSignInEndpoint,
  requestResetEndpoint,
  resendCodeEndpoint,
  resetPasswordEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";

import type { Api } from "../../http/api";
import type { SignInUsecase } from "./signInUsecase";

export function addSignInRoutes(api: Api, signIn: SignInUsecase): void {
  api.servePublic(passwordSignInEndpoint, ({ body, clientAddress }) =>
    signIn.withPassword(body, clientAddress),
  );
  api.servePublic(signUpEndpoint, ({ body, clientAddress }) =>
    signIn.signUp(body, clientAddress),
  );
  api.servePublic(confirmCodeEndpoint, ({ body }) => signIn.confirmCode(body));
  api.servePublic(resendCodeEndpoint, ({ body, clientAddress }) =>
    signIn.resendCode(body.challenge, clientAddress),
  );
  api.servePublic(requestResetEndpoint, ({ body, clientAddress }) =>
    signIn.requestReset(body.email, clientAddress),
  );
  api.servePublic(resetPasswordEndpoint, ({ body }) =>
    signIn.resetPassword(body),
  );
  api.serve(signOutEndpoint, ({ caller }) => signIn.signOut(caller));
}
