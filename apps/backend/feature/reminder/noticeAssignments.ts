import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { groupBy } from "@minutewell/domain/groupBy";
import { identityOf } from "@minutewell/domain/people/identity";
import type { Person } from "@minutewell/domain/people/personSchema";
import { DAY, MINUTE } from "@minutewell/domain/time/duration";

import type { BackendPorts } from "../../port/backendPorts";
import { holdMessages } from "../push/holdMessages";
import type { Reaction, SavedEdits } from "../record/reaction";
import { assignmentMailJob } from "./assignmentMail";

// Time for a device to connect, and for a slip to be undone.
const MAIL_DELAY = 5 * MINUTE;

type Assignment = { item: ActionItem; owner: Person; byUserId: string };

async function findAssignments({
  records,
  editorOf,
}: SavedEdits): Promise<Assignment[]> {
  const found: Assignment[] = [];
  for (const { id, before, after: item } of records.editsOf("actionItem")) {
    const byUserId = editorOf("actionItem", id);
    if (!byUserId || !item || item.ownerId === before?.ownerId) continue;
    if (item.status !== "open" || item.removed) continue;

    const owner = await records.require("person", item.ownerId);
    const previous = before && (await records.get("person", before.ownerId));
    if (previous && identityOf(previous) === identityOf(owner)) continue;
    if (owner.email && owner.userId !== byUserId) {
      found.push({ item, owner, byUserId });
    }
  }
  return found;
}

/** Tells people of the items that someone else has just made theirs. */
export function noticeAssignments({ clock, ids }: BackendPorts): Reaction {
  return async (saved) => {
    const { tx, companyId } = saved;
    const groups = groupBy(
      await findAssignments(saved),
      ({ owner, byUserId }) => owner.id + byUserId,
    );

    for (const group of groups.values()) {
      const [{ owner, byUserId }] = group;
      const key = `assigned-${ids.next()}`;
      if (owner.userId) {
        await holdMessages(tx, [
          {
            userId: owner.userId,
            reminder: { key, kind: "assigned", count: group.length },
            expiresAt: clock.now() + DAY,
          },
        ]);
      }
      const itemIds = group.map(({ item }) => item.id);
      await tx.jobs.enqueue(
        assignmentMailJob,
        { key, companyId, ownerId: owner.id, byUserId, itemIds },
        { runAt: clock.now() + MAIL_DELAY },
      );
    }
  };
}
