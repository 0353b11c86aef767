import { setAttendance } from "@minutewell/domain/attendance/attendance";
import { readInvitees } from "@minutewell/domain/meeting/invitees";
import { createMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { recipientStates } from "@minutewell/domain/minutes/mailing";
import { readMinutes } from "@minutewell/domain/minutes/readMinutes";
import { addNote } from "@minutewell/domain/note/noteCommands";
import { HOUR } from "@minutewell/domain/time/duration";
import { endMeeting } from "@minutewell/domain/timer/endMeeting";
import { startMeeting } from "@minutewell/domain/timer/startMeeting";
import { sendMinutesEndpoint } from "@minutewell/protocol/minutes/minutesEndpoints";
import { onTestFinished } from "vitest";

import type { TestBackend } from "./testBackend";
import { actingOn } from "./testDevice";
import { openTestEngine } from "./testEngine";

export const GIA = "gia@example.com";

/** Ana's live meeting. Ben and the guest Gia attend, Cleo is absent, and Dev was not invited. */
export async function openMinutesScene(
  backend: TestBackend,
  { title = "Leadership weekly", guests = [] } = {},
) {
  const team = await backend.createTeam([
    { name: "Ana", timeZone: "Europe/Berlin" },
    "Ben",
    "Cleo",
    "Dev",
  ]);
  const [ana, ben, cleo, dev] = team;
  const device = await openTestEngine(backend, ana);
  onTestFinished(() => device.close());
  await device.syncNow();
  backend.mailer.sent.length = 0;
  backend.mailer.failures.clear();

  const act = actingOn(device);
  const now = backend.clock.now();
  const members = [ben, cleo].map(({ user: { name, email } }) => ({
    name,
    email,
  }));
  const id = await act(createMeeting, {
    title,
    startAt: now,
    endAt: now + HOUR,
    invitees: [...members, { name: "Gia", email: GIA }, ...guests],
  });
  await act(startMeeting, id);
  async function mark(names: string[], attended: boolean) {
    const ids = (await readInvitees(device.reader, id)).flatMap(({ person }) =>
      names.includes(person.name) ? person.id : [],
    );
    await act(setAttendance, id, ids, attended);
  }
  await mark(["Ben", "Gia", ...guests.map(({ name }) => name)], true);

  async function request(body = {}, { token } = ana) {
    await device.syncNow();
    await backend
      .client(token)
      .call(sendMinutesEndpoint, { params: { id }, body });
  }
  async function newMails() {
    await backend.runJobs();
    return backend.mailer.sent.splice(0);
  }
  async function minutes() {
    await device.syncNow();
    return readMinutes(device.reader, id, 0);
  }

  return {
    ana,
    ben,
    cleo,
    dev,
    device,
    id,
    act,
    mark,
    request,
    newMails,
    minutes,
    note: (body: string) =>
      act(addNote, { meetingId: id, topicId: null, kind: "note", body }),
    end: () => act(endMeeting, id),
    send: (body = {}) => request(body).then(newMails),
    /** As Ana's device shows them. */
    async statuses() {
      const { recipients, meeting } = await minutes();
      const states = recipientStates(
        recipients,
        meeting.mailing?.deliveries ?? [],
        backend.clock.now(),
      );
      return Object.fromEntries(
        states.map(({ name, status }) => [name, status]),
      );
    },
  };
}
