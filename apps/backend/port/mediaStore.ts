import type { Readable } from "node:stream";

/** The bytes of photos and files. A key is a UUID, and belongs to no company. */
export type MediaStore = {
  /** `body` gives exactly `sizeBytes` or fails, and then nothing can be read under the key. */
  put(key: string, body: Readable, sizeBytes: number): Promise<void>;
  get(key: string): Promise<Readable | null>;
  /** Does nothing if there is no such file. */
  delete(key: string): Promise<void>;
  list(): AsyncIterable<{ key: string; storedAt: number }>;
};
