import { otherCodeThan } from "@minutewell/dev/testing/codeIn";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { HOUR, MINUTE } from "@minutewell/domain/time/duration";
import {
  requestResetEndpoint,
  resendCodeEndpoint,
  resetPasswordEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";
import { describe, expect, test } from "vitest";

import { hashSecret } from "../../lib/hashSecret";
import { MailError } from "../../port/mailer";
import { outcomeOf, setUpScene } from "../signIn/testing/signInScene";

const times = (count, call) =>
  Promise.all(Array.from({ length: count }, () => outcomeOf(call())));

describe.each(testBackends)("codes on $name", ({ open }) => {
  const scene = setUpScene(open);
  const { post, signIn, confirm, lastCode } = scene;

  async function challenged() {
    const [{ user }] = await scene.backend.createTeam([
      { name: "Cleo", twoFactor: true },
    ]);
    const asked = await signIn(user.email);
    return { asked, code: lastCode(), wrong: otherCodeThan(lastCode()) };
  }

  test("the password alone gives no token, and a wrong code gets 401", async () => {
    const { asked, wrong } = await challenged();
    expect(Object.keys(asked)).toEqual(["status", "challenge", "email"]);
    const response = await scene.backend.fetch("/auth/2fa", {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify({ ...asked, code: wrong }),
    });
    expect([response.status, await response.json()]).toEqual([
      401,
      { code: "wrongCode" },
    ]);
  });

  test("a code works once, also when it is sent several times at once", async () => {
    const { asked } = await challenged();
    const outcomes = await times(3, () => confirm(asked));
    expect(outcomes.sort()).toEqual(["codeExpired", "codeExpired", "ok"]);
    expect(await outcomeOf(confirm(asked))).toBe("codeExpired");
  });

  test.each([
    [10 * MINUTE - 1, "ok"],
    [10 * MINUTE, "codeExpired"],
  ])("after %d ms the right code is %s", async (wait, outcome) => {
    const { asked } = await challenged();
    scene.backend.clock.advance(wait);
    expect(await outcomeOf(confirm(asked))).toBe(outcome);
  });

  test.each([
    [4, "ok"],
    [5, "codeExpired"],
    [40, "codeExpired"],
  ])(
    "after %d wrong tries at once the right code is %s",
    async (tries, outcome) => {
      const { asked, wrong } = await challenged();
      const outcomes = await times(tries, () => confirm(asked, wrong));
      const compared = outcomes.filter((each) => each === "wrongCode");
      expect(compared).toHaveLength(Math.min(tries, 5));
      expect(await outcomeOf(confirm(asked))).toBe(outcome);
    },
  );

  test("resending gives new tries, but only 30 a day", async () => {
    const { asked } = await challenged();
    for (let round = 0; round < 6; round++) {
      const outcomes = await times(5, () =>
        confirm(asked, otherCodeThan(lastCode())),
      );
      expect(outcomes).toEqual(Array(5).fill("wrongCode"));
      await post(resendCodeEndpoint, asked);
    }
    expect(await outcomeOf(confirm(asked))).toBe("rateLimited");
  });

  test("a stranger who floods resets neither fills the inbox nor blocks two-factor", async () => {
    const { asked } = await challenged();
    const outcomes = await times(12, () => post(requestResetEndpoint, asked));
    expect(outcomes.filter((each) => each === "rateLimited")).toHaveLength(2);
    expect(await outcomeOf(confirm(await signIn(asked.email)))).toBe("ok");
  });

  test("a code serves only what it was sent for", async () => {
    const { asked, code } = await challenged();
    const misuse = post(resetPasswordEndpoint, {
      ...asked,
      code,
      password: "taken over",
    });
    expect(await outcomeOf(misuse)).toBe("codeExpired");
    const reset = await post(requestResetEndpoint, asked);
    expect(await outcomeOf(confirm(reset))).toBe("codeExpired");
  });

  test("an abandoned challenge cannot be resent, and is deleted", async () => {
    const { asked } = await challenged();
    const { clock, jobs, ports } = scene.backend;
    const find = () =>
      ports.database.challenges.find(hashSecret(asked.challenge));
    const sweep = () =>
      jobs.find(({ name }) => name === "deleteExpired").run({});
    await sweep();
    expect(await find()).toBeDefined();
    clock.advance(HOUR);
    expect(await outcomeOf(post(resendCodeEndpoint, asked))).toBe(
      "attemptExpired",
    );
    await sweep();
    expect(await find()).toBeUndefined();
  });

  test("the user hears when the code could not be mailed", async () => {
    const { asked } = await challenged();
    scene.backend.mailer.failures.set(
      asked.email,
      new MailError("down", false),
    );
    expect(await outcomeOf(signIn(asked.email))).toBe("mailUnavailable");
  });
});
