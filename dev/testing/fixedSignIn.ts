import { randomSecrets } from "@minutewell/backend/infra/crypto/randomSecrets";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";

import { TEST_PASSWORD } from "../server/createTeam";
import { openMemoryBackend } from "./testBackend";

const login = {
  email: "ana@example.com",
  password: TEST_PASSWORD,
  code: "246810",
  token: "fixed-token",
};

/** The in-memory server with one account, whose token and code are always the same. */
export async function openFixedSignIn({ twoFactor = false } = {}) {
  const backend = openMemoryBackend({
    secrets: {
      ...randomSecrets,
      token: () => login.token,
      code: () => login.code,
    },
  });
  await backend.createTeam([
    { name: "Ana Ruiz", email: login.email, twoFactor },
  ]);
  await backend.client(login.token).call(signOutEndpoint, {});
  return { ...backend, login };
}
