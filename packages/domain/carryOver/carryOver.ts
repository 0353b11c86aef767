import type { ActionItem } from "../actionItem/actionItemSchema";
import { createdIn } from "../change/createdIn";
import type { RecordEdit, WorkingSet } from "../change/workingSet";
import type { Meeting } from "../meeting/meetingSchema";
import { createItemRouter, isClosed } from "./itemRoute";

const ROUTE_FIELDS = [
  "seriesId",
  "status",
  "cancelled",
  "deleted",
  "deviceOnly",
  "startAt",
] as const;

/** Moves the items that have been opened, and all open ones of a series in which a meeting has changed. */
export async function carryOver(records: WorkingSet): Promise<void> {
  await joinSeries(records);
  const meetingEdits = records.editsOf("meeting").filter(affectsRoutes);
  const opened = records
    .editsOf("actionItem")
    .flatMap(({ before, after }) =>
      after && isOpen(after) && !(before && isOpen(before)) ? after : [],
    );
  const changed = [...meetingEdits.map(({ after }) => after), ...opened];

  for (const key of new Set(changed.flatMap((one) => one?.seriesId ?? []))) {
    const edits = meetingEdits.filter(({ after }) => after?.seriesId === key);
    const items =
      edits.length > 0
        ? await records.list("openItemsOfSeries", { key })
        : opened.filter(({ seriesId }) => seriesId === key);
    // One read, instead of one for each item.
    await records.getMany(
      "meeting",
      items.flatMap(({ meetingIds }) => meetingIds),
    );
    const route = createItemRouter(records, key, edits.flatMap(startedIn));
    for (const item of items) {
      const moved = await route(item);
      if (moved !== item) await records.put("actionItem", moved);
    }
  }
}

function affectsRoutes({ before, after }: RecordEdit<Meeting>): boolean {
  if (!after || after.deviceOnly) return false;
  return before
    ? ROUTE_FIELDS.some((field) => before[field] !== after[field])
    : !isClosed(after);
}

function startedIn({ before, after }: RecordEdit<Meeting>): Meeting[] {
  const hasBegun = after && after.status !== "scheduled" && !after.deleted;
  return hasBegun && before?.status === "scheduled" ? [after] : [];
}

function isOpen({ status, removed }: ActionItem): boolean {
  return status === "open" && !removed;
}

// Items belong to their meeting's series, also where it began to repeat after they were made.
async function joinSeries(records: WorkingSet): Promise<void> {
  const items = createdIn(records, "actionItem");
  for (const { id, before, after } of records.editsOf("meeting")) {
    if (before && before.seriesId !== after?.seriesId) {
      items.push(...(await records.list("itemsOfMeeting", { key: id })));
    }
  }
  const loose = items.filter(({ seriesId }) => !seriesId);
  const meetings = await records.getMany(
    "meeting",
    loose.map(({ meetingId }) => meetingId),
  );
  for (const item of loose) {
    const seriesId = meetings.get(item.meetingId)?.seriesId;
    if (seriesId) await records.put("actionItem", { ...item, seriesId });
  }
}
