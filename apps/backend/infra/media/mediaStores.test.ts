import { randomBytes, randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";

import { createMemoryMedia } from "@minutewell/dev/memory/server/memoryMedia";
import { limits } from "@minutewell/domain/limits";
import { MINUTE } from "@minutewell/domain/time/duration";
import { describe, expect, onTestFinished, test } from "vitest";

import { createFolderStore } from "./folderStore";
import { connectToBucket, createS3Store } from "./s3Store";

/** `http://KEY:SECRET@host` of a server on which tests may create and empty the bucket below. */
const { TEST_S3_URL } = process.env;

const listed = (store) => Readable.from(store.list()).toArray();

async function openFolder() {
  const root = await mkdtemp(join(tmpdir(), "minutewell-media-"));
  onTestFinished(() => rm(root, { recursive: true }));
  return createFolderStore(root);
}

async function openBucket() {
  const address = new URL("/minutewell-test", TEST_S3_URL).href;
  const store = createS3Store(address);
  await connectToBucket(address).createBucket();
  onTestFinished(async () => {
    for (const { key } of await listed(store)) await store.delete(key);
  });
  return store;
}

describe.for([
  { name: "memory", open: createMemoryMedia, skip: false },
  { name: "a folder", open: openFolder, skip: false },
  { name: "S3", open: openBucket, skip: !TEST_S3_URL },
])("media in $name", ({ open, skip }) => {
  test("files come back byte for byte until deleted", { skip }, async () => {
    const store = await open();
    expect(await listed(store)).toEqual([]);
    for (const size of [0, 1, limits.attachmentBytes]) {
      const [key, bytes] = [randomUUID(), randomBytes(size)];
      await store.put(key, Readable.from([bytes]), size);
      expect(bytes.equals(await buffer(await store.get(key)))).toBe(true);
      const [file, ...others] = await listed(store);
      expect([file.key, others]).toEqual([key, []]);
      expect(Math.abs(file.storedAt - Date.now())).toBeLessThan(5 * MINUTE);

      await store.delete(key);
      await store.delete(key);
      expect(await store.get(key)).toBeNull();
    }
  });

  test("a body that breaks off leaves no file", { skip }, async () => {
    const store = await open();
    const key = randomUUID();
    async function* breakOff() {
      yield randomBytes(100_000);
      throw new Error("cut");
    }
    const storing = store.put(key, Readable.from(breakOff()), 200_000);
    await expect(storing).rejects.toThrow("cut");
    expect(await store.get(key)).toBeNull();
  });
});
