import type { Writable } from "node:stream";

import { SECOND } from "@minutewell/domain/time/duration";

import type { BackendPorts } from "../../port/backendPorts";
import type { Caller } from "../session/caller";
import { SESSIONS_ENDED } from "../session/endSessions";
import type { SessionUsecase } from "../session/sessionUsecase";
import { createEventStream, type EventStream } from "./eventStream";
import { listenOnDemand } from "./listenOnDemand";

const HEARTBEAT = 20 * SECOND;
const STREAMS_PER_USER = 20;

/** One device's open connection to this process. */
export type LiveStream = EventStream & { caller: Caller };

export type LiveStreams = {
  open(caller: Caller, token: string, connection: Writable): Promise<void>;
  ofUser(userId: string): LiveStream[];
  /** A listener that fails closes the stream. */
  onOpen(listener: (stream: LiveStream) => Promise<void>): void;
  close(): Promise<void>;
};

export function createLiveStreams(
  { database, logger }: BackendPorts,
  sessions: SessionUsecase,
): LiveStreams {
  const tokensByUser = new Map<string, Map<LiveStream, string>>();
  const openListeners: ((stream: LiveStream) => Promise<void>)[] = [];
  let isClosed = false;

  function checkTokens(userId: string): void {
    for (const [stream, token] of tokensByUser.get(userId) ?? []) {
      sessions.authenticate(token).catch(stream.close);
    }
  }

  const revocations = listenOnDemand(database, SESSIONS_ENDED, {
    onSignal: checkTokens,
    onMissed: () => [...tokensByUser.keys()].forEach(checkTokens),
  });

  function ofUser(userId: string): LiveStream[] {
    return [...(tokensByUser.get(userId)?.keys() ?? [])];
  }

  return {
    async open(caller, token, connection) {
      const stream = { caller, ...createEventStream(connection, HEARTBEAT) };
      // A device reconnects at once, and may do so on the connection that it has.
      if (isClosed) return stream.close();
      const tokens = tokensByUser.get(caller.userId) ?? new Map();
      tokensByUser.set(caller.userId, tokens.set(stream, token));
      stream.onClose(() => {
        tokens.delete(stream);
        if (tokens.size === 0) tokensByUser.delete(caller.userId);
      });
      // The oldest is the likeliest to belong to a device that has gone.
      if (tokens.size > STREAMS_PER_USER) ofUser(caller.userId)[0]?.close();

      try {
        await revocations.start();
        // A revocation since the request's own check found no stream to close.
        await sessions.authenticate(token);
        for (const listener of openListeners) await listener(stream);
      } catch (err) {
        logger.warn({ err }, "stream not opened");
        stream.close();
      }
    },
    ofUser,
    onOpen: (listener) => void openListeners.push(listener),
    async close() {
      isClosed = true;
      for (const stream of [...tokensByUser.keys()].flatMap(ofUser)) {
        stream.close();
      }
      await revocations.stop();
    },
  };
}
