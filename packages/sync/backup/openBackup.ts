import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import { strFromU8 } from "fflate";

import {
  BackupError,
  backedUpEntities,
  fromSaved,
  headerSchema,
  MANIFEST,
  manifestSchema,
  VERSION,
} from "./backupFormat";
import { type ByteSource, listZip, sourceOf } from "./zipReader";

type ReadEntry = (path: string) => Promise<Uint8Array<ArrayBuffer>>;

/** A file that has been checked from end to end. */
export type Backup = {
  createdAt: number;
  ownPersonIds: string[];
  counts: { meetings: number; files: number };
  /** Parents first. */
  slices: { entity: EntityName; read(): Promise<AnyRecord[]> }[];
  readFile(attachment: Attachment): Promise<Uint8Array<ArrayBuffer> | null>;
};

// The first entry's path, which a file that was cut short still has.
async function beganAsBackup({
  sizeBytes,
  read,
}: ByteSource): Promise<boolean> {
  const path = "records/1-person.json";
  if (sizeBytes < 30 + path.length) return false;
  return strFromU8(await read(30, path.length), true) === path;
}

/** Finds the backup also in a folder that was compressed again, or inside another zip. */
async function findEntries(
  source: ByteSource,
  isInner = false,
): Promise<ReadEntry> {
  const entries = await listZip(source).catch(async (cause) => {
    const reason = (await beganAsBackup(source)) ? "damaged" : "foreign";
    throw new BackupError(reason, { cause });
  });
  async function read(path: string): ReturnType<ReadEntry> {
    const entry = entries.get(path);
    if (!entry) throw new Error(`${path} is missing`);
    return entry();
  }

  // Folders, and the hidden files that macOS adds, are no content.
  const paths = [...entries.keys()].filter(
    (path) => !/(^|\/)(\.[^/]*)?$/.test(path),
  );
  const [manifest, another] = paths.filter((path) =>
    `/${path}`.endsWith(`/${MANIFEST}`),
  );
  if (manifest && !another) {
    return (path) => read(manifest.slice(0, -MANIFEST.length) + path);
  }
  const [only = "", ...others] = paths;
  if (!isInner && others.length === 0 && /\.zip$/i.test(only)) {
    return findEntries(sourceOf(await read(only)), true);
  }
  throw new BackupError((await beganAsBackup(source)) ? "damaged" : "foreign");
}

async function checkBackup(source: ByteSource): Promise<Backup> {
  const read = await findEntries(source);
  const readJson = async (path: string): Promise<unknown> =>
    JSON.parse(
      new TextDecoder("utf-8", { fatal: true }).decode(await read(path)),
    );

  const declared = await readJson(MANIFEST);
  if (headerSchema.parse(declared).version > VERSION) {
    throw new BackupError("newer");
  }
  const { createdAt, ownPersonIds, records, files } =
    manifestSchema.parse(declared);
  const slices = backedUpEntities
    .flatMap((name) => records.filter(({ entity }) => entity === name))
    .map(({ entity, path, count }) => ({
      entity,
      async read(): Promise<AnyRecord[]> {
        const slice = fromSaved(entity, await readJson(path));
        if (slice.length !== count) throw new Error(`${path} is incomplete`);
        return slice;
      },
    }));

  let meetings = 0;
  for (const slice of slices) {
    const live = (await slice.read()).filter(({ deleted }) => !deleted);
    if (slice.entity === "meeting") meetings += live.length;
  }
  for (const path of Object.values(files)) await read(path);

  return {
    createdAt,
    ownPersonIds,
    counts: { meetings, files: Object.keys(files).length },
    slices,
    readFile: async ({ id }) => (files[id] ? read(files[id]) : null),
  };
}

/** Reads every entry once, so that a file is refused before it has changed anything. */
export function openBackup(source: ByteSource): Promise<Backup> {
  return checkBackup(source).catch((cause) => {
    throw cause instanceof BackupError
      ? cause
      : new BackupError("damaged", { cause });
  });
}
