import {
  openMemoryBackend,
  type TestBackend,
} from "@minutewell/dev/testing/testBackend";
import { openTestEngine } from "@minutewell/dev/testing/testEngine";
import { createMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { addNote } from "@minutewell/domain/note/noteCommands";
import { HOUR } from "@minutewell/domain/time/duration";
import { expect, onTestFinished } from "vitest";

import type { Replica } from "../replica/replica";

type Device = Pick<Replica, "edit" | "reader">;

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 20_000 });

/** Closes a device or a backend when the test is over. */
export async function closing<Thing extends { close(): unknown }>(
  opening: Thing | Promise<Thing>,
) {
  const thing = await opening;
  onTestFinished(async () => void (await thing.close()));
  return thing;
}

export function meetingHelpers(meetingId: string) {
  return {
    meetingId,
    write: (device: Device, body: string) =>
      device.edit((editor) =>
        addNote(editor, { meetingId, topicId: null, kind: "note", body }),
      ),
    notes: async (device: Device) =>
      (await device.reader.list("notesOfMeeting", { key: meetingId })).map(
        ({ body }) => body,
      ),
  };
}

export async function planMeeting(device: Device, inviteeIds: string[] = []) {
  const meetingId = await device.edit(async (editor) =>
    createMeeting(editor, {
      title: "Planning",
      startAt: editor.now,
      endAt: editor.now + HOUR,
      invitees: [...(await editor.getMany("person", inviteeIds)).values()],
    }),
  );
  return meetingHelpers(meetingId);
}

/** Ana and Ben, each on a synced device, in a meeting of Ana's. */
export async function openScene(backend: TestBackend = openMemoryBackend()) {
  await closing(backend);
  const logins = await backend.createTeam(["Ana Ruiz", "Ben Okafor"]);
  const ana = await closing(openTestEngine(backend, logins[0]));
  const ben = await closing(openTestEngine(backend, logins[1]));
  await ana.syncNow();
  const meeting = await planMeeting(ana, [ben.personId]);
  await ana.syncNow();
  await ben.syncNow();
  return { backend, logins, ana, ben, ...meeting };
}
