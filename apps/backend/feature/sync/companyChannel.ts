import { RECORDS_EVENT } from "@minutewell/protocol/sync/syncEndpoints";
import type { StreamEvent } from "@minutewell/protocol/sync/syncMessages";

import type { BackendPorts } from "../../port/backendPorts";
import type { ClockReading, Tick } from "../record/clockRepository";
import type { PageSize } from "../record/feedPage";
import { encodeEvent } from "../stream/eventStream";
import type { LiveStream } from "../stream/liveStreams";
import { batchJson, type Parcel } from "./batchJson";

// A larger step is only announced, and the device pulls it in pages.
const LARGEST_EVENT: PageSize = { rows: 2_000, weight: 1_500_000 };

/** A user's streams, and the stamp up to which they have been sent their feed. */
type Follower = { streams: Set<LiveStream>; told: number };

/** Sends one company's feeds, in order, to its users' streams on this process. */
export type CompanyChannel = {
  add(stream: LiveStream): Promise<void>;
  /** Passes on what this process committed. */
  publish(tick: Tick, parcels: Map<string, Parcel>): void;
  /** Reads what others committed, unless it is known up to `stamp` already. */
  catchUp(stamp?: number): void;
};

export function createCompanyChannel(
  { clock, database, logger }: BackendPorts,
  companyId: string,
  onEmpty: () => void,
): CompanyChannel {
  const streams = new Set<LiveStream>();
  const followers = new Map<string, Follower>();
  let head: ClockReading = { stamp: 0, epoch: "" };
  let lastStep = Promise.resolve();

  // Their devices reconnect and pull, which mends whatever went wrong.
  function dropStreams(): void {
    for (const stream of streams) stream.close();
  }

  function inOrder(step: () => Promise<void> | void): Promise<void> {
    lastStep = lastStep.then(step).catch((err: unknown) => {
      if (streams.size > 0) logger.warn({ err }, "live streams dropped");
      dropStreams();
    });
    return lastStep;
  }

  function eventOf(previous: number, stamp: number, sent?: Parcel): Uint8Array {
    const json = batchJson<StreamEvent>(sent?.records ?? {}, {
      removals: sent?.removals ?? [],
      previous: sent ? previous : stamp,
      stamp,
      serverTime: clock.now(),
      epoch: head.epoch,
    });
    if (json.length > LARGEST_EVENT.weight) return eventOf(stamp, stamp);
    return encodeEvent(RECORDS_EVENT, json);
  }

  /** Without a parcel, a user is only told that there is something to pull. */
  function tellAll(
    { stamp, epoch }: ClockReading,
    parcels: Map<string, Parcel | undefined>,
  ): void {
    head = { stamp, epoch };
    let last: { parcel?: Parcel; told: number; event: Uint8Array } | undefined;
    for (const [userId, parcel] of parcels) {
      const follower = followers.get(userId);
      if (!follower) continue;
      const { told } = follower;
      if (last?.told !== told || last.parcel !== parcel) {
        last = { parcel, told, event: eventOf(told, stamp, parcel) };
      }
      follower.told = stamp;
      for (const stream of follower.streams) stream.send(last.event);
    }
  }

  async function readFeeds(): Promise<void> {
    if (streams.size === 0) return;
    const news = await database.feed.news(
      companyId,
      [...followers.keys()],
      head.stamp,
      LARGEST_EVENT,
    );
    if (!news || (head.epoch && news.epoch !== head.epoch)) {
      return dropStreams();
    }
    const parcels = new Map<string, Parcel | undefined>();
    for (const { userIds, recordsJson, removals, next } of news.pages) {
      const parcel = next ? undefined : { records: recordsJson, removals };
      for (const userId of userIds) parcels.set(userId, parcel);
    }
    tellAll(news, parcels);
  }

  function follow(stream: LiveStream): void {
    const { userId } = stream.caller;
    const follower = followers.get(userId) ?? {
      streams: new Set(),
      told: head.stamp,
    };
    followers.set(userId, follower);
    follower.streams.add(stream);
    stream.onClose(() => {
      follower.streams.delete(stream);
      if (follower.streams.size === 0) followers.delete(userId);
    });
    stream.send(eventOf(follower.told, follower.told));
  }

  return {
    async add(stream) {
      streams.add(stream);
      stream.onClose(() => {
        streams.delete(stream);
        if (streams.size === 0) onEmpty();
      });
      // Told of an outdated epoch, a device would take it for another restore.
      const now = await database.feed.changedSince(companyId, [], 0);
      return inOrder(async () => {
        if (head.epoch !== now?.epoch) await readFeeds();
        follow(stream);
      });
    },

    publish(tick, parcels) {
      void inOrder(() => {
        if (tick.stamp <= head.stamp) return;
        if (tick.previous !== head.stamp || tick.epoch !== head.epoch) {
          return readFeeds();
        }
        tellAll(tick, parcels);
      });
    },

    catchUp(stamp = Infinity) {
      void inOrder(() => (stamp > head.stamp ? readFeeds() : undefined));
    },
  };
}
