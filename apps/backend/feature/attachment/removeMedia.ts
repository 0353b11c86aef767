import { Readable } from "node:stream";

import { DAY } from "@minutewell/domain/time/duration";
import { z } from "zod";

import type { BackendPorts } from "../../port/backendPorts";
import { handleJob, type JobHandler } from "../../port/jobs";
import type { Reaction } from "../record/reaction";

/** A younger file may belong to an upload under way. */
const ORPHAN_AGE = DAY;
const KEYS_PER_QUERY = 1_000;

const deleteMediaJob = {
  name: "deleteMedia",
  payload: z.object({ keys: z.array(z.string()) }),
};

const sweepMediaJob = {
  name: "sweepMedia",
  payload: z.object({}),
  cron: "41 3 * * *",
};

/** A file goes with its attachment, whether that is deleted by itself, with its meeting or with an account. */
export const deleteMediaOfDeleted: Reaction = async ({ tx, records }) => {
  const keys = records.editsOf("attachment").flatMap(({ before, after }) => {
    const isGone = !after || after.deleted;
    return isGone && before?.remoteKey ? before.remoteKey : [];
  });
  if (keys.length > 0) await tx.jobs.enqueue(deleteMediaJob, { keys });
};

export function handleMediaRemoval({
  clock,
  database,
  media,
}: BackendPorts): JobHandler[] {
  async function deleteAll(keys: string[]): Promise<void> {
    await Readable.from(keys).forEach(media.delete, { concurrency: 8 });
  }

  async function deleteUnused(keys: string[]): Promise<void> {
    const inUse = new Set(await database.attachments.keysInUse(keys));
    await deleteAll(keys.filter((key) => !inUse.has(key)));
  }

  return [
    handleJob(deleteMediaJob, ({ keys }) => deleteAll(keys)),
    handleJob(sweepMediaJob, async () => {
      const old: string[] = [];
      for await (const { key, storedAt } of media.list()) {
        if (storedAt < clock.now() - ORPHAN_AGE) old.push(key);
        if (old.length === KEYS_PER_QUERY) await deleteUnused(old.splice(0));
      }
      await deleteUnused(old);
    }),
  ];
}
