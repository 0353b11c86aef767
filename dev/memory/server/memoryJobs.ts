import type { JobHandler, JobQueue } from "@minutewell/backend/port/jobs";
import { v7 } from "uuid";

import type { MemoryStore } from "./memoryTables";

type Job = {
  key: string;
  name: string;
  payload: unknown;
  runAt: number;
  attemptsLeft: number;
};

export function createMemoryJobs(store: MemoryStore): JobQueue {
  const jobs = store.table<Job>("jobs");
  return {
    async enqueue(type, payload, { key = v7(), ...options } = {}) {
      const kept = options.keepsTime ? jobs.get(key) : undefined;
      const runAt = kept?.runAt ?? options.runAt ?? 0;
      const attemptsLeft = type.maxAttempts ?? 25;
      jobs.set(key, { key, name: type.name, payload, runAt, attemptsLeft });
    },
  };
}

/** Runs what is due, and what that enqueues. A job that fails waits for the next call. */
export async function runMemoryJobs(
  store: MemoryStore,
  handlers: JobHandler[],
  now: number,
): Promise<void> {
  const jobs = store.table<Job>("jobs");
  const failed: Job[] = [];
  for (;;) {
    const [job] = jobs.where(({ runAt }) => runAt <= now);
    if (!job) break;
    const handler = handlers.find(({ name }) => name === job.name);
    if (!handler) throw new Error(`Nothing handles the job ${job.name}`);
    jobs.delete(job.key);
    const attemptsLeft = job.attemptsLeft - 1;
    await handler.run(job.payload).catch(() => {
      if (attemptsLeft > 0) failed.push({ ...job, attemptsLeft });
    });
  }
  for (const job of failed) jobs.set(job.key, job);
}
