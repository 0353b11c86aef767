import type { Attachment } from "@minutewell/domain/attachment/attachmentSchema";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import { strToU8, Zip, ZipDeflate, ZipPassThrough } from "fflate";

import type { Replica } from "../replica/replica";
import {
  backedUpEntities,
  FORMAT,
  MANIFEST,
  type Manifest,
  toSaved,
  VERSION,
} from "./backupFormat";

// A zip ends at 4 GiB and 65,535 entries.
const MOST_BYTES = 4_000_000_000;
const MOST_ENTRIES = 65_000;

type BackupSource = {
  replica: Pick<Replica, "reader" | "walk">;
  personId: string;
  now: number;
  /** Null if the bytes cannot be had. */
  readFile(attachment: Attachment): Promise<Uint8Array | null>;
};

export type LeftBehind = { recordings: number; files: number };

function pathOf({ id, fileName }: Attachment): string {
  return `files/${id}${/\.[a-z\d]{1,8}$/i.exec(fileName)?.[0] ?? ""}`;
}

/** Hands the file to `append` piece by piece, and never holds all of it. */
export async function writeBackup(
  { replica, personId, now, readFile }: BackupSource,
  append: (bytes: Uint8Array<ArrayBuffer>) => void,
): Promise<LeftBehind> {
  const manifest: Manifest = {
    format: FORMAT,
    version: VERSION,
    createdAt: now,
    ownPersonIds: await readOwnPersonIds(replica.reader, personId),
    records: [],
    files: {},
  };
  const written = { bytes: 0, entries: 0 };
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    written.bytes += bytes.length;
    append(bytes);
  });
  function add(entry: ZipDeflate | ZipPassThrough, bytes: Uint8Array): void {
    zip.add(entry);
    entry.push(bytes, true);
    written.entries += 1;
  }
  function addJson(path: string, value: unknown): void {
    add(new ZipDeflate(path, { level: 1 }), strToU8(JSON.stringify(value)));
  }

  const attachments: Attachment[] = [];
  await replica.walk(backedUpEntities, async (entity, slice) => {
    const records = slice.filter(({ deviceOnly }) => !deviceOnly);
    if (records.length === 0) return;
    const path = `records/${manifest.records.length + 1}-${entity}.json`;
    addJson(path, toSaved(entity, records));
    manifest.records.push({ entity, path, count: records.length });
    if (entity === "attachment") attachments.push(...(records as Attachment[]));
  });

  const left: LeftBehind = { recordings: 0, files: 0 };
  attachments.sort((a, b) => b.createdAt - a.createdAt);
  for (const attachment of attachments.filter(({ deleted }) => !deleted)) {
    if (attachment.kind === "audio") {
      left.recordings += 1;
      continue;
    }
    const fits =
      written.entries < MOST_ENTRIES &&
      written.bytes + attachment.sizeBytes <= MOST_BYTES;
    const bytes = fits && (await readFile(attachment));
    if (bytes) {
      manifest.files[attachment.id] = pathOf(attachment);
      add(new ZipPassThrough(pathOf(attachment)), bytes);
    } else {
      left.files += 1;
    }
  }

  addJson(MANIFEST, manifest);
  zip.end();
  return left;
}
