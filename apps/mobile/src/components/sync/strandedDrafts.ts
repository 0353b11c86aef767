import { holdsWork } from "@minutewell/domain/meeting/holdsWork";
import { isCalledOff } from "@minutewell/domain/meeting/meetingSchema";
import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import type { RecordReader } from "@minutewell/domain/record/recordReader";

import { clearKeptStore, readKeptStore } from "../../hooks/useKeptStore";
import type { Workspace } from "../../session/WorkspaceContext";

type Kept = Record<string, string>;

/** The typed text in each store that a meeting keeps as `kind/meetingId`. */
const textOf = {
  draft: ({ text = "" }: Kept) => text,
  topicDraft: ({ text = "" }: Kept) => text,
  kpiDrafts: (values: Kept) => Object.values(values).join("\n"),
};

type DraftKind = keyof typeof textOf;
const kinds = Object.keys(textOf) as DraftKind[];

export type StrandedDraft = { name: string; kind: DraftKind; text: string };

async function canOpen(reader: RecordReader, id: string): Promise<boolean> {
  const meeting = await findMeeting(reader, id);
  return !!meeting && (!isCalledOff(meeting) || holdsWork(reader, id));
}

/** The drafts whose meeting is gone. Those without text are cleared away instead. */
export async function findStrandedDrafts(
  workspace: Workspace,
): Promise<StrandedDraft[]> {
  const stranded: StrandedDraft[] = [];
  for (const name of await workspace.keyValues.getAllKeys()) {
    const [prefix, meetingId = ""] = name.split("/");
    const kind = kinds.find((each) => each === prefix);
    if (!kind || (await canOpen(workspace.replica.reader, meetingId))) continue;
    const kept = await readKeptStore<Kept>(workspace, name);
    const text = textOf[kind](kept ?? {}).trim();
    if (text) stranded.push({ name, kind, text });
    else await clearKeptStore(workspace, name);
  }
  return stranded;
}

export async function discardDrafts(
  workspace: Workspace,
  meetingId: string,
): Promise<void> {
  for (const kind of kinds) {
    await clearKeptStore(workspace, `${kind}/${meetingId}`);
  }
}
