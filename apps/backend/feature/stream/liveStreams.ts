import { SECOND } from "@minutewell/domain/time/duration";

import type { BackendPorts } from "../../port/backendPorts";
import type { Caller } from "../session/caller";
import { SESSIONS_ENDED } from "../session/endSessions";
import type { SessionUsecase } from "../session/sessionUsecase";
import { createEventStream } from "./eventStream";
import { listenOnDemand } from "./listenOnDemand";

const HEARTBEAT = 20 * SECOND;

/** One device's open connection to this process. */
export type LiveStream = {
  caller: Caller;
  /** Takes what `encodeEvent` made. */
  send(event: Uint8Array): void;
  close(): void;
  /** Runs at once if the stream has closed already. */
  onClose(listener: () => void): void;
};

export type LiveStreams = {
  open(caller: Caller, token: string): Promise<ReadableStream<Uint8Array>>;
  ofUser(userId: string): LiveStream[];
  /** A listener that fails refuses the stream. */
  onOpen(listener: (stream: LiveStream) => Promise<void>): void;
  close(): Promise<void>;
};

export function createLiveStreams(
  { database }: BackendPorts,
  sessions: SessionUsecase,
): LiveStreams {
  const tokensByUser = new Map<string, Map<LiveStream, string>>();
  const openListeners: ((stream: LiveStream) => Promise<void>)[] = [];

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
    async open(caller, token) {
      await revocations.start();
      const { body, ...events } = createEventStream(HEARTBEAT);
      const stream = { caller, ...events };
      const tokens = tokensByUser.get(caller.userId) ?? new Map();
      tokensByUser.set(caller.userId, tokens.set(stream, token));
      stream.onClose(() => {
        tokens.delete(stream);
        if (tokens.size === 0) tokensByUser.delete(caller.userId);
      });

      try {
        // A revocation since the request's own check found no stream to close.
        await sessions.authenticate(token);
        for (const listener of openListeners) await listener(stream);
      } catch (error) {
        stream.close();
        throw error;
      }
      return body;
    },
    ofUser,
    onOpen: (listener) => void openListeners.push(listener),
    async close() {
      for (const stream of [...tokensByUser.keys()].flatMap(ofUser)) {
        stream.close();
      }
      await revocations.stop();
    },
  };
}
