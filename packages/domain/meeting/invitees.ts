import { update, type Write } from "../change/change";
import type { Editor } from "../change/editor";
import { limits } from "../limits";
import { identityOf } from "../people/identity";
import type { Participant } from "../people/participantSchema";
import { upsertParticipant } from "../people/participantWrites";
import {
  findOrCreatePeople,
  type PersonChoice,
} from "../people/personCommands";
import type { Person } from "../people/personSchema";
import type { RecordReader } from "../record/recordReader";
import { RuleError } from "../ruleError";
import { requireMeeting, requireOwnMeeting } from "./requireMeeting";

export type Invitee = { participant: Participant; person: Person };

async function readParticipants(
  reader: RecordReader,
  meetingId: string,
): Promise<Invitee[]> {
  const all = await reader.list("participantsOfMeeting", { key: meetingId });
  const participants = all.filter(({ removed }) => !removed);
  const people = await reader.getMany(
    "person",
    participants.map(({ personId }) => personId),
  );
  return participants.flatMap((participant) => {
    const person = people.get(participant.personId);
    return person ? { participant, person } : [];
  });
}

/** A meeting's people in the order they were invited, its creator included, each once. */
export async function readInvitees(
  reader: RecordReader,
  meetingId: string,
): Promise<Invitee[]> {
  const invitees = new Map<string, Invitee>();
  for (const invitee of await readParticipants(reader, meetingId)) {
    const identity = identityOf(invitee.person);
    const twin = invitees.get(identity)?.participant;
    if (!twin || (invitee.participant.attended && !twin.attended)) {
      invitees.set(identity, invitee);
    }
  }
  return [...invitees.values()];
}

/** Returns the ids of the people who were not invited before. */
export async function invitePeople(
  editor: Editor,
  meetingId: string,
  choices: readonly PersonChoice[],
): Promise<string[]> {
  await requireMeeting(editor, meetingId);
  checkRoom(choices.length);
  const present = await readParticipants(editor, meetingId);
  const invited = new Set(present.map(({ person }) => identityOf(person)));
  let order = present.at(-1)?.participant.order ?? -1;
  const added: string[] = [];
  const writes: Write[] = [];

  for (const person of await findOrCreatePeople(editor, choices)) {
    if (invited.has(identityOf(person))) continue;
    invited.add(identityOf(person));
    added.push(person.id);
    order += 1;
    writes.push(...upsertParticipant(meetingId, person.id, order));
  }
  checkRoom(present.length + added.length);
  await editor.change(writes);
  return added;
}

/** Only a meeting's creator removes people, and always stays. */
export async function removeInvitee(
  editor: Editor,
  meetingId: string,
  personId: string,
): Promise<void> {
  const { creatorId } = await requireOwnMeeting(editor, meetingId);
  const identity = identityOf(await editor.require("person", personId));
  if (identity === identityOf(await editor.require("person", creatorId))) {
    throw new RuleError("notAllowed");
  }
  await editor.change(
    (await readParticipants(editor, meetingId))
      .filter(({ person }) => identityOf(person) === identity)
      .map(({ participant }) =>
        update("participant", participant.id, { removed: true }),
      ),
  );
}

function checkRoom(count: number): void {
  if (count > limits.participantsPerMeeting) {
    throw new RuleError("tooManyParticipants");
  }
}
