import { kpiValueId } from "@minutewell/domain/kpi/kpiSchema";
import { strToU8, zipSync } from "fflate";

export const idOf = (n: number) =>
  `00000000-0000-7000-8000-${String(n).padStart(12, "0")}`;

const [me, seriesId, kpiId, meetingId, fileId] = [1, 2, 5, 6, 11].map(idOf);
const at = 1_802_080_800_000;
const made = { creatorId: me, createdAt: at };
const topic = { order: 0, title: "Sales", plannedMinutes: 5 };
const planned = { title: "Weekly", creatorId: me, source: "manual" };

// Users hold files like this one. Never edit it to make a test pass.
const records = Object.entries({
  person: { name: "Ingrid" },
  series: { ...planned, timeZone: "UTC", lengthMinutes: 30 },
  seriesInvitee: { seriesId, personId: me, order: 0 },
  seriesTopic: { seriesId, ...topic },
  kpi: {
    ...{ seriesId, order: 0, name: "Leads", valueType: "number" },
    ...{ yellowTarget: "50", greenTarget: "80", higherIsBetter: true },
  },
  meeting: { ...planned, seriesId, startAt: at, endAt: at + 1_800_000 },
  participant: { meetingId, personId: me, order: 0 },
  agendaTopic: { meetingId, ...topic },
  noteBlock: {
    meetingId,
    kind: "note",
    body: "会議",
    authorId: me,
    createdAt: at,
  },
  actionItem: {
    ...{ meetingId, originMeetingId: meetingId, meetingIds: [meetingId] },
    ...{ title: "Call", ownerId: me, dueDate: "2027-02-09", ...made },
  },
  attachment: {
    ...{ meetingId, kind: "file", fileName: "plan.txt", ...made },
    ...{ mimeType: "text/plain", sizeBytes: 4 },
  },
  kpiValue: {
    id: kpiValueId(kpiId, meetingId),
    kpiId,
    meetingId,
    meetingStartAt: at,
    value: "65",
    band: "yellow",
  },
});

const json = (value: unknown) => strToU8(JSON.stringify(value));

export function firstVersionEntries(version = 1): Record<string, Uint8Array> {
  const parts = records.map(([entity, fields], n) => ({
    listed: { entity, path: `records/${n + 1}-${entity}.json`, count: 1 },
    bytes: json([{ id: idOf(n + 1), ...fields, editTimes: {} }]),
  }));
  return {
    ...Object.fromEntries(
      parts.map(({ listed, bytes }) => [listed.path, bytes]),
    ),
    "files/plan.txt": strToU8("plan"),
    "minutewell-backup.json": json({
      format: "minutewell-backup",
      version,
      createdAt: at,
      ownPersonIds: [me],
      records: parts.map(({ listed }) => listed),
      files: { [String(fileId)]: "files/plan.txt" },
    }),
  };
}

export const firstVersion = zipSync(firstVersionEntries(), { mtime: at });
