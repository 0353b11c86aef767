import type { DeviceFiles, FileTransfer } from "@minutewell/ports/deviceFiles";

type Bytes = Uint8Array<ArrayBuffer>;

/** A file's uri is its path, so a picked file is one that a test wrote first. */
export function createMemoryFiles(reach?: typeof fetch): DeviceFiles {
  const files = new Map<string, Bytes>();

  async function move(from: string, to: string): Promise<void> {
    const bytes = files.get(from);
    if (!bytes) throw new Error(`There is no file at ${from}`);
    files.delete(from);
    files.set(to, bytes);
  }

  async function send(
    { url, headers, signal }: FileTransfer,
    request?: RequestInit,
  ): Promise<Response> {
    const response = await reach?.(url, { ...request, headers, signal });
    if (!response?.ok) throw new Error("The server refused");
    return response;
  }

  return {
    list: async (folder) =>
      [...files.keys()].filter((path) => path.startsWith(`${folder}/`)),
    sizeOf: async (path) => files.get(path)?.length ?? null,
    uriOf: async (path) => (files.has(path) ? path : null),
    read: async (path) => files.get(path) ?? null,
    write: async (path, bytes) => void files.set(path, bytes),
    keep: (path, uri) => move(uri, path),
    move,
    remove: async (path) => void files.delete(path),
    async upload(path, transfer) {
      await send(transfer, { method: "POST", body: files.get(path) });
    },
    async download(path, transfer) {
      const response = await send(transfer);
      files.set(path, new Uint8Array(await response.arrayBuffer()));
    },
  };
}
