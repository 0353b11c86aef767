import { SECOND } from "@minutewell/domain/time/duration";

import type { BackendPorts } from "../../port/backendPorts";
import type { Tick } from "../record/clockRepository";
import {
  FEED_MOVED,
  formatFeedMoves,
  parseFeedMoves,
} from "../record/feedSignal";
import { listenOnDemand } from "../stream/listenOnDemand";
import type { LiveStreams } from "../stream/liveStreams";
import type { Parcel } from "./batchJson";
import { type CompanyChannel, createCompanyChannel } from "./companyChannel";

// A signal holds 8,000 bytes.
const MOVES_PER_SIGNAL = 100;
const SIGNAL_DELAY = 20;
// Finds a commit whose process died before it could signal.
const SWEEP_INTERVAL = 30 * SECOND;

/** Brings what any process commits to the streams that are open on this one. */
export type FeedRelay = {
  /** After the commit, never before. */
  publish(companyId: string, tick: Tick, parcels: Map<string, Parcel>): void;
  close(): Promise<void>;
};

export function createFeedRelay(
  ports: BackendPorts,
  streams: LiveStreams,
): FeedRelay {
  const { database, logger } = ports;
  const channels = new Map<string, CompanyChannel>();
  const unsignalled = new Map<string, number>();
  let signalTimer: NodeJS.Timeout | undefined;

  const otherProcesses = listenOnDemand(database, FEED_MOVED, {
    onSignal(payload) {
      for (const [companyId, stamp] of parseFeedMoves(payload)) {
        channels.get(companyId)?.catchUp(stamp);
      }
    },
    onMissed() {
      for (const channel of channels.values()) channel.catchUp();
    },
  });

  function openChannel(companyId: string): CompanyChannel {
    const channel = createCompanyChannel(ports, companyId, () => {
      clearInterval(sweep);
      channels.delete(companyId);
    });
    const sweep = setInterval(channel.catchUp, SWEEP_INTERVAL).unref();
    channels.set(companyId, channel);
    return channel;
  }

  streams.onOpen(async (stream) => {
    await otherProcesses.start();
    const { companyId } = stream.caller;
    await (channels.get(companyId) ?? openChannel(companyId)).add(stream);
  });

  // Apart from the pushes' transactions: PostgreSQL commits all that notify one at a time.
  async function signal(): Promise<void> {
    clearTimeout(signalTimer);
    signalTimer = undefined;
    const moves = [...unsignalled];
    unsignalled.clear();
    while (moves.length > 0) {
      await database.signals
        .send(FEED_MOVED, formatFeedMoves(moves.splice(0, MOVES_PER_SIGNAL)))
        .catch((err: unknown) => logger.warn({ err }, "signal lost"));
    }
  }

  return {
    publish(companyId, tick, parcels) {
      channels.get(companyId)?.publish(tick, parcels);
      unsignalled.set(companyId, tick.stamp);
      signalTimer ??= setTimeout(signal, SIGNAL_DELAY);
    },
    async close() {
      await Promise.all([signal(), otherProcesses.stop()]);
    },
  };
}
