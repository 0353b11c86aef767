import { SECOND } from "@minutewell/domain/time/duration";
import type { Clock } from "@minutewell/ports/clock";
import type { Ids } from "@minutewell/ports/ids";

import type { Ledger } from "../ledger/ledger";
import { mayReceive, maySend, type SyncState } from "../ledger/syncState";
import type { SyncServer } from "../server/syncServer";
import { claimLeftovers } from "../upload/claimLeftovers";
import { reviewMissingWork, sweepMissingWork } from "../upload/missingWork";
import { type Exchange, pushQueued } from "../upload/pushChanges";
import { resendLostEdits } from "../upload/resendLostEdits";
import { unstampRecords } from "../upload/unstampRecords";
import { uploadSlice } from "../upload/uploadSlice";
import { pullFeed, takeEvent } from "./followFeed";
import { type Connection, isFinal, problemOf } from "./syncStatus";
import { createWorker } from "./worker";

const POLL_INTERVAL = 3 * SECOND;
const HEALTHY_STREAM = 10 * SECOND;
const LONG_QUEUE = 100;

/** What the one syncing tab runs. */
export type SyncLoop = {
  /** Sends and receives at once, forgetting any backoff. True if both are up to date. */
  syncNow(): Promise<boolean>;
  /** Starts over, giving up requests that may hang on a connection that is gone. */
  reconnect(): void;
  stop(): void;
};

export type Report = (change: Partial<Connection>) => void;

export function startSyncLoop(
  parts: { ledger: Ledger; server: SyncServer; clock: Clock; ids: Ids },
  report: Report,
): SyncLoop {
  const { ledger, server, clock, ids } = parts;
  let streaming = false;
  let heardSincePoll = false;
  let longPush: Promise<void> | undefined;

  function nextWork(exchange: Exchange): Promise<void> | null {
    const state = ledger.state.getState();
    const [step] = state.steps;
    const unanswered = state.queued - state.answered;
    if (exchange.signal.aborted) return null;
    if (step === "unstamp") return unstampRecords(ledger);
    if (step === "upload") return uploadSlice(exchange);
    if (step === "resend") return resendLostEdits(exchange);
    // Queued changes name the ids that a claim replaces.
    if (step === "claim" && unanswered === 0) return claimLeftovers(ledger);
    if (step === "review") return reviewMissingWork(ledger);
    if (step === "sweep") return sweepMissingWork(ledger);
    if (unanswered === 0 || !maySend(state)) return null;
    const pushing = pushQueued(exchange);
    if (unanswered >= LONG_QUEUE) longPush = pushing.catch(() => {});
    return pushing;
  }

  async function send(signal: AbortSignal): Promise<void> {
    const exchange = { ledger, server, ids, signal };
    for (let work = nextWork(exchange); work; work = nextWork(exchange)) {
      await work;
      report({ sending: null });
    }
  }

  async function pull(signal: AbortSignal): Promise<void> {
    if (!mayReceive(ledger.state.getState())) return;
    await pullFeed({ ledger, server, ids, signal });
    report({ receiving: null, syncedAt: clock.now() });
  }

  async function listen(signal: AbortSignal): Promise<void> {
    const openedAt = clock.now();
    const onOpen = (): void => {
      streaming = true;
      void sender.retry();
      void receiver.retry();
    };
    await server
      .stream(signal, onOpen, async (event) => {
        // Until it is answered, each event would replay the whole queue.
        await longPush;
        heardSincePoll = true;
        if (await takeEvent(ledger, event)) report({ syncedAt: clock.now() });
        else receiver.wake();
      })
      // Whatever broke the stream, the pull that follows meets and reports it.
      .catch(() => {});
    streaming = false;
    if (clock.now() - openedAt < HEALTHY_STREAM) {
      throw new Error("The stream did not last");
    }
    listener.wake();
  }

  function fail(side: "sending" | "receiving", error: unknown): void {
    const problem = problemOf(error);
    if (problem === "cannotStore") console.error(error);
    report({ [side]: problem });
    if (isFinal(problem)) stop();
  }

  const sender = createWorker(send, (error) => fail("sending", error));
  const receiver = createWorker(pull, (error) => fail("receiving", error));
  const listener = createWorker(listen, receiver.wake);
  const workers = [sender, receiver, listener];

  async function poll(): Promise<void> {
    const live = await ledger.store.source
      .list("meetingsWithStatus", { key: "live", limit: 1 })
      .catch(() => []);
    // In a meeting a quiet stream may be a dead one. One that delivers is not.
    if (!streaming || (live.length > 0 && !heardSincePoll)) receiver.wake();
    heardSincePoll = false;
  }

  function onQueued({ answered, queued }: SyncState, upTo: number): void {
    sender.wake();
    if (queued === answered) return;
    // These wait behind others, so there is time now. Their push meets any failure again.
    ledger.queue
      .read(queued, upTo)
      .then(server.prepare)
      .catch(() => {});
  }

  const polling = setInterval(poll, POLL_INTERVAL);
  const unsubscribe = ledger.state.subscribe((state, previous) => {
    if (state.trialEndsAt !== previous.trialEndsAt) void sender.retry();
    if (state.queued > previous.queued) onQueued(previous, state.queued);
    if (state.steps[0] !== previous.steps[0]) {
      sender.wake();
      receiver.wake();
    }
  });

  async function syncNow(): Promise<boolean> {
    // Waits its turn behind edits that are still being stored, in any tab.
    await ledger.transact(async () => {}).catch(() => {});
    const sent = await sender.retry();
    if (!((await receiver.retry()) && sent)) return false;
    const [step] = ledger.state.getState().steps;
    return step === undefined || (step !== "offer" && syncNow());
  }

  function stop(): void {
    clearInterval(polling);
    unsubscribe();
    for (const worker of workers) worker.stop();
  }

  for (const worker of workers) worker.wake();
  return {
    syncNow,
    reconnect() {
      for (const worker of workers) worker.restart();
    },
    stop,
  };
}
