import type { ActionItem } from "../actionItem/actionItemSchema";
import { createdIn } from "../change/createdIn";
import type { RecordEdit, WorkingSet } from "../change/workingSet";
import type { Meeting } from "../meeting/meetingSchema";
import { routeOf } from "./itemRoute";
import { createTimeline } from "./timeline";

const ROUTE_FIELDS = [
  "seriesId",
  "status",
  "cancelled",
  "deleted",
  "deviceOnly",
  "startAt",
] as const;

/** Moves the open items of each series in which a meeting or an item has changed. */
export async function carryOver(records: WorkingSet): Promise<void> {
  await joinSeries(records);
  const meetingEdits = records.editsOf("meeting").filter(affectsRoutes);
  const itemEdits = records.editsOf("actionItem").filter(opensOrCloses);
  const seriesIds = new Set(
    [...meetingEdits, ...itemEdits].flatMap(
      ({ after }) => after?.seriesId ?? [],
    ),
  );

  for (const key of seriesIds) {
    const timeline = createTimeline(records, key, meetingEdits);
    const edits = itemEdits.filter(({ after }) => after?.seriesId === key);
    const items = [
      ...(await records.list("openItemsOfSeries", { key })),
      ...edits.flatMap(({ after }) =>
        after && wasJustCompleted(after) ? after : [],
      ),
    ];
    const meetings = await records.getMany(
      "meeting",
      items.flatMap(({ meetingIds }) => meetingIds),
    );

    for (const item of items) {
      const history = item.meetingIds.flatMap((id) => meetings.get(id) ?? []);
      const route = await routeOf(
        item,
        history,

        timeline,
      );
      const meetingId = route.at(-1);
      if (!meetingId) continue;
      const meetingIds = [...new Set([...item.meetingIds, ...route])];
      await records.put("actionItem", { ...item, meetingId, meetingIds });
    }
  }
}

function affectsRoutes({ before, after }: RecordEdit<Meeting>): boolean {
  return (
    !after?.deviceOnly &&
    ROUTE_FIELDS.some((field) => before?.[field] !== after?.[field])
  );
}

function opensOrCloses({ before, after }: RecordEdit<ActionItem>): boolean {
  return before?.status !== after?.status || before?.removed !== after?.removed;
}

// One that an upload brings as done has no edit time.
function wasJustCompleted({ status, removed, editTimes }: ActionItem): boolean {
  return status === "done" && !removed && editTimes.status !== undefined;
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
