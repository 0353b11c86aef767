import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";
import {
  changePasswordEndpoint,
  readProfileEndpoint,
  setTwoFactorEndpoint,
} from "@minutewell/protocol/account/accountEndpoints";
import {
  confirmCodeEndpoint,
  requestResetEndpoint,
  resetPasswordEndpoint,
  signOutEndpoint,
  signUpEndpoint,
} from "@minutewell/protocol/account/signInEndpoints";
import { describe, expect, test } from "vitest";

import { outcomeOf, setUpScene } from "./testing/signInScene";

describe.each(testBackends)("signing in on $name", ({ open }) => {
  const scene = setUpScene(open);
  const { post, as, signIn, confirm, lastCode, lastMail } = scene;
  const newMember = async () =>
    (await scene.backend.createTeam(["Ana Ruiz"]))[0];
  const stateOf = (device) => outcomeOf(as(device, readProfileEndpoint));
  const signUp = (email, password = TEST_PASSWORD) =>
    post(signUpEndpoint, {
      name: "Ana Ruiz",
      email,
      password,
      timeZone: "Mars/Base",
    });

  test("an account exists once its address is confirmed, with a trial and a wrapped key", async () => {
    const asked = await signUp(" New@Example.com");
    expect(await outcomeOf(signIn("new@example.com"))).toBe("wrongCredentials");

    const { user, company, companyKey, created } = await confirm(asked);
    const { clock, database, vault } = scene.backend.ports;
    expect([created, user.email, user.timeZone]).toEqual([
      true,
      "new@example.com",
      "UTC",
    ]);
    expect(company).toMatchObject({
      adminId: user.id,
      trialEndsAt: clock.now() + 14 * DAY,
    });
    expect(Buffer.from(companyKey.base64, "base64")).toHaveLength(32);
    expect(await signIn(user.email)).toMatchObject({
      companyKey,
      created: false,
    });

    const { wrappedKey } = await database.companies.find(company.id);
    expect(wrappedKey).not.toContain(companyKey.base64);
    expect(() => vault.unwrap(wrappedKey, user.id)).toThrow();
    expect((await database.users.find(user.id)).passwordHash).toMatch(
      /^\$argon2id\$/,
    );
  });

  test("whoever applies first with someone else's address gains nothing", async () => {
    const squatter = await signUp("owner@example.com", "the squatter's");
    const squattersCode = lastCode();
    await confirm(await signUp("owner@example.com"));
    expect(await outcomeOf(confirm(squatter, squattersCode))).toBe(
      "attemptExpired",
    );
    expect(await outcomeOf(signIn("owner@example.com", "the squatter's"))).toBe(
      "wrongCredentials",
    );
  });

  test("only the mail reveals whether an address has an account", async () => {
    const { user } = await newMember();
    for (const [ask, answer, email, subject] of [
      [signUpEndpoint, confirmCodeEndpoint, user.email, /already have/],
      [
        requestResetEndpoint,
        resetPasswordEndpoint,
        "nobody@example.com",
        /No Minutewell account/,
      ],
    ]) {
      const typed = {
        name: "Ana",
        email,
        password: "a long guess",
        code: "123456",
      };
      const asked = await post(ask, typed);
      expect(asked.status).toBe("codeRequired");
      expect([lastMail().subject, lastCode()]).toEqual([
        expect.stringMatching(subject),
        undefined,
      ]);
      expect(await outcomeOf(post(answer, { ...typed, ...asked }))).toBe(
        "wrongCode",
      );
      expect(await outcomeOf(signIn(asked.email, "a guess"))).toBe(
        "wrongCredentials",
      );
    }
  });

  test("ten wrong passwords pause one account, not its office", async () => {
    const [ana, ben] = await scene.backend.createTeam(["Ana", "Ben"]);
    await Promise.allSettled(
      Array.from({ length: 10 }, () => signIn(ana.user.email, "a guess")),
    );
    await expect(signIn(ana.user.email)).rejects.toMatchObject({
      code: "rateLimited",
      retryAfterSeconds: 900,
    });
    expect(await outcomeOf(signIn(ben.user.email))).toBe("ok");
    scene.backend.clock.advance(15 * MINUTE);
    expect(await outcomeOf(signIn(ana.user.email))).toBe("ok");
  });

  test("a reset ends every session and sign-in that the old password began", async () => {
    const ana = await newMember();
    await as(ana, setTwoFactorEndpoint, { body: { enabled: true } });
    const halfway = await signIn(ana.user.email);
    const halfwayCode = lastCode();

    const asked = await post(requestResetEndpoint, ana.user);
    const renewed = await post(resetPasswordEndpoint, {
      ...asked,
      code: lastCode(),
      password: "a new password",
    });
    expect([await stateOf(ana), await stateOf(renewed)]).toEqual([
      "signedOut",
      "ok",
    ]);
    expect(await outcomeOf(confirm(halfway, halfwayCode))).toBe("codeExpired");
    expect(await outcomeOf(signIn(ana.user.email))).toBe("wrongCredentials");
    expect((await signIn(ana.user.email, "a new password")).status).toBe(
      "codeRequired",
    );
  });

  test("changing the password takes the old one, and keeps only this device signed in", async () => {
    const phone = await newMember();
    const laptop = await signIn(phone.user.email);
    const change = (password) =>
      outcomeOf(
        as(phone, changePasswordEndpoint, {
          body: { password, newPassword: "a new password" },
        }),
      );
    expect([await change("a guess"), await change(TEST_PASSWORD)]).toEqual([
      "wrongPassword",
      "ok",
    ]);
    expect([await stateOf(phone), await stateOf(laptop)]).toEqual([
      "ok",
      "signedOut",
    ]);
  });

  test("two-factor goes off only with the password", async () => {
    const ana = await newMember();
    const set = (body) => outcomeOf(as(ana, setTwoFactorEndpoint, { body }));
    await set({ enabled: true });
    expect(await set({ enabled: false })).toBe("wrongPassword");
    expect((await signIn(ana.user.email)).status).toBe("codeRequired");
    await set({ enabled: false, password: TEST_PASSWORD });
    expect((await signIn(ana.user.email)).status).toBe("signedIn");
  });

  test("a session ends at sign-out, or after 90 days without use", async () => {
    const used = await newMember();
    const [idle, left] = [
      await signIn(used.user.email),
      await signIn(used.user.email),
    ];
    await as(left, signOutEndpoint);
    scene.backend.clock.advance(89 * DAY);
    expect([await stateOf(used), await stateOf(left)]).toEqual([
      "ok",
      "signedOut",
    ]);
    scene.backend.clock.advance(DAY);
    expect([await stateOf(used), await stateOf(idle)]).toEqual([
      "ok",
      "signedOut",
    ]);
  });
});
