import { userInfo } from "node:os";

import {
  type Job,
  parseCronItems,
  type Runner,
  run,
  type SharedOptions,
  type Task,
  type TaskList,
  Logger as WorkerLogger,
} from "graphile-worker";
import type { Logger } from "pino";

import type { JobHandler } from "../../port/jobs";

export function workerOptions(
  databaseUrl: string,
  logger: Logger,
): SharedOptions {
  // Unlike psql and postgres.js, the worker's driver does not ask the system who is running it.
  const url = new URL(databaseUrl);
  url.username ||= process.env.PGUSER ?? userInfo().username;
  return {
    connectionString: url.href,
    logger: new WorkerLogger(
      () => (level, message) =>
        level === "error" ? logger.warn(message) : logger.debug(message),
    ),
  };
}

function toTask(handler: JobHandler, logger: Logger, running?: Set<Job>): Task {
  return async (payload, { job }) => {
    running?.add(job);
    try {
      await handler.run(payload);
    } catch (err) {
      logger.error({ err, job: handler.name }, "job failed");
      // The worker stores and prints the message, which could hold a query's values.
      throw new Error("see the server's log");
    } finally {
      running?.delete(job);
    }
  };
}

/** Keeps the jobs under way in `running`. */
export function workerTasks(
  handlers: JobHandler[],
  logger: Logger,
  running?: Set<Job>,
): TaskList {
  return Object.fromEntries(
    handlers.map((handler) => [handler.name, toTask(handler, logger, running)]),
  );
}

export function startJobWorker(
  databaseUrl: string,
  handlers: JobHandler[],
  logger: Logger,
  running: Set<Job>,
): Promise<Runner> {
  return run({
    ...workerOptions(databaseUrl, logger),
    concurrency: 8,
    // Tasks query through the server's pool; this one only hands out jobs.
    maxPoolSize: 3,
    noHandleSignals: true,
    taskList: workerTasks(handlers, logger, running),
    parsedCronItems: parseCronItems(
      handlers.flatMap(({ name, cron }) =>
        cron ? { task: name, match: cron, options: { jobKey: name } } : [],
      ),
    ),
  });
}
