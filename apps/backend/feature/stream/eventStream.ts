import { finished, type Writable } from "node:stream";

// A device that falls this far behind is cut off, and catches up by pulling.
const MOST_UNREAD_BYTES = 2 * 1024 * 1024;
const COMMENT = Buffer.from(":\n\n");

/** `data` is one line. */
export function encodeEvent(type: string, data: string): Uint8Array {
  return Buffer.from(`event: ${type}\ndata: ${data}\n\n`);
}

export type EventStream = {
  /** Takes what `encodeEvent` made. */
  send(event: Uint8Array): void;
  close(): void;
  /** Runs at once if the stream has closed already. */
  onClose(listener: () => void): void;
};

/** Server-sent events that never make the sender wait for a slow reader. */
export function createEventStream(
  connection: Writable,
  heartbeat: number,
): EventStream {
  const closeListeners: (() => void)[] = [];
  const pulse = setInterval(send, heartbeat, COMMENT).unref();
  let isOpen = true;

  function close(): void {
    if (!isOpen) return;
    isOpen = false;
    clearInterval(pulse);
    // Ending waits for the reader, who may never come.
    if (connection.writableNeedDrain) connection.destroy();
    else connection.end();
    for (const listener of closeListeners.splice(0)) listener();
  }

  function send(event: Uint8Array): void {
    if (connection.writableLength >= MOST_UNREAD_BYTES) close();
    if (isOpen) connection.write(event);
  }

  finished(connection, close);
  return {
    send,
    close,
    onClose(listener) {
      if (isOpen) closeListeners.push(listener);
      else listener();
    },
  };
}
