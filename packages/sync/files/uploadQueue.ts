import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { MINUTE } from "@minutewell/domain/time/duration";

import type { SyncEngine } from "../engine/syncEngine";
import type { SyncStatus } from "../engine/syncStatus";
import { createWorker, type Worker } from "../engine/worker";
import type { Transfers } from "./transfers";

// Each try may spend 25 MB of a phone's data.
const LONGEST_DELAY = 15 * MINUTE;

const mayUpload = ({ problem, readOnly, bringing }: SyncStatus): boolean =>
  !problem && !readOnly && !bringing;

/** Sends the waiting files one by one, apart from the sync loop so that no note waits for them. */
export function startUploadQueue(
  { replica, status, syncNow }: SyncEngine,
  waiting: ReadonlyMap<string, Attachment>,
  upload: Transfers["upload"],
  exclusive: (id: string, task: () => Promise<void>) => Promise<void>,
): Worker {
  async function isDue(id: string): Promise<boolean> {
    const record = await replica.reader.get("attachment", id);
    // The server takes the bytes only once it has the record.
    return !!record?.updatedAt && !record.remoteKey && !record.deleted;
  }

  async function send(file: Attachment, signal: AbortSignal): Promise<void> {
    if (signal.aborted || !mayUpload(status.getState())) return;
    if (!(await isDue(file.id))) return;
    await upload(file, signal);
    await syncNow();
    if (await isDue(file.id)) throw new Error("The upload is not confirmed");
  }

  const worker = createWorker(
    async (signal) => {
      const failures: unknown[] = [];
      for (const file of [...waiting.values()]) {
        await exclusive(file.id, () => send(file, signal)).catch((error) =>
          failures.push(error),
        );
      }
      if (failures.length > 0) throw failures[0];
    },
    // Each file's row shows its own failure.
    () => {},
    LONGEST_DELAY,
  );
  const unsubscribe = status.subscribe((now, before) => {
    if (mayUpload(now) && !mayUpload(before)) void worker.retry();
  });

  return {
    ...worker,
    stop() {
      unsubscribe();
      worker.stop();
    },
  };
}
