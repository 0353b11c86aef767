import { createWriteStream } from "node:fs";
import { mkdir, open, opendir, rename, rm, stat } from "node:fs/promises";
import { basename, join } from "node:path";
import { pipeline } from "node:stream/promises";

import type { MediaStore } from "../../port/mediaStore";

const UNFINISHED = ".part";

function nullIfMissing(error: NodeJS.ErrnoException): null {
  if (error.code === "ENOENT") return null;
  throw error;
}

export function createFolderStore(root: string): MediaStore {
  const folder = join(root, "attachments");

  async function remove(key: string): Promise<void> {
    await rm(join(folder, key + UNFINISHED), { force: true });
    await rm(join(folder, key), { force: true });
  }

  return {
    async put(key, body) {
      const draft = join(folder, key + UNFINISHED);
      await mkdir(folder, { recursive: true, mode: 0o700 });
      try {
        await pipeline(body, createWriteStream(draft, { flush: true }));
        await rename(draft, join(folder, key));
      } catch (error) {
        await remove(key);
        throw error;
      }
    },
    async get(key) {
      const file = await open(join(folder, key)).catch(nullIfMissing);
      return file?.createReadStream() ?? null;
    },
    delete: remove,
    async *list() {
      const entries = await opendir(folder).catch(nullIfMissing);
      for await (const { name } of entries ?? []) {
        const file = await stat(join(folder, name)).catch(nullIfMissing);
        // What a killed server left unfinished is listed too, and so swept.
        const key = basename(name, UNFINISHED);
        if (file) yield { key, storedAt: file.mtimeMs };
      }
    },
  };
}
