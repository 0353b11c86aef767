import { testBackends } from "@minutewell/dev/testing/testBackend";
import { DAY } from "@minutewell/domain/time/duration";
import { readTeamEndpoint } from "@minutewell/protocol/account/companyEndpoints";
import {
  acceptInvitationEndpoint,
  declineInvitationEndpoint,
  inviteEndpoint,
  receivedInvitationsEndpoint,
  withdrawInvitationEndpoint,
} from "@minutewell/protocol/account/invitationEndpoints";
import { beforeEach, describe, expect, test } from "vitest";

import { MailError } from "../../port/mailer";
import { outcomeOf, setUpScene } from "../signIn/testing/signInScene";

describe.each(testBackends)("invitations on $name", ({ open }) => {
  const scene = setUpScene(open);
  const { as, signIn, lastMail } = scene;
  let ana, ben, gia;
  beforeEach(async () => {
    [ana, ben] = await scene.backend.createTeam(["Ana", "Ben"], {
      name: "<b>R&D</b>",
    });
    [gia] = await scene.backend.createTeam(["Gia"]);
  });

  const invite = (sender, ...emails) =>
    as(sender, inviteEndpoint, { body: { emails } });
  const accept = (who, { id }) =>
    as(who, acceptInvitationEndpoint, { params: { id } });
  async function invitationTo(invitee, sender = ana) {
    await invite(sender, invitee.user.email);
    return (await as(invitee, receivedInvitationsEndpoint))[0];
  }

  test("each new address gets one mail, retried until it goes, with names as text", async () => {
    const { mailer, runJobs } = scene.backend;
    expect(
      await invite(ben, "new@example.com", "NEW@example.com", ana.user.email),
    ).toEqual({
      invited: ["new@example.com"],
      alreadyMembers: [ana.user.email],
    });
    mailer.failures.set("new@example.com", new MailError("later", false));
    await runJobs();
    mailer.failures.clear();
    await runJobs();
    expect(mailer.sent.map(({ to }) => to)).toEqual(["new@example.com"]);
    expect(lastMail().html).toContain("&lt;b&gt;R&amp;D&lt;/b&gt;");
  });

  test("accepting gives the company's key and replaces the earlier tokens", async () => {
    const invitation = await invitationTo(gia);
    expect((await signIn(gia.user.email)).invitations).toEqual([invitation]);
    const joined = await accept(gia, invitation);

    expect(joined).toMatchObject({
      company: ana.company,
      companyKey: ana.companyKey,
    });
    expect(await outcomeOf(as(gia, readTeamEndpoint))).toBe("signedOut");
    expect(await as(joined, readTeamEndpoint)).toMatchObject({
      members: [{ name: "Ana" }, { name: "Ben" }, { name: "Gia" }],
      invitations: [],
    });
  });

  test("nobody but the address's owner can accept or decline", async () => {
    const { id } = await invitationTo(gia);
    const [stranger] = await scene.backend.createTeam(["Gia"]);
    expect(await outcomeOf(accept(stranger, { id }))).toBe("invitationGone");
    await as(stranger, declineInvitationEndpoint, { params: { id } });
    await as(stranger, withdrawInvitationEndpoint, { params: { id } });
    expect(
      await outcomeOf(as(ben, withdrawInvitationEndpoint, { params: { id } })),
    ).toBe("adminOnly");
    expect(await outcomeOf(accept(gia, { id }))).toBe("ok");
  });

  test.each([
    ["withdrawn", (params) => as(ana, withdrawInvitationEndpoint, { params })],
    ["declined", (params) => as(gia, declineInvitationEndpoint, { params })],
    ["30 days old", () => scene.backend.clock.advance(30 * DAY)],
  ])("an invitation that is %s cannot be accepted", async (_, end) => {
    const invitation = await invitationTo(gia);
    await end(invitation);
    expect(await outcomeOf(accept(gia, invitation))).toBe("invitationGone");
  });

  test("someone with teammates cannot leave them for another company", async () => {
    const invitation = await invitationTo(ben, gia);
    expect((await signIn(ben.user.email)).invitations).toEqual([]);
    expect(await outcomeOf(accept(ben, invitation))).toBe("companyHasMembers");
  });

  test("two people who accept each other at once end up in one company", async () => {
    const [hal] = await scene.backend.createTeam(["Hal"]);
    const [toGia, toHal] = [
      await invitationTo(gia, hal),
      await invitationTo(hal, gia),
    ];
    const results = await Promise.allSettled([
      accept(gia, toGia),
      accept(hal, toHal),
    ]);
    const joined = results.flatMap(({ value }) => value ?? []);
    expect(joined).toHaveLength(1);
    expect((await as(joined[0], readTeamEndpoint)).members).toHaveLength(2);
  });

  test("a company sends 200 invitations a day, and a refused list uses none", async () => {
    const list = (count) =>
      Array.from({ length: count }, (_, n) => `p${n}@example.com`);
    const outcomes = [];
    for (const count of [101, 100, 99, 2, 1]) {
      outcomes.push(await outcomeOf(invite(ana, ...list(count))));
    }
    expect(outcomes).toEqual([
      "tooManyInvitations",
      "ok",
      "ok",
      "rateLimited",
      "ok",
    ]);
  });

  test("a company whose trial has ended takes nobody in", async () => {
    const invitation = await invitationTo(gia);
    scene.backend.clock.advance(14 * DAY);
    expect(await outcomeOf(invite(ana, "late@example.com"))).toBe(
      "trialExpired",
    );
    expect(await outcomeOf(accept(gia, invitation))).toBe("trialExpired");
  });
});
