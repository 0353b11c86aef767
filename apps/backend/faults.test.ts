import { randomBytes } from "node:crypto";
import { readdir } from "node:fs/promises";

import { sample } from "@minutewell/dev/testing/sampleWrites";
import { update } from "@minutewell/domain/change/change";
import { participantId } from "@minutewell/domain/people/participantSchema";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { sendMinutesEndpoint } from "@minutewell/protocol/minutes/minutesEndpoints";
import { expect, test, vi } from "vitest";

import {
  eventually,
  openInstallation,
  PROCESS_TIMEOUT,
} from "./testing/installation";

vi.setConfig({ testTimeout: PROCESS_TIMEOUT });

async function openScene() {
  const installation = await openInstallation();
  const { inbox, logins, query } = installation;
  const server = await installation.startServer();
  const meeting = await installation.meet(server);
  const { ana, ben, meetingId, notes, write } = meeting;

  return {
    ...installation,
    ...meeting,
    server,
    /** Strikes while a push is inside its transaction, then expects it to arrive once. */
    async duringPush(strike) {
      const earlier = await notes(ana);
      await query((sql) =>
        sql.begin(async (tx) => {
          await tx`lock table receipts in exclusive mode`;
          await write(ana, "Under way");
          await eventually(async () => {
            const waiting =
              await tx`select from pg_locks where relation = 'receipts'::regclass and not granted`;
            expect(waiting).toHaveLength(1);
          });
          await strike(tx);
        }),
      );
      await write(ana, "Afterwards");
      return () =>
        eventually(async () => {
          expect(await notes(ben)).toEqual([
            ...earlier,
            "Under way",
            "Afterwards",
          ]);
          expect(ana.status.getState()).toMatchObject({
            unsent: 0,
            refused: 0,
          });
        });
    },
    async sendMinutes() {
      await ana.edit(async (editor) => {
        const id = participantId(meetingId, ben.personId);
        await startMeeting(editor, meetingId);
        await editor.change([update("participant", id, { attended: true })]);
        await endMeeting(editor, meetingId);
      });
      await ana.whenSent();
      const request = { params: { id: meetingId }, body: {} };
      await server.client(logins[0]).call(sendMinutesEndpoint, request);
    },
    /** The distinct Message-IDs that each attendee has, once the minutes count as sent. */
    async mailedIds() {
      await eventually(async () => {
        const { minutesSentAt } = await ben.reader.require(
          "meeting",
          meetingId,
        );
        expect(minutesSentAt).not.toBeNull();
      });
      return logins.map(({ user }) => {
        const mails = inbox.mails.filter(({ to }) => to === user.email);
        return [...new Set(mails.map(({ messageId }) => messageId))];
      });
    },
  };
}

const ONE_EACH = [[expect.any(String)], [expect.any(String)]];

const cutOtherConnections = (sql) =>
  sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`;

test("a server killed during a push loses nothing and doubles nothing", async () => {
  const { ana, duringPush, server, write } = await openScene();
  await write(ana, "Acknowledged");
  await ana.whenSent();
  const expectArrival = await duringPush(() => server.end("SIGKILL"));
  await server.start();
  await expectArrival();
});

test("a server killed during an upload serves no part of it, and takes it again", async () => {
  const { ana, logins, mediaFolder, meetingId, server } = await openScene();
  const bytes = randomBytes(1_000_000);
  const file = sample.attachment({ id: meetingId }, ana, {
    sizeBytes: bytes.length,
  });
  await ana.edit((editor) => editor.change([file]));
  await ana.whenSent();
  const call = ({ token }, path, body) =>
    server.fetch(`${server.connection.serverUrl}/attachments${path}`, {
      headers: { Authorization: `Bearer ${token}` },
      ...(body && { method: "POST", body, duplex: "half" }),
    });
  const upload = (body) => call(logins[0], `?id=${file.id}`, body);
  const download = () => call(logins[1], `/${file.id}`);

  const half = new ReadableStream({
    start: (stream) => stream.enqueue(bytes.subarray(0, bytes.length / 2)),
  });
  const cut = upload(half).catch(() => "cut");
  await eventually(async () =>
    expect(await readdir(`${mediaFolder}/attachments`)).toHaveLength(1),
  );
  await server.end("SIGKILL");
  expect(await cut).toBe("cut");

  await server.start();
  expect((await download()).status).toBe(404);
  const stored = await (await upload(bytes)).json();
  expect(await (await upload(bytes)).json()).toEqual(stored);
  const arrived = await (await download()).arrayBuffer();
  expect(bytes.equals(new Uint8Array(arrived))).toBe(true);
});

test("a mailing that a killed server began is finished, with the same Message-IDs", async () => {
  const { inbox, mailedIds, query, sendMinutes, server } = await openScene();
  const killed = new Promise((resolve) => {
    inbox.beforeAccepting = () => server.end("SIGKILL").then(resolve);
  });
  await sendMinutes();
  await killed;
  inbox.beforeAccepting = undefined;
  const unheard = inbox.mails.length;

  // The minute after which a silent worker counts as dead.
  await query(async (sql) => {
    await sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`;
    await sql`update worker_heartbeats set seen_at = seen_at - interval '1 minute'`;
  });
  await server.start();
  expect(await mailedIds()).toEqual(ONE_EACH);
  expect(inbox.mails.length).toBeGreaterThan(unheard);
});

test("a server whose database connections are cut goes on pushing, streaming and mailing", async () => {
  const { duringPush, inbox, mailedIds, query, sendMinutes, server } =
    await openScene();
  for (let round = 0; round < 4; round++) {
    const expectArrival = await duringPush(cutOtherConnections);
    await expectArrival();
  }

  inbox.beforeAccepting = () => {
    inbox.beforeAccepting = undefined;
    return query(cutOtherConnections);
  };
  await sendMinutes();
  expect(await mailedIds()).toEqual(ONE_EACH);
  expect(await server.end("SIGTERM")).toEqual([0, null]);
});
