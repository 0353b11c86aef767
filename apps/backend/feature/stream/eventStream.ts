// A device that falls this far behind is cut off, and catches up by pulling.
const MOST_UNREAD_BYTES = 2 * 1024 * 1024;
const COMMENT = Buffer.from(":\n\n");

/** `data` is one line. */
export function encodeEvent(type: string, data: string): Uint8Array {
  return Buffer.from(`event: ${type}\ndata: ${data}\n\n`);
}

type EventStream = {
  body: ReadableStream<Uint8Array>;
  send(event: Uint8Array): void;
  close(): void;
  onClose(listener: () => void): void;
};

/** Server-sent events that never make the sender wait for a slow reader. */
export function createEventStream(heartbeat: number): EventStream {
  const closeListeners: (() => void)[] = [];
  const pulse = setInterval(beat, heartbeat).unref();
  let queue: ReadableStreamDefaultController<Uint8Array> | null = null;
  let writtenSinceBeat = 0;

  function release(): void {
    queue = null;
    clearInterval(pulse);
    for (const listener of closeListeners.splice(0)) listener();
  }

  function close(): void {
    queue?.close();
    release();
  }

  function unread(): number {
    return MOST_UNREAD_BYTES - (queue?.desiredSize ?? 0);
  }

  function send(bytes: Uint8Array): void {
    writtenSinceBeat += bytes.length;
    if (unread() < MOST_UNREAD_BYTES) queue?.enqueue(bytes);
    else close();
  }

  // A device that left before its response began is noticed only by not reading.
  function beat(): void {
    if (unread() > writtenSinceBeat) close();
    else send(COMMENT);
    writtenSinceBeat = 0;
  }

  return {
    body: new ReadableStream<Uint8Array>(
      {
        start(controller) {
          queue = controller;
        },
        cancel: release,
      },
      new ByteLengthQueuingStrategy({ highWaterMark: MOST_UNREAD_BYTES }),
    ),
    send,
    close,
    onClose(listener) {
      if (queue) closeListeners.push(listener);
      else listener();
    },
  };
}
