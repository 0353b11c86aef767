import fc from "fast-check";
import { strToU8, zipSync } from "fflate";
import { expect, test } from "vitest";

import { openBackup } from "./openBackup";
import {
  firstVersion,
  firstVersionEntries,
  idOf,
} from "./testing/firstVersion";
import { sourceOf } from "./zipReader";

const entries = firstVersionEntries();

const renamed = (rename) =>
  Object.fromEntries(
    Object.entries(entries).map(([path, bytes]) => [rename(path), bytes]),
  );

const outcomeOf = (bytes) =>
  openBackup(sourceOf(bytes)).then(
    async ({ counts, slices, readFile }) => ({
      counts,
      records: await Promise.all(slices.map(({ read }) => read())),
      file: await readFile({ id: idOf(11) }),
    }),
    ({ reason }) => reason,
  );

const whole = await outcomeOf(firstVersion);

test("a file of the first version opens", () => {
  expect(whole).toMatchObject({
    counts: { meetings: 1, files: 1 },
    records: { length: 12 },
    file: strToU8("plan"),
  });
});

test.each(
  Object.entries({
    "by macOS": {
      ...renamed((path) => `Sikkerhetskopi å/${path}`),
      "__MACOSX/Sikkerhetskopi å/._minutewell-backup.json": strToU8("x"),
    },
    "by PowerShell": renamed((path) => `copy/${path}`.replaceAll("/", "\\")),
    "without unpacking": { "Backup (1).zip": firstVersion },
  }),
)("a copy zipped again %s is the same backup", async (_, copy) => {
  expect(await outcomeOf(zipSync(copy))).toEqual(whole);
});

test.each([
  ["an empty file", "foreign", new Uint8Array()],
  ["another zip", "foreign", zipSync({ "word/document.xml": strToU8("<a/>") })],
  ["half a file", "damaged", firstVersion.slice(0, 2_000)],
  [
    "a lost photo",
    "damaged",
    zipSync(renamed((path) => path.replace("files", "x"))),
  ],
  [
    "a record that breaks a rule",
    "damaged",
    zipSync({
      ...entries,
      "records/6-meeting.json": strToU8(`[{"id":"${idOf(6)}","editTimes":{}}]`),
    }),
  ],
  ["the next version", "newer", zipSync(firstVersionEntries(2))],
])("%s is refused as %s", async (_, reason, bytes) => {
  expect(await outcomeOf(bytes)).toBe(reason);
});

test("whichever byte changes, the file is refused or reads the same", async () => {
  const place = fc.nat(firstVersion.length - 1);
  await fc.assert(
    fc.asyncProperty(place, fc.nat(255), async (at, value) => {
      const outcome = await outcomeOf(firstVersion.with(at, value));
      expect([whole, "damaged", "foreign"]).toContainEqual(outcome);
    }),
    { numRuns: 300 },
  );
});
