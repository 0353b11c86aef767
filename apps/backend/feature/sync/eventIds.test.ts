import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { update } from "@minutewell/domain/change/change";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import { sendMinutesEndpoint } from "@minutewell/protocol/minutes/minutesEndpoints";
import { openCalendarTeam } from "@minutewell/sync/testing/calendarScene";
import { closing, meetingHelpers } from "@minutewell/sync/testing/syncScene";
import { expect, test } from "vitest";

/** Ana's phone shows her Tuesdays with Ben and Priya. Cleo is not invited, but has worked out every id. */
async function openOneToOne() {
  const backend = await closing(openMemoryBackend());
  const team = await openCalendarTeam(backend);
  const { ana, ben } = team;
  const email = "priya@example.com";
  const events = team.tuesdays(ana, ben, { name: "Priya", email });
  await ana.phone(events);
  const meeting = await ana.find("02-09");
  const series = { id: meeting.seriesId };
  const [priya] = await ana.reader.list("peopleWithEmail", { key: email });

  const cleo = createSyncClient(backend, team.cleo.login);
  const invited = [ana.email, ben.email, email].sort();
  const claims = [undefined, invited, [...invited, cleo.email].sort()];
  const takeovers = [
    ...claims.flatMap((eventAddresses) => [
      [
        { ...sample.meeting(cleo), id: meeting.id, eventAddresses },
        sample.participant(meeting, ana),
      ],
      [
        { ...sample.series(cleo), id: series.id, eventAddresses },
        sample.invitee(series, ana),
      ],
    ]),
    [{ ...sample.guest(cleo, { email: cleo.email }), id: priya.id }],
    [{ ...sample.guest(ana), id: priya.id }],
  ];
  return { ...team, cleo, meeting, series, priya, takeovers };
}

test("a teammate who is not invited cannot take an event's ids first", async () => {
  const { ana, ben, cleo, meeting, takeovers, syncAll } = await openOneToOne();
  const { write, notes } = meetingHelpers(meeting.id);
  ana.ports.network.setOnline(false);
  const noteId = await write(ana, "Salary");
  const outcomes = new Set();
  for (const writes of takeovers) outcomes.add(await cleo.attempt(writes));
  ana.ports.network.setOnline(true);
  await syncAll();

  expect(await cleo.get("noteBlock", noteId)).toBeUndefined();
  expect(await notes(ben)).toEqual(["Salary"]);
  expect(outcomes).toEqual(new Set(["notAllowed"]));
});

test("nothing that they send with those ids shows whether the meeting exists", async () => {
  const { ana, cleo, meeting, series, priya, takeovers, syncAll } =
    await openOneToOne();
  const own = sample.meeting(cleo);
  await cleo.write(own);
  const writes = [
    ...takeovers.flat(),
    update("meeting", meeting.id, { title: "Mine" }),
    update("series", series.id, { title: "Mine" }),
    update("person", priya.id, { name: "Mine" }),
    sample.note(meeting, cleo),
    sample.item(meeting, cleo),
    sample.item(own, cleo, { ownerId: priya.id }),
    sample.meeting(cleo, { seriesId: series.id }),
    {
      ...sample.participant(own, ana),
      id: sample.participant(meeting, ana).id,
    },
    { ...sample.invitee(own, ana), id: sample.invitee(series, ana).id },
  ];
  // Which of two faults is reported could give it away too.
  const faults = [sample.meeting(cleo, { endAt: 1 }), sample.meeting(ana)];
  const probes = writes.flatMap((write) => [
    [write],
    ...faults.flatMap((fault) => [
      [write, fault],
      [fault, write],
    ]),
  ]);
  async function answers() {
    const reply = await cleo.push(...probes.map((each) => cleo.change(each)));
    const mailing = await cleo.api
      .call(sendMinutesEndpoint, { params: meeting, body: {} })
      .catch(({ code }) => code);
    const codes = reply.results.map(({ code }) => code);
    return { codes, mailing, records: reply.records, held: await cleo.pull() };
  }

  const whileAbsent = await answers();
  expect(whileAbsent.codes).not.toContain(undefined);
  await ana.addTopic("02-09", "Salary");
  await syncAll();
  expect(await answers()).toEqual(whileAbsent);
  await ana.edit((editor) => deleteMeeting(editor, meeting.id));
  await syncAll();
  expect(await answers()).toEqual(whileAbsent);
});
