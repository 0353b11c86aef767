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

export type KeptDraft = {
  name: string;
  kind: DraftKind;
  meetingId: string;
  text: string;
};

async function readDrafts(workspace: Workspace): Promise<KeptDraft[]> {
  const drafts: KeptDraft[] = [];
  for (const name of await workspace.keyValues.getAllKeys()) {
    const [prefix, meetingId = ""] = name.split("/");
    const kind = kinds.find((each) => each === prefix);
    if (!kind) continue;
    const kept = await readKeptStore<Kept>(workspace, name);
    drafts.push({
      name,
      kind,
      meetingId,
      text: textOf[kind](kept ?? {}).trim(),
    });
  }
  return drafts;
}

/** Those with text, of one meeting or else of all. */
export async function countDrafts(
  workspace: Workspace,
  id?: string,
): Promise<number> {
  const drafts = await readDrafts(workspace);
  return drafts.filter(
    ({ meetingId, text }) => text && (!id || meetingId === id),
  ).length;
}

async function canOpen(reader: RecordReader, id: string): Promise<boolean> {
  const meeting = await findMeeting(reader, id);
  return !!meeting && (!isCalledOff(meeting) || holdsWork(reader, id));
}

/** The drafts whose meeting is gone. Those without text are cleared away instead. */
export async function findStrandedDrafts(
  workspace: Workspace,
): Promise<KeptDraft[]> {
  const stranded: KeptDraft[] = [];
  for (const draft of await readDrafts(workspace)) {
    if (await canOpen(workspace.replica.reader, draft.meetingId)) continue;
    if (draft.text) stranded.push(draft);
    else await clearKeptStore(workspace, draft.name);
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
