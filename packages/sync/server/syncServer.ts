import { MINUTE, SECOND } from "@minutewell/domain/time/duration";
import type { Network } from "@minutewell/ports/network";
import { PUSH_EVENT } from "@minutewell/protocol/push/pushEndpoints";
import {
  pullEndpoint,
  pushEndpoint,
  RECORDS_EVENT,
  STREAM_PATH,
} from "@minutewell/protocol/sync/syncEndpoints";
import type {
  Cursor,
  PullReply,
  PushReply,
  StreamEvent,
  WireChange,
} from "@minutewell/protocol/sync/syncMessages";

import { createApiClient } from "../api/apiClient";
import { readEventStream } from "./eventStream";
import type { NoteSeal } from "./noteSeal";
import type { ServerClock } from "./serverClock";

const FEW_CHANGES = 20;
const QUICK_TIMEOUT = 15 * SECOND;
const BULK_TIMEOUT = 2 * MINUTE;

/** The sync API in a device's terms: notes go in and come out as plain text. */
export type SyncServer = Pick<NoteSeal, "prepare"> & {
  push(changes: WireChange[], signal: AbortSignal): Promise<PushReply>;
  /** Hands over each page from the cursor on, for as long as `onPage` says true. */
  pull(
    cursor: Cursor,
    signal: AbortSignal,
    onPage: (page: PullReply, from: Cursor) => Promise<boolean>,
  ): Promise<void>;
  stream(
    signal: AbortSignal,
    onOpen: () => void,
    onEvent: (event: StreamEvent) => Promise<void>,
  ): Promise<void>;
};

// A request leaves only once the thread is free, and opening a page holds it.
function afterPause(page: PullReply): Promise<PullReply> {
  if (!page.hasMore) return Promise.resolve(page);
  return new Promise((resolve) => setTimeout(() => resolve(page)));
}

export function createSyncServer(
  { serverUrl, token }: { serverUrl: string; token: string },
  parts: {
    network: Network;
    notes: NoteSeal;
    clock: ServerClock;
    onPush(data: string): void;
  },
): SyncServer {
  const { network, notes, clock, onPush } = parts;
  const api = createApiClient({
    serverUrl,
    token,
    transport: network.transport,
  });

  return {
    prepare: notes.prepare,
    async push(changes, signal) {
      const body = { changes: await notes.seal(changes) };
      const timeout =
        changes.length > FEW_CHANGES ? BULK_TIMEOUT : QUICK_TIMEOUT;
      return notes.open(
        await clock.learnFrom(() =>
          api.call(pushEndpoint, { body, signal, timeout }),
        ),
      );
    },
    async pull(cursor, signal, onPage) {
      const fetchPage = (query: Cursor): Promise<PullReply> =>
        api.call(pullEndpoint, { query, signal, timeout: BULK_TIMEOUT });
      let from = cursor;
      let page: PullReply | null = await clock.learnFrom(() => fetchPage(from));
      while (page) {
        // The next page travels while this one is opened and stored.
        const [next, wanted]: [PullReply | null, boolean] = await Promise.all([
          page.hasMore ? fetchPage(page.cursor) : null,
          afterPause(page)
            .then(notes.open)
            .then((opened) => onPage(opened, from)),
        ]);
        from = page.cursor;
        page = wanted ? next : null;
      }
    },
    stream: (signal, onOpen, onEvent) =>
      readEventStream(network, {
        url: serverUrl + STREAM_PATH,
        token,
        signal,
        onOpen,
        async onMessage({ event, data }) {
          if (event === PUSH_EVENT) onPush(data);
          if (event !== RECORDS_EVENT) return;
          await onEvent(await notes.open(JSON.parse(data)));
        },
      }),
  };
}
