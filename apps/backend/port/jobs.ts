import type { z } from "zod";

/** Payloads are stored as they are, so they hold ids, never notes or secrets. */
export type JobType<Payload> = {
  name: string;
  payload: z.ZodType<Payload>;
  /** Tries before giving up, with growing waits between them. 25 by default. */
  maxAttempts?: number;
  /** A crontab pattern in UTC. One process runs each tick; its payload is an object. */
  cron?: string;
  /** Comes in thousands, and so lets all other jobs go first. */
  isBulk?: boolean;
};

export type JobOptions = {
  runAt?: number;
  /** A waiting job with the same key is replaced. */
  key?: string;
  /** The replaced job's time stays, so that one which is often replaced still gets its turn. */
  keepsTime?: boolean;
  /** Jobs of one queue run one at a time. */
  queue?: string;
};

export type JobQueue = {
  /** Inside a transaction, the job exists only if that commits. */
  enqueue<Payload>(
    type: JobType<Payload>,
    payload: NoInfer<Payload>,
    options?: JobOptions,
  ): Promise<void>;
};

export type JobHandler = {
  name: string;
  cron: string | undefined;
  /** Throwing schedules another attempt. */
  run(payload: unknown): Promise<void>;
};

export function handleJob<Payload>(
  type: JobType<Payload>,
  run: (payload: Payload) => Promise<void>,
): JobHandler {
  return {
    name: type.name,
    cron: type.cron,
    run: (payload) => run(type.payload.parse(payload)),
  };
}
