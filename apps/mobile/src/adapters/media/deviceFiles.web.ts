import { ANY_BYTES } from "@minutewell/domain/attachment/attachmentSchema";
import type { DeviceFiles } from "@minutewell/ports/deviceFiles";
import axios from "axios";

import { listBlobs, moveBlob, readBlob, replaceBlob } from "./blobStore";

export function createDeviceFiles(): DeviceFiles {
  const addresses = new Map<string, string>();

  function replace(path: string, blob: Blob | null): Promise<void> {
    URL.revokeObjectURL(addresses.get(path) ?? "");
    addresses.delete(path);
    return replaceBlob(path, blob);
  }

  return {
    list: listBlobs,
    sizeOf: async (path) => (await readBlob(path))?.size ?? null,
    async uriOf(path) {
      const blob = await readBlob(path);
      if (!blob) return null;
      const address = addresses.get(path) ?? URL.createObjectURL(blob);
      addresses.set(path, address);
      return address;
    },
    async read(path) {
      const blob = await readBlob(path);
      return blob && new Uint8Array(await blob.arrayBuffer());
    },
    write: (path, bytes) =>
      replace(path, new Blob([bytes], { type: ANY_BYTES })),
    async keep(path, uri) {
      const picked = await (await fetch(uri)).blob();
      // A chosen file is only a reference to the disk, where it may change.
      const copy = new Blob([await picked.arrayBuffer()], { type: ANY_BYTES });
      await replace(path, copy);
    },
    move: moveBlob,
    remove: (path) => replace(path, null),
    async upload(path, { url, onProgress, ...options }) {
      await axios.post(url, await readBlob(path), {
        ...options,
        onUploadProgress: ({ loaded }) => onProgress(loaded),
      });
    },
    async download(path, { url, onProgress, ...options }) {
      const { data } = await axios.get<Blob>(url, {
        ...options,
        responseType: "blob",
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      });
      await replace(path, data);
    },
  };
}
