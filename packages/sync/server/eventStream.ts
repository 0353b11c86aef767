import { MINUTE } from "@minutewell/domain/time/duration";
import type { Network } from "@minutewell/ports/network";
import { createParser, type EventSourceMessage } from "eventsource-parser";

import { startWatchdog } from "./watchdog";

// The server sends heartbeats, so a longer silence is a dead connection.
const LONGEST_SILENCE = MINUTE;

type EventStreamRequest = {
  url: string;
  token: string;
  signal: AbortSignal;
  onOpen(): void;
  onMessage(message: EventSourceMessage): Promise<void>;
};

/** Hands over server-sent events one after the other, until the stream ends. */
export async function readEventStream(
  network: Network,
  { url, token, signal, onOpen, onMessage }: EventStreamRequest,
): Promise<void> {
  const watchdog = startWatchdog(signal, LONGEST_SILENCE);
  try {
    const { ok, body } = await network.stream(url, {
      headers: { Authorization: `Bearer ${token}` },
      signal: watchdog.signal,
    });
    if (!ok || !body) return;

    const arrived: EventSourceMessage[] = [];
    const parser = createParser({
      onEvent: (message) => arrived.push(message),
    });
    const decoder = new TextDecoder();
    const reader = body.getReader();
    let chunk = await reader.read();
    if (!chunk.done) onOpen();
    while (!chunk.done) {
      watchdog.feed();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
      for (const message of arrived.splice(0)) await onMessage(message);
      chunk = await reader.read();
    }
  } finally {
    watchdog.stop();
  }
}
