import { fetchInProcess } from "@minutewell/dev/testing/fetchInProcess";
import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openPostgresBackend } from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { RuleError } from "@minutewell/domain/ruleError";
import { HOUR, SECOND } from "@minutewell/domain/time/duration";
import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import fc from "fast-check";
import { afterAll, beforeAll, expect, test } from "vitest";

import { createBackend } from "../../backend";
import { expectHolding, expectNothingLost } from "./testing/expectConvergence";
import { expectedSight, readStored } from "./testing/expectedSight";
import { editAtRandom, editKinds } from "./testing/randomEdits";

let backend;
let secondProcess;
beforeAll(async () => {
  backend = await openPostgresBackend();
  secondProcess = createBackend(backend.ports, backend.config);
});
afterAll(async () => {
  await secondProcess.close();
  await backend.close();
});

/** A device on one of the two processes. `world` learns what the server acknowledged. */
function connect(world, { credentials }, place) {
  const { app } = place % 2 ? secondProcess : backend;
  async function fetch(request) {
    const sent = request.method === "POST" && (await request.clone().json());
    const receivedAt = backend.clock.now();
    const response = await fetchInProcess(app)(request);
    if (response.status >= 500) world.failures.push(request.url);
    if (!sent || !response.ok) return response;
    for (const { id, outcome } of (await response.clone().json()).results) {
      if (outcome !== "applied" || world.acknowledged.has(id)) continue;
      const change = sent.changes.find((one) => one.id === id);
      world.acknowledged.set(id, { ...change, receivedAt });
    }
    return response;
  }
  return openTestEngine({ connection: backend.connection, fetch }, credentials);
}

const lost = () => Promise.reject(new TypeError("Lost on the way"));

const mishaps = {
  sync: (device) => device.syncNow(),
  goOffline: ({ ports }) => ports.network.setOnline(false),
  recover({ ports, syncNow }) {
    ports.network.intercept();
    ports.network.setOnline(true);
    return syncNow();
  },
  loseRequests: ({ ports }) => ports.network.intercept(lost),
  loseReplies: ({ ports }) =>
    ports.network.intercept((_, send) => send().then(lost)),
  repeatRequests: ({ ports }, { echoes }) =>
    ports.network.intercept(({ method }, send) => {
      if (method === "POST") echoes.push(send);
      return send();
    }),
  deliverEchoes: (_, { echoes }) =>
    Promise.allSettled(echoes.splice(0).map((send) => send())),
  upsetClock: ({ ports }, _, choice) =>
    ports.clock.advance(((choice % 9) - 4) * HOUR),
  async restart(device, { devices }) {
    devices[devices.indexOf(device)] = await device.restart();
  },
};

async function changeTeam(world, event) {
  const { ana, cleo, gia, devices } = world;
  if (event === "join") {
    devices.push(await connect(world, await gia.join(ana), 0));
    return;
  }
  await (event === "remove"
    ? ana.api.call(removeMemberEndpoint, { params: cleo })
    : cleo.deleteAccount());
  const [device] = devices.splice(3, 1);
  await device.close();
}

async function play(world, steps, leaving) {
  const { ana, ben, cleo, gia, devices } = world;
  const meeting = sample.meeting(ana);
  await ana.write(
    meeting,
    ...[ben, cleo].map((one) => sample.participant(meeting, one)),
  );
  await ben.write(sample.meeting(ben));
  for (const [place, user] of [ana, ana, ben, cleo].entries()) {
    devices.push(await connect(world, user, place));
    await devices[place].syncNow();
  }

  for (const [place, { kind, who, choice }] of steps.entries()) {
    backend.clock.advance(SECOND);
    for (const { ports } of devices) ports.clock.advance(SECOND);
    if (place === 50) await changeTeam(world, "join");
    if (place === 100 && leaving) await changeTeam(world, leaving);
    const device = devices[who % devices.length];
    const scene = { choice, text: `Text ${place}`, newcomer: gia.email };
    if (mishaps[kind]) await mishaps[kind](device, world, choice);
    else {
      await device
        .edit((editor) => editAtRandom(editor, kind, scene))
        .catch((error) => expect(error).toBeInstanceOf(RuleError));
    }
  }

  for (const device of devices) await mishaps.recover(device);
  await mishaps.deliverEchoes(null, world);
  for (const device of [...devices, ...devices]) {
    expect(await device.syncNow()).toBe(true);
  }
}

const step = fc.record({
  kind: fc.constantFrom(
    ...editKinds,
    ...Object.keys(mishaps),
    ...Array(3).fill(["invite", "addNote", "editNote", "recover"]).flat(),
  ),
  who: fc.nat(19),
  choice: fc.nat(9_999),
});

// Sampled, with a test for each: requests race, so a shrunk run would not repeat a failure.
const runs = fc
  .sample(
    fc.noBias(fc.array(step, { minLength: 140, maxLength: 140 })),
    Number(process.env.RUNS ?? 6),
  )
  .map((steps, run) => ({
    steps,
    leaving: [null, "remove", "delete"][run % 3],
  }));

test.each(runs)(
  "run %$: devices end with exactly what their users may see, and nothing acknowledged is lost",
  async ({ steps, leaving }) => {
    const [ana, ben, cleo] = await createSyncTeam(backend, [
      "Ana",
      "Ben",
      "Cleo",
    ]);
    const [gia] = await createSyncTeam(backend, ["Gia"]);
    const users = { ana, ben, cleo, gia };
    const world = {
      ...users,
      devices: [],
      echoes: [],
      failures: [],
      acknowledged: new Map(),
    };
    try {
      await play(world, steps, leaving);
      const stored = await readStored(backend.ports.database, ana.companyId);
      for (const device of world.devices) {
        const user = Object.values(users).find(
          ({ personId }) => personId === device.personId,
        );
        await expectHolding(
          device,
          ana.credentials,
          expectedSight(stored, user),
        );
      }
      // A deleted account takes its private records along.
      if (leaving !== "delete")
        expectNothingLost([...world.acknowledged.values()], stored);
      expect(world.failures).toEqual([]);
    } finally {
      for (const device of world.devices) await device.close();
    }
  },
);
