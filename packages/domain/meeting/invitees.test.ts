import { expect, test } from "vitest";

import { guestFormSchema } from "../people/guestForm";
import { matchPeople, readKnownPeople } from "../people/knownPeople";
import { parseAddressList } from "../people/parseAddressList";
import { recognise } from "../people/personChoices";
import { correctGuest } from "../people/personCommands";
import { invitePeople, readInvitees, removeInvitee } from "./invitees";
import { planMeeting } from "./testing/planMeeting";

const typed = (text) => parseAddressList(text).entries;
const namesIn = async (reader, meetingId) =>
  (await readInvitees(reader, meetingId)).map(({ person }) => person.name);

test("the same address or bare name is the same person, but a bare name never finds an address", async () => {
  const { run, plan, meetingId } = await planMeeting();
  const first = await run(
    invitePeople,
    meetingId,
    typed("Ben <ben@example.com>; Gia"),
  );
  const [ben, gia, namesake] = await run(
    invitePeople,
    await plan({}),
    typed("BEN@example.com; gia; Ben"),
  );
  expect([ben, gia]).toEqual(first);
  expect(first).not.toContain(namesake);
});

test("people are invited once, can be removed and invited again, and the creator stays", async () => {
  const { run, reader, meetingId, personId } = await planMeeting();
  const [ben] = await run(invitePeople, meetingId, typed("Ben, Cleo"));
  expect(await run(invitePeople, meetingId, typed("Ben"))).toEqual([]);
  await run(removeInvitee, meetingId, ben);
  expect(await namesIn(reader, meetingId)).toEqual(["Ana Ruiz", "Cleo"]);
  await run(invitePeople, meetingId, typed("Ben"));
  expect(await namesIn(reader, meetingId)).toEqual(["Ana Ruiz", "Ben", "Cleo"]);
  await expect(run(removeInvitee, meetingId, personId)).rejects.toThrow(
    "notAllowed",
  );
});

test("the 501st participant is refused, and leaves no person behind", async () => {
  const invitees = Array.from({ length: 499 }, (_, n) => ({
    name: `Guest ${n}`,
    email: null,
  }));
  const { run, reader, meetingId } = await planMeeting({ invitees });
  await expect(run(invitePeople, meetingId, typed("Ben"))).rejects.toThrow(
    "tooManyParticipants",
  );
  expect(await readKnownPeople(reader)).toHaveLength(500);
});

test("a guest corrected to a known address is listed once", async () => {
  const { run, reader, meetingId, personId } = await planMeeting();
  const [, typo] = await run(
    invitePeople,
    meetingId,
    typed("Ben <ben@example.com>; bne@example.com"),
  );
  const details = guestFormSchema.parse({
    name: "Ben",
    email: " Ben <BEN@example.com>",
  });
  await run(correctGuest, typo, details);
  expect(await namesIn(reader, meetingId)).toEqual(["Ana Ruiz", "Ben"]);
  await expect(run(correctGuest, personId, details)).rejects.toThrow(
    "notAllowed",
  );
});

test("two guests who come to have one name stay two people", async () => {
  const { run, reader, meetingId } = await planMeeting();
  const [, second] = await run(
    invitePeople,
    meetingId,
    typed("Sam; Sam <old@example.com>"),
  );
  await run(correctGuest, second, { name: "Sam", email: null });
  expect(await namesIn(reader, meetingId)).toEqual(["Ana Ruiz", "Sam", "Sam"]);
});

test("completion ignores case and accents, and a name that two people share picks neither", () => {
  const known = [
    { id: "1", name: "Chloé Roux", email: "c.roux@example.com" },
    { id: "2", name: "Sam Lo", email: "sam@example.com" },
    { id: "3", name: "Sam Lo", email: "slo@example.com" },
  ];
  const ids = (people) => people.map(({ id }) => id);
  expect(ids(matchPeople(known, "lo"))).toEqual(["2", "3", "1"]);
  expect(ids(matchPeople(known, "roux CHLOE"))).toEqual(["1"]);
  expect(ids(matchPeople(known, "example"))).toEqual([]);
  expect(
    ids(recognise(typed("chloe roux; Sam Lo; slo@example.com"), known)),
  ).toEqual(["1", undefined, "3"]);
});
