import type { DeviceFiles } from "@minutewell/ports/deviceFiles";
import { Directory, File, Paths } from "expo-file-system";

const ROOT = "attachments";

// Resolved each time, because iOS moves the app's folder with every update.
const fileAt = (path: string): File => new File(Paths.document, ROOT, path);

function existing(path: string): File | undefined {
  const file = fileAt(path);
  return file.exists ? file : undefined;
}

const draftOf = (path: string): File =>
  new File(Paths.cache, Paths.basename(path));

async function moveIn(source: File, path: string): Promise<void> {
  const target = fileAt(path);
  target.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(target, { overwrite: true });
}

export function createDeviceFiles(): DeviceFiles {
  return {
    async list(folder) {
      const directory = new Directory(Paths.document, ROOT, folder);
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => `${folder}/${name}`);
    },
    sizeOf: async (path) => existing(path)?.size ?? null,
    uriOf: async (path) => existing(path)?.uri ?? null,
    read: async (path) => existing(path)?.bytes() ?? null,
    async write(path, bytes) {
      const draft = draftOf(path);
      draft.create({ overwrite: true });
      draft.write(bytes);
      await moveIn(draft, path);
    },
    keep: async (path, uri) => moveIn(new File(uri), path),
    move: async (from, to) => moveIn(fileAt(from), to),
    remove: async (path) => existing(path)?.delete(),
    async upload(path, { url, onProgress, ...options }) {
      const { status } = await fileAt(path).upload(url, {
        ...options,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      if (status >= 300) throw new Error(`The server answered ${status}`);
    },
    async download(path, { url, onProgress, ...options }) {
      const draft = await File.downloadFileAsync(url, draftOf(path), {
        ...options,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      await moveIn(draft, path);
    },
  };
}
