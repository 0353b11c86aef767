import {
  keyOf,
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { testBackends } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { beforeAll, beforeEach, describe, expect, test } from "vitest";

describe.each(testBackends)("on $name", ({ open }) => {
  let backend;
  let ana;
  let ben;
  let cleo;
  let made;
  beforeAll(async () => {
    backend = await open();
    return backend.close;
  });
  beforeEach(async () => {
    [ana, ben, cleo] = await createSyncTeam(backend, ["Ana", "Ben", "Cleo"]);
    made = sampleOfEverything(ana);
    await ana.write(...Object.values(made));
  });

  async function entitiesSeenBy(user) {
    const held = await user.pull();
    return Object.keys(made).filter((entity) => held.has(keyOf(made[entity])));
  }

  test("a late guest of one week gets that meeting, the series' title and its KPIs, until removed", async () => {
    const otherWeek = sample.meeting(ana, { seriesId: made.series.id });
    const invitation = sample.participant(made.meeting, ben);
    const oneWeek = Object.keys(made).filter((name) => !/^series./.test(name));
    await ben.pull();
    await ana.write(otherWeek, invitation);
    expect(await entitiesSeenBy(ben)).toEqual(oneWeek);
    expect(await ben.get("meeting", otherWeek.id)).toBeUndefined();

    const laterKpi = sample.kpi(made.series);
    await ana.write(laterKpi);
    expect(await ben.get("kpi", laterKpi.id)).toBeDefined();

    await ana.write(update("participant", invitation.id, { removed: true }));
    expect(await entitiesSeenBy(ben)).toEqual([]);
    await ana.write(update("participant", invitation.id, { removed: false }));
    expect(await entitiesSeenBy(ben)).toEqual(oneWeek);
  });

  test("a guest and a series stay while anything else names them", async () => {
    const otherWeek = sample.meeting(ana, { seriesId: made.series.id });
    const invitation = sample.participant(made.meeting, ben);
    await ana.write(
      invitation,
      otherWeek,
      sample.participant(otherWeek, ben),
      sample.item(otherWeek, ana, { ownerId: made.person.id }),
    );
    await ana.write(update("participant", invitation.id, { removed: true }));
    expect(await entitiesSeenBy(ben)).toEqual(["person", "series", "kpi"]);
  });

  test("a new standing invitee gets the series, and none of its earlier meetings", async () => {
    await ana.write(sample.invitee(made.series, ben));
    expect(await entitiesSeenBy(ben)).toEqual([
      "person",
      "series",
      "seriesInvitee",
      "seriesTopic",
      "kpi",
    ]);
    expect(await ben.attempt([sample.participant(made.meeting, ben)])).toBe(
      "recordGone",
    );
  });

  test("an owner who was not invited sees the item alone, until it is reassigned", async () => {
    const { id } = made.actionItem;
    await ana.write(update("actionItem", id, { ownerId: ben.personId }));
    expect(await entitiesSeenBy(ben)).toEqual(["actionItem"]);

    await ben.write(update("actionItem", id, { dueDate: "2027-03-01" }));
    await ben.write(update("actionItem", id, { ownerId: cleo.personId }));
    expect(await entitiesSeenBy(ben)).toEqual([]);
    expect(await cleo.get("actionItem", id)).toMatchObject({
      dueDate: "2027-03-01",
    });
  });

  test("deleting a meeting takes its contents from every device, and no item", async () => {
    await ana.write(sample.participant(made.meeting, ben));
    await ben.pull();
    await ana.write(update("meeting", made.meeting.id, { deleted: true }));
    expect(await entitiesSeenBy(ben)).toEqual([
      "person",
      "series",
      "kpi",
      "meeting",
      "participant",
      "actionItem",
    ]);

    const madeOffline = sample.item(made.meeting, ben, {
      topicId: made.agendaTopic.id,
    });
    await ben.write(madeOffline);
    expect(await ana.get("actionItem", madeOffline.id)).toMatchObject({
      topicId: null,
    });
    expect(await ben.attempt([sample.note(made.meeting, ben)])).toBe(
      "meetingDeleted",
    );
  });

  test("a guest who is given a member's address is that member", async () => {
    const { id } = made.person;
    await ana.write(update("actionItem", made.actionItem.id, { ownerId: id }));
    await ana.write(update("person", id, { email: ben.email.toUpperCase() }));

    expect(await entitiesSeenBy(ben)).toEqual(Object.keys(made));
    expect(await entitiesSeenBy(cleo)).toEqual([]);
    await ben.write(
      update("actionItem", made.actionItem.id, { ownerId: ana.personId }),
    );
    expect(
      await ana.attempt([update("person", id, { email: cleo.email })]),
    ).toBe("notAllowed");
  });
});
