import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import { recordKey } from "@minutewell/domain/record/entityRegistry";
import type { DevicePorts } from "@minutewell/ports/devicePorts";

import type { SyncEngine } from "../engine/syncEngine";
import { createWorker } from "../engine/worker";
import type { Replica } from "../replica/replica";
import { attachmentPath, type RecordingFile, readPath } from "./filePaths";

const ATTACHMENT = recordKey("attachment", "");

type Options = {
  storeName: string;
  personId: string;
  replica: Replica;
  status: SyncEngine["status"] | undefined;
  /** Kept to the user's own photos and files that the server lacks. */
  waiting: Map<string, Attachment>;
  onWaiting(): void;
  saveRecording(file: RecordingFile): Promise<void>;
};

export type RecordFollower = { reviewAll(): Promise<unknown>; stop(): void };

/**
 * Compares the device's files with their records, at launch and as those change.
 * What is to be uploaded or deleted follows from the two, so no queue can be lost.
 */
export function followRecords(
  { files, tabs }: Pick<DevicePorts, "files" | "tabs">,
  { storeName, personId, replica, status, waiting, ...report }: Options,
): RecordFollower {
  const { reader } = replica;
  const recovered = new Set<string>();
  /** Null stands for all. */
  let changed: Set<string> | null = null;

  async function settleStray(path: string, signal: AbortSignal): Promise<void> {
    // While the store is not whole, a missing record proves nothing.
    if (signal.aborted || status?.getState().step) return;
    const { id, recording } = readPath(path);
    const record = await reader.get("attachment", id);
    if (record && !record.deleted) return;
    const meeting =
      recording && (await findMeeting(reader, recording.meetingId));
    if (record || !meeting) return files.remove(path);
    if (recovered.has(id) || status?.getState().readOnly) return;
    recovered.add(id);
    await report.saveRecording(recording);
  }

  async function review(signal: AbortSignal): Promise<void> {
    const due = changed;
    changed = new Set();
    const stored = (await files.list(storeName))
      .map((path) => ({ path, id: readPath(path).id }))
      .filter(({ id }) => due?.has(id) ?? true);
    if (stored.length === 0) return;
    const ids = stored.map(({ id }) => id);
    const records = await reader.getMany("attachment", ids);
    const ownIds = await readOwnPersonIds(reader, personId);

    for (const { path, id } of stored) {
      const record = records.get(id);
      waiting.delete(id);
      if (!record || record.deleted) {
        tabs
          .exclusive(id, () => settleStray(path, signal))
          .catch(console.error);
      } else if (record.kind === "audio") {
        // Its meeting may have got a new id on moving to another company.
        const proper = attachmentPath(storeName, record);
        if (path !== proper) await files.move(path, proper);
      } else if (!record.remoteKey && ownIds.includes(record.creatorId)) {
        waiting.set(id, record);
      }
    }
    if (waiting.size > 0) report.onWaiting();
  }

  const worker = createWorker(review, (error) => {
    changed = null;
    console.error(error);
  });

  function reviewAll(): Promise<unknown> {
    changed = null;
    return worker.retry();
  }

  const subscriptions = [
    replica.subscribe((subjects) => {
      const keys = [...subjects].filter((key) => key.startsWith(ATTACHMENT));
      for (const key of keys) changed?.add(key.slice(ATTACHMENT.length));
      if (keys.length > 0) worker.wake();
    }),
    status?.subscribe(({ step, readOnly }, before) => {
      if (step !== before.step || readOnly !== before.readOnly)
        void reviewAll();
    }),
  ];
  worker.wake();

  return {
    reviewAll,
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe?.();
      worker.stop();
    },
  };
}
