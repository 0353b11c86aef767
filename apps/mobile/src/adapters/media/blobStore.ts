import Dexie, { type Collection } from "dexie";

type Part = { path: string; blob: Blob };

// The browser's files. Each is a row of parts, so that a recording is stored as it grows.
const database = new Dexie("minutewell-files", { cache: "disabled" });
database.version(1).stores({ parts: "++, path" });
const parts = database.table<Part, number>("parts");

const partsOf = (path: string): Collection<Part, number> =>
  parts.where({ path });

export async function listBlobs(folder: string): Promise<string[]> {
  const paths = await parts.where("path").startsWith(`${folder}/`).keys();
  return [...new Set(paths.map(String))];
}

export async function readBlob(path: string): Promise<Blob | null> {
  const blobs = (await partsOf(path).toArray()).map(({ blob }) => blob);
  return blobs[0] ? new Blob(blobs, { type: blobs[0].type }) : null;
}

export async function appendBlob(path: string, blob: Blob): Promise<void> {
  await parts.add({ path, blob });
}

/** Null removes it. */
export function replaceBlob(path: string, blob: Blob | null): Promise<void> {
  return database.transaction("rw", parts, async () => {
    await partsOf(path).delete();
    if (blob) await parts.add({ path, blob });
  });
}

export async function moveBlob(from: string, to: string): Promise<void> {
  await partsOf(from).modify({ path: to });
}
