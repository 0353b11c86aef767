import { setTimeout } from "node:timers/promises";

import { otherCodeThan } from "@minutewell/dev/testing/codeIn";
import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { DAY } from "@minutewell/domain/time/duration";
import {
  deleteAccountEndpoint,
  removeMemberEndpoint,
} from "@minutewell/protocol/account/departureEndpoints";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

import { holdMessages } from "../push/holdMessages";
import { readStored } from "../sync/testing/expectedSight";

const remove = (by, member) =>
  by.api.call(removeMemberEndpoint, { params: member });

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let ana;
  let ben;
  let cleo;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    [ana, ben, cleo] = await createSyncTeam(backend, ["Ana", "Ben", "Cleo"]);
  });

  const stored = () => readStored(backend.ports.database, ana.companyId);

  test("a removal waits for a write that is about to notify the member", async () => {
    let removal;
    await backend.ports.database.transaction(async (tx) => {
      await tx.clocks.advance(ana.companyId, 0);
      removal = remove(ana, ben);
      await setTimeout(200);
      const reminder = { key: "assigned", kind: "assigned", count: 1 };
      await holdMessages(tx, [{ userId: ben.userId, reminder, expiresAt: 1 }]);
    });
    await removal;
    await expect(ben.pull()).rejects.toThrow("membershipEnded");
  });

  test.each([
    ["removal", () => remove(ana, ben)],
    ["deletion", () => ben.deleteAccount()],
  ])(
    "%s passes meetings, series and open items to the earliest remaining member",
    async (_, leave) => {
      const made = sampleOfEverything(ben);
      const done = sample.item(made.meeting, ben, { status: "done" });
      await ben.write(
        ...Object.values(made),
        done,
        ...[ben, cleo, ana].flatMap((member, order) => [
          sample.participant(made.meeting, member, order + 1),
          sample.invitee(made.series, member, order + 1),
        ]),
      );
      await leave();

      await expect(ben.pull()).rejects.toThrow("membershipEnded");
      const held = await ana.pull();
      expect(
        [made.meeting, made.series, made.actionItem, done, made.noteBlock].map(
          (write) => held.get(keyOf(write)),
        ),
      ).toMatchObject([
        { creatorId: cleo.personId },
        { creatorId: cleo.personId },
        { ownerId: cleo.personId },
        { ownerId: ben.personId },
        { authorId: ben.personId },
      ]);
      expect(await ana.get("person", ben.personId)).toMatchObject({
        name: "Ben",
        userId: null,
      });
      expect(held.get(keyOf(sample.invitee(made.series, ben))).removed).toBe(
        true,
      );
      await cleo.write(update("meeting", made.meeting.id, { deleted: true }));
    },
  );

  test("an occurrence generated before the creator left goes to their heir, and does not expect them", async () => {
    const series = sample.series(ben);
    await ben.write(
      series,
      sample.invitee(series, ben),
      sample.invitee(series, cleo),
    );
    const next = sample.meeting(ben, { seriesId: series.id });
    await remove(ana, ben);
    const leaver = sample.participant(next, ben);
    await cleo.write(next, leaver);
    expect(await cleo.get("participant", leaver.id)).toMatchObject({
      removed: true,
    });
    expect(await cleo.get("meeting", next.id)).toMatchObject({
      creatorId: cleo.personId,
    });
  });

  test("an item given to a leaver by a device that had not heard passes to the meeting's creator", async () => {
    const meeting = sample.meeting(ana);
    const reassigned = sample.item(meeting, cleo);
    const toBen = (fields) =>
      sample.item(meeting, cleo, { ownerId: ben.personId, ...fields });
    const [added, done, reopened] = ["open", "done", "done"].map((status) =>
      toBen({ status }),
    );
    await ana.write(meeting, sample.participant(meeting, cleo));
    await cleo.write(reassigned, reopened);
    await remove(ana, ben);
    await cleo.write(
      added,
      done,
      update("actionItem", reassigned.id, { ownerId: ben.personId }),
      update("actionItem", reopened.id, { status: "open" }),
    );

    const held = await cleo.pull();
    expect(
      [added, reassigned, reopened, done].map(
        (item) => held.get(keyOf(item)).ownerId,
      ),
    ).toEqual([ana, ana, ana, ben].map(({ personId }) => personId));
  });

  test("an item given to a guest with a leaver's address passes on, and no other guest's", async () => {
    const meeting = sample.meeting(ana);
    const guests = [ben.email, "gia@example.com"].map((email) =>
      sample.guest(ana, { email }),
    );
    await ana.write(meeting, ...guests);
    await remove(ana, ben);
    const items = guests.map(({ id }) =>
      sample.item(meeting, ana, { ownerId: id }),
    );
    await ana.write(...items);

    const held = await ana.pull();
    expect(items.map((item) => held.get(keyOf(item)).ownerId)).toEqual([
      ana.personId,
      guests[1].id,
    ]);
  });

  test("only the admin removes, and only others of the same company", async () => {
    const [eve] = await createSyncTeam(backend, ["Eve"]);
    await expect(remove(ben, cleo)).rejects.toThrow("adminOnly");
    await expect(remove(eve, cleo)).rejects.toThrow("notFound");
    await expect(remove(ana, ana)).rejects.toThrow("invalidRequest");
  });

  test("a removed member's private meeting reaches nobody until they are invited back", async () => {
    const meeting = sample.meeting(ben);
    await ben.write(meeting);
    await remove(ana, ben);
    expect(await ana.get("meeting", meeting.id)).toBeUndefined();

    const [back] = await createSyncTeam(backend, [
      { name: "Ben", email: ben.email },
    ]);
    expect(
      await (await back.join(ana)).get("meeting", meeting.id),
    ).toBeDefined();
  });

  test("deleting an account takes the code mailed to its own address", async () => {
    const { challenge, code } = await ben.deletionCode();
    for (const body of [
      { challenge, code: otherCodeThan(code) },
      await cleo.deletionCode(),
    ]) {
      await expect(
        ben.api.call(deleteAccountEndpoint, { body }),
      ).rejects.toThrow("wrongCode");
    }
    expect(await backend.ports.database.users.find(ben.userId)).toBeDefined();
  });

  test("a deleted account takes along what nobody else could see", async () => {
    const secrets = Object.values(sampleOfEverything(ben));
    const { meeting, series, agendaTopic, ...others } = sampleOfEverything(ben);
    const handedOut = sample.item(meeting, ben, {
      ownerId: cleo.personId,
      topicId: agendaTopic.id,
    });
    await ben.write(
      ...secrets,
      meeting,
      series,
      agendaTopic,
      ...Object.values(others),
      handedOut,
    );
    await ben.deleteAccount();

    const left = await stored();
    const erased = [...secrets, agendaTopic, ...Object.values(others)];
    expect(erased.map(keyOf).filter((key) => left.has(key))).toEqual([]);
    expect(JSON.stringify([...left])).not.toMatch(
      new RegExp(`Planning|Leadership|${ben.email}`),
    );
    expect(await cleo.get("actionItem", handedOut.id)).toMatchObject({
      status: "open",
    });
  });

  test("an admin's role passes on, and the last member takes the company along, trial or not", async () => {
    await cleo.write(...Object.values(sampleOfEverything(cleo)));
    await ben.write(...Object.values(sampleOfEverything(ben)));
    backend.clock.advance(15 * DAY);
    await ana.deleteAccount();
    await remove(ben, cleo);
    await ben.deleteAccount();

    expect(await stored()).toEqual(new Map());
    expect(
      await backend.ports.database.companies.find(ana.companyId),
    ).toBeUndefined();
    expect(await backend.ports.database.feed.count(ben)).toBe(0);
  });
});
