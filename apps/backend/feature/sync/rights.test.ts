import {
  sample,
  sampleOfEverything,
} from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { create, update } from "@minutewell/domain/change/change";
import { occurrenceId } from "@minutewell/domain/series/occurrence";
import { standingCopies } from "@minutewell/domain/series/standing";
import { v7 } from "uuid";
import { beforeEach, expect, test } from "vitest";

let ana;
let ben;
let cleo;
let made;
beforeEach(async () => {
  const backend = openMemoryBackend();
  [ana, ben, cleo] = await createSyncTeam(backend, ["Ana", "Ben", "Cleo"]);
  made = sampleOfEverything(ana);
  await ana.write(
    ...Object.values(made),
    sample.participant(made.meeting, ben),
  );
  return backend.close;
});

const edit = (entity, fields) => update(entity, made[entity].id, fields);

async function expectEach(user, outcome, writes) {
  for (const write of writes) {
    expect(await user.attempt([write]), JSON.stringify(write)).toBe(outcome);
  }
}

test("any participant runs the meeting", () =>
  expectEach(ben, "applied", [
    sample.topic(made.meeting),
    sample.participant(made.meeting, cleo),
    sample.note(made.meeting, ben),
    sample.item(made.meeting, ben, { ownerId: made.person.id }),
    edit("participant", { attended: true }),
    edit("noteBlock", { body: "Launch June" }),
    edit("kpiValue", { value: "90" }),
    edit("actionItem", { status: "done", ownerId: ana.personId }),
    edit("meeting", { status: "ended", deleted: false }),
  ]));

test("a participant cannot do what is kept for creators, owners and standing invitees", () =>
  expectEach(ben, "notAllowed", [
    edit("meeting", { deleted: true }),
    edit("meeting", { slot: "2027-06-07" }),
    edit("participant", { removed: true }),
    edit("actionItem", { ownerId: ben.personId }),
    edit("person", { email: "other@example.com" }),
    update("person", ana.personId, { name: "Someone" }),
    edit("series", { title: "Mine" }),
    edit("kpi", { archived: true }),
    sample.kpi(made.series),
    sample.invitee(made.series, ben),
    sample.meeting(ana, { seriesId: made.series.id }),
  ]));

test("a standing invitee generates occurrences, which inherit the series' creator", async () => {
  await ana.write(sample.invitee(made.series, ben));
  const next = sample.meeting(ana, { seriesId: made.series.id });
  await ben.write(next, sample.participant(next, ben), sample.topic(next));
  expect(await ana.get("meeting", next.id)).toBeDefined();
  await expectEach(ben, "notAllowed", [
    update("meeting", next.id, { deleted: true }),
    sample.meeting(cleo, { seriesId: made.series.id }),
  ]);
});

test("nobody takes the ids that a series will generate", async () => {
  const { id: seriesId } = made.series;
  const own = sample.meeting(ben);
  const ownSeries = sample.series(ben);
  await ben.write(own, ownSeries);
  const id = occurrenceId(seriesId, "2027-02-15");
  const [topic] = standingCopies(id, {
    invitees: [],
    topics: [{ ...made.seriesTopic.fields, id: made.seriesTopic.id }],
  });

  await expectEach(ben, "notAllowed", [
    { ...sample.meeting(ben), id },
    { ...sample.meeting(ben, { seriesId: ownSeries.id }), id },
    { ...sample.topic(own), id: topic.id },
  ]);
  await ana.write({ ...sample.meeting(ana, { seriesId }), id }, topic);
});

test("only its creator puts a meeting into a series, whose edits could remove people or delete it", async () => {
  const single = sample.meeting(ana);
  const series = sample.series(ben);
  await ana.write(single, sample.participant(single, ben));
  await ben.write(series);
  await expectEach(ben, "notAllowed", [
    update("meeting", single.id, { seriesId: series.id }),
  ]);
});

test("nobody sets what only the server may, or signs as another", async () => {
  const { meeting } = made;
  await expectEach(ana, "notAllowed", [
    update("company", ana.companyId, { trialEndsAt: 4_000_000_000_000 }),
    create("taskLink", v7(), {
      userId: ana.userId,
      provider: "msTodo",
      connected: true,
    }),
    edit("meeting", { minutesSentAt: 1 }),
    edit("meeting", { minutesSentAt: null }),
    sample.meeting(ana, { minutesSentAt: 1 }),
    edit("actionItem", { lastReminderAt: 1 }),
    edit("attachment", { remoteKey: "other" }),
    sample.attachment(meeting, ana, { remoteKey: "other" }),
    edit("person", { userId: ana.userId }),
    sample.guest(ana, { userId: ben.userId }),
    create("person", v7(), { name: "Ben", userId: ben.userId }),
    sample.guest(ben),
    sample.series(ben),
    sample.meeting(ben),
    sample.note(meeting, ben),
    sample.note(meeting, made.person),
    sample.item(meeting, ben),
    sample.attachment(meeting, ben),
  ]);
  await expectEach(ana, "invalidValue", [
    edit("noteBlock", { authorId: ben.personId }),
    edit("noteBlock", { editorId: ben.personId }),
    sample.note(meeting, ana, { editorId: ben.personId }),
    edit("meeting", { creatorId: ben.personId }),
    edit("actionItem", { meetingIds: [meeting.id] }),
    edit("meeting", { updatedAt: 1 }),
    edit("meeting", { editTimes: {} }),
  ]);
});

test("what a record names must belong together", async () => {
  const other = sample.meeting(ana);
  const topicId = made.agendaTopic.id;
  await ana.write(other);
  await expectEach(ana, "invalidValue", [
    sample.note(other, ana, { topicId }),
    sample.item(other, ana, { topicId }),
    sample.item(other, ana, { seriesId: made.series.id }),
    sample.topic(other, { seriesTopicId: made.seriesTopic.id }),
    sample.value(made.kpi, other),
    { ...made.kpiValue, id: v7() },
    { ...made.participant, id: v7() },
    { ...made.seriesInvitee, id: v7() },
  ]);
});

test("a guest's new address never opens a meeting that its editor cannot see", async () => {
  const secret = sample.meeting(ben);
  await ben.write(secret, sample.participant(secret, made.person));
  await expectEach(ana, "notAllowed", [edit("person", { email: ana.email })]);
  await ana.write(edit("person", { name: "Gia Conti" }));
  expect(await ana.get("meeting", secret.id)).toBeUndefined();
});

test("a local user's self becomes the account's, under its name and address", async () => {
  const self = { personId: v7() };
  const meeting = sample.meeting(self);
  await cleo.write(
    create("person", self.personId, {
      name: "Ana",
      email: ana.email,
      userId: cleo.userId,
    }),
    meeting,
    sample.note(meeting, self),
  );
  await cleo.write(update("meeting", meeting.id, { deleted: true }));
  expect(await ben.get("person", self.personId)).toMatchObject({
    name: "Cleo",
    email: cleo.email,
    userId: cleo.userId,
  });
});
