import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { limits } from "@minutewell/domain/limits";
import { pullEndpoint } from "@minutewell/protocol/sync/syncEndpoints";
import { beforeAll, beforeEach, expect, test } from "vitest";

let backend;
let ana;
let meeting;
beforeAll(async () => {
  backend = await openPostgresBackend();
  return backend.close;
});
beforeEach(async () => {
  [ana] = await createSyncTeam(backend, ["Ana"]);
  meeting = sample.meeting(ana);
  await ana.write(meeting);
});

const times = (length, make) => Array.from({ length }, make);
const noteOf = (bytes) =>
  sample.note(meeting, ana, { body: "x".repeat(bytes) });

test("a push holds 1,000 changes, and pages of one stamp bring them all back", async () => {
  const changes = times(limits.changesPerPush + 1, () =>
    ana.change(times(3, () => noteOf(30))),
  );
  await expect(ana.push(...changes)).rejects.toThrow("invalidRequest");
  await ana.push(...changes.slice(1));

  const firstPage = await ana.api.call(pullEndpoint, { query: { since: 0 } });
  expect(firstPage).toMatchObject({ hasMore: true, total: 3_003 });
  expect((await ana.pull()).size).toBe(3_003);
});

test("a push holds 4 MB", async () => {
  const change = { ...ana.change([]), padding: "" };
  const room =
    limits.bytesPerPush - JSON.stringify({ changes: [change] }).length;
  await ana.push({ ...change, padding: "x".repeat(room) });
  await expect(
    ana.push({ ...change, padding: "x".repeat(room + 1) }),
  ).rejects.toThrow("bodyTooLarge");
});

test("a note is taken only sealed, and no longer than 20,000 characters can be", async () => {
  const longest = 4 * limits.noteLength + 28;
  expect(await ana.attempt([noteOf(longest)])).toBe("applied");
  expect(await ana.attempt([noteOf(longest + 1)])).toBe("noteTooLong");

  const plain = sample.note(meeting, ana);
  const { body, ...fields } = plain.fields;
  for (const write of [
    plain,
    { ...plain, fields: { ...fields, bodyCiphertext: body } },
  ]) {
    expect(await ana.attempt([], { writes: [write] })).toBe("invalidValue");
  }
});

test.each([
  ["tooManyTopics", limits.topicsPerMeeting, () => [sample.topic(meeting)]],
  ["tooManyKpis", limits.kpisPerSeries, (series) => [sample.kpi(series)]],
  [
    "tooManyParticipants",
    limits.participantsPerMeeting,
    () =>
      [sample.guest(ana)].flatMap((guest) => [
        sample.participant(meeting, guest),
        guest,
      ]),
  ],
])("refuses with %s past %i, until one makes room", async (code, most, add) => {
  const series = sample.series(ana);
  const writes = times(most, () => add(series)).flat();
  await ana.write(series, ...writes);
  expect(await ana.attempt(add(series))).toBe(code);

  const [{ entity, id }] = writes;
  const field = entity === "kpi" ? "archived" : "removed";
  await ana.write(update(entity, id, { [field]: true }));
  await ana.write(...add(series));
  expect(await ana.attempt([update(entity, id, { [field]: false })])).toBe(
    code,
  );
});

test.each([
  { since: "soon" },
  { since: -1 },
  { since: 1e30 },
  { since: 1, after: "user/1" },
])("a pull from %o is a bad request", (query) =>
  expect(ana.api.call(pullEndpoint, { query })).rejects.toThrow(
    "invalidRequest",
  ),
);
