import type { WorkingSet } from "../change/workingSet";
import { hasLeft } from "../people/identity";
import type { Member } from "./actor";
import { findItemHeir } from "./heirs";

/** Corrects what an honest device could not know, where refusing would lose its work. */
export async function amend(draft: WorkingSet, author: Member): Promise<void> {
  // The topic was refused, or went with its meeting.
  for (const entity of ["noteBlock", "actionItem"] as const) {
    for (const { after } of draft.editsOf(entity)) {
      if (after?.topicId && !(await draft.get("agendaTopic", after.topicId))) {
        await draft.putAny(entity, { ...after, topicId: null });
      }
    }
  }

  // The series has passed on from a creator who left.
  for (const { before, after } of draft.editsOf("meeting")) {
    if (before || !after?.seriesId) continue;
    if ((await draft.require("person", after.creatorId)).userId) continue;
    const { creatorId } = await draft.require("series", after.seriesId);
    await draft.put("meeting", { ...after, creatorId });
  }

  // The item was given to a member who has left, or reopened for one.
  for (const { before, after } of draft.editsOf("actionItem")) {
    if (after?.status !== "open") continue;
    if (before?.status === "open" && before.ownerId === after.ownerId) continue;
    const owner = await draft.require("person", after.ownerId);
    if (!(await hasLeft(draft, owner))) continue;
    const ownerId = await findItemHeir(draft, after);
    if (ownerId) await draft.put("actionItem", { ...after, ownerId });
  }

  // A local user's self takes the account's name and verified address.
  for (const { before, after } of draft.editsOf("person")) {
    if (before || !after?.userId) continue;
    const { name, email } = await draft.require("person", author.personId);
    await draft.put("person", { ...after, name, email });
  }
}
