import { ApiError } from "@minutewell/protocol/apiError";

export type Chunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Passes a body on as it arrives, and fails unless it has this size. */
export async function* exactly(
  sizeBytes: number,
  body: Chunks,
): AsyncGenerator<Uint8Array> {
  let received = 0;
  // A store that had the last byte would keep the file, though more may follow.
  const last: Uint8Array[] = [];
  try {
    for await (const chunk of body) {
      received += chunk.length;
      if (received > sizeBytes) break;
      if (received < sizeBytes) yield chunk;
      else last.push(chunk);
    }
  } catch {
    // The sender hung up, which is no fault of the server's.
    throw new ApiError("invalidRequest");
  }
  if (received > sizeBytes) throw new ApiError("bodyTooLarge");
  if (received < sizeBytes) throw new ApiError("invalidRequest");
  yield* last;
}
