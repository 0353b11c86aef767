import { Readable } from "node:stream";
import type { ReadableStream as WebStream } from "node:stream/web";

import { S3mini } from "s3mini";

import type { MediaStore } from "../../port/mediaStore";

const PREFIX = "attachments/";
const KEYS_PER_PAGE = 1_000;

/** The address is `https://KEY:SECRET@host/bucket?region=…`. */
export function connectToBucket(address: string): S3mini {
  const url = new URL(address);
  return new S3mini({
    endpoint: url.origin + url.pathname,
    region: url.searchParams.get("region") ?? "us-east-1",
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    // To follow a redirect, fetch would keep a copy of each streamed body.
    fetch: (input, init) =>
      fetch(input, {
        ...init,
        duplex: "half",
        redirect: "error",
      } as RequestInit),
  });
}

export function createS3Store(address: string): MediaStore {
  const bucket = connectToBucket(address);
  return {
    async put(key, body, sizeBytes) {
      const stream = Readable.toWeb(body) as ReadableStream;
      await bucket
        .putObject(
          PREFIX + key,
          stream,
          undefined,
          undefined,
          undefined,
          sizeBytes,
        )
        .catch((error) => {
          throw body.errored ?? error;
        });
    },
    async get(key) {
      const response = await bucket.getObjectResponse(PREFIX + key);
      return response && Readable.fromWeb(response.body as WebStream);
    },
    delete: async (key) => void (await bucket.deleteObject(PREFIX + key)),
    async *list() {
      let next: string | undefined;
      do {
        const page = await bucket.listObjectsPaged(
          "/",
          PREFIX,
          KEYS_PER_PAGE,
          next,
        );
        for (const { Key, LastModified } of page?.objects ?? []) {
          const storedAt = new Date(LastModified).getTime();
          yield { key: Key.slice(PREFIX.length), storedAt };
        }
        next = page?.nextContinuationToken;
      } while (next);
    },
  };
}
