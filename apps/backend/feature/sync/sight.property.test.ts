import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { RuleError } from "@minutewell/domain/ruleError";
import { SECOND } from "@minutewell/domain/time/duration";
import fc from "fast-check";
import { expect, onTestFinished, test } from "vitest";

import { expectedSight, readStored } from "./testing/expectedSight";
import { editAtRandom, editKinds } from "./testing/randomEdits";

const sharing = [
  "invite",
  "uninvite",
  "uninvite",
  "reassign",
  "inviteToSeries",
];

const step = fc.record({
  kind: fc.constantFrom(...editKinds, ...Array(3).fill(sharing).flat()),
  who: fc.nat(2),
  choice: fc.nat(9_999),
});

async function readFeed({ feed }, user) {
  const page = await feed.page(
    user,
    { since: 0 },
    { rows: Infinity, weight: Infinity },
  );
  return Object.entries(page.recordsJson).flatMap(([entity, json]) =>
    JSON.parse(`[${json}]`).map(({ id }) => `${entity}/${id}`),
  );
}

test("after every edit, each feed holds exactly what its user may see", () =>
  fc.assert(
    fc.asyncProperty(
      fc.noBias(fc.array(step, { maxLength: 120, size: "max" })),
      async (steps) => {
        const backend = openMemoryBackend();
        onTestFinished(backend.close);
        const { database } = backend.ports;
        const team = await createSyncTeam(backend, ["Ana", "Ben", "Cleo"]);
        for (const user of team) await user.write(sample.meeting(user));

        for (const { kind, who, choice } of steps) {
          backend.clock.advance(SECOND);
          const newcomer = team[choice % 6]?.email ?? "gia@example.com";
          const command = (editor) =>
            editAtRandom(editor, kind, { choice, text: "Text", newcomer });
          await database
            .transaction((tx) => backend.records.run(tx, team[who], command))
            .catch((error) => expect(error).toBeInstanceOf(RuleError));

          const stored = await readStored(database, team[0].companyId);
          for (const user of team) {
            const expected = [...expectedSight(stored, user).keys()];
            expect((await readFeed(database, user)).sort()).toEqual(
              expected.sort(),
            );
          }
        }
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 25) },
  ));
