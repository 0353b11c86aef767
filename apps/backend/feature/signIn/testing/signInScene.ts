import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import { codeIn } from "@minutewell/dev/testing/codeIn";
import {
  confirmCodeEndpoint,
  passwordSignInEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";
import { afterAll, beforeAll, beforeEach } from "vitest";

/** What a call ends in: its error's code, or "ok". */
export function outcomeOf(call: Promise<unknown>) {
  return call.then(
    () => "ok",
    (error) => error.code ?? error,
  );
}

/** One backend for a group of tests, with the calls that most of them make. */
export function setUpScene(open) {
  const scene = {
    backend: undefined,
    post: (endpoint, body) => scene.backend.client().call(endpoint, { body }),
    as: ({ token }, endpoint, input = {}) =>
      scene.backend.client(token).call(endpoint, input),
    lastMail: () => scene.backend.mailer.sent.at(-1),
    lastCode: () => codeIn(scene.lastMail()),
    signIn: (email, password = TEST_PASSWORD) =>
      scene.post(passwordSignInEndpoint, { email, password }),
    confirm: ({ challenge }, code = scene.lastCode()) =>
      scene.post(confirmCodeEndpoint, { challenge, code }),
  };
  beforeAll(async () => {
    scene.backend = await open();
    scene.backend.ports.logger.level = "silent";
  });
  beforeEach(async () => {
    await scene.backend.runJobs();
    scene.backend.mailer.sent.length = 0;
  });
  afterAll(() => scene.backend.close());
  return scene;
}
