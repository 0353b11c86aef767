import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import { update } from "@minutewell/domain/change/change";
import { editNote } from "@minutewell/domain/note/noteCommands";
import { participantId } from "@minutewell/domain/people/participantSchema";
import { nextTopic } from "@minutewell/domain/timer/moveTimer";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { expect, test, vi } from "vitest";

import {
  eventually,
  openInstallation,
  PROCESS_TIMEOUT,
} from "./testing/installation";

vi.setConfig({ testTimeout: PROCESS_TIMEOUT });

test("devices on two processes of one database work as on one", async () => {
  const { logins, meet, startServer } = await openInstallation();
  const [first, second] = await Promise.all([startServer(), startServer()]);
  const { ana, ben, meetingId, write, notes } = await meet(first, second);
  const both = [ana, ben];
  const setOnline = (online) => {
    for (const { ports } of both) ports.network.setOnline(online);
  };
  const converge = async () => {
    await Promise.all(both.map((device) => device.syncNow()));
    await Promise.all(both.map((device) => device.syncNow()));
  };

  // A note arrives by the stream alone.
  ben.ports.network.intercept((request, send) =>
    request.url.includes("/stream") ? send() : Promise.reject(new TypeError()),
  );
  const id = await write(ana, "Launch in May");
  await eventually(async () =>
    expect(await notes(ben)).toEqual(["Launch in May"]),
  );
  ben.ports.network.intercept();

  // Both write at once.
  await Promise.all(
    both.map(async (device) => {
      for (let n = 0; n < 30; n++) {
        await write(device, `${device.personId} ${n}`);
        await device.whenSent();
      }
    }),
  );
  await converge();
  expect(await notes(ana)).toHaveLength(61);
  expect(await notes(ben)).toEqual(await notes(ana));

  // Offline, both edit one note and press Next.
  const topics = ["Sales", "Hiring", "Budget"].map((title) => ({
    title,
    plannedMinutes: 5,
  }));
  const [, hiring] = await ana.edit((e) => addTopics(e, meetingId, topics));
  await ana.edit((editor) => startMeeting(editor, meetingId));
  await converge();
  setOnline(false);
  for (const [device, body] of [
    [ana, "June"],
    [ben, "July"],
  ]) {
    await device.edit((editor) =>
      editNote(editor, { id, revision: null }, { kind: "note", body }),
    );
    await device.edit((editor) => nextTopic(editor, meetingId));
  }
  setOnline(true);
  await converge();
  for (const { reader } of both) {
    const note = await reader.require("noteBlock", id);
    const texts = [note, ...note.replaced].map(({ body }) => body);
    expect(texts.sort()).toEqual(["July", "June"]);
    const { timer } = await reader.require("meeting", meetingId);
    expect(timer.topicId).toBe(hiring);
  }

  // What one process takes away, the other stops serving.
  const invitee = participantId(meetingId, ben.personId);
  await ana.edit((editor) =>
    editor.change([update("participant", invitee, { removed: true })]),
  );
  await eventually(async () => expect(await notes(ben)).toEqual([]));
  await first.client(logins[1]).call(signOutEndpoint, {});
  await ben.until(({ problem }) => problem === "signedOut");
});
