import { isTaskProvider } from "@minutewell/domain/taskList/taskLinkSchema";
import { MINUTE } from "@minutewell/domain/time/duration";
import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import type { Repositories } from "../../port/database";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { Reaction } from "../record/reaction";

const POLL_MINUTES = 5;
const TASK_FIELDS = [
  "title",
  "dueDate",
  "status",
  "ownerId",
  "removed",
] as const;

export const syncJob = {
  name: "syncConnection",
  payload: z.object({ id: z.string() }),
  // A sync plans its own retry, and the next poll makes up for a lost one.
  maxAttempts: 2,
};

const pollJob = {
  name: "pollConnections",
  payload: z.unknown(),
  cron: `*/${POLL_MINUTES} * * * *`,
};

/** A burst of requests makes one job. */
export function requestSync(
  { jobs }: Repositories,
  id: string,
  runAt?: number,
): Promise<void> {
  return jobs.enqueue(syncJob, { id }, { key: `sync/${id}`, runAt });
}

/** Each connection has its own moment in the interval, from the random end of its id. */
export function handlePolling({ clock, database }: BackendPorts): JobHandler {
  const job = { ...syncJob, isBulk: true };
  return handleJob(pollJob, async () => {
    const now = clock.now();
    for (const id of await database.connections.listLiveIds()) {
      const random = Number.parseInt(id.slice(-8), 16);
      const runAt = now + (random % (POLL_MINUTES * MINUTE));
      const key = `poll/${id}`;
      await database.jobs.enqueue(job, { id }, { runAt, key, keepsTime: true });
    }
  });
}

/** Syncs the task lists of those who own, or just owned, an edited item. */
export const noticeTaskEdits: Reaction = async ({ tx, records }) => {
  const ownerIds = records
    .editsOf("actionItem")
    .filter(({ before, after }) =>
      TASK_FIELDS.some((field) => before?.[field] !== after?.[field]),
    )
    .flatMap(({ before, after }) => [before, after])
    .flatMap((item) => item?.ownerId ?? []);
  if (ownerIds.length === 0) return;

  const owners = await records.getMany("person", ownerIds);
  const userIds = [...owners.values()].flatMap(({ userId }) => userId ?? []);
  for (const { id, service } of await tx.connections.listOf(userIds)) {
    if (isTaskProvider(service)) await requestSync(tx, id);
  }
};
