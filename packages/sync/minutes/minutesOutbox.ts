import type { DevicePorts } from "@minutewell/ports/devicePorts";
import type { KeyValueStore } from "@minutewell/ports/keyValueStore";
import { ApiError, statusOfError } from "@minutewell/protocol/apiError";
import {
  type MinutesRequest,
  sendMinutesEndpoint,
} from "@minutewell/protocol/minutes/minutesEndpoints";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { ApiClient } from "../api/apiClient";
import type { SyncEngine } from "../engine/syncEngine";
import { createWorker, type Worker } from "../engine/worker";

const KEY = "minutesOutbox";

/** By meeting id. */
type Requests = Partial<Record<string, MinutesRequest>>;

/** Holds requests to mail minutes, across restarts, until the server has all that was written before them. */
export type MinutesOutbox = {
  waiting: Omit<StoreApi<Requests>, "setState">;
  /** The last attempt did not get through. */
  stalled: Omit<StoreApi<boolean>, "setState">;
  add(meetingId: string, request: MinutesRequest): Promise<unknown>;
  remove(meetingId: string): Promise<unknown>;
  /** Tries as soon as the device's edits are sent, and says whether that worked. */
  flush(): Promise<boolean>;
  /** Sends until the result is called. */
  start(onRefused: (error: ApiError, meetingId: string) => unknown): () => void;
};

export function createMinutesOutbox(
  { network, tabs }: Pick<DevicePorts, "network" | "tabs">,
  { api, sync }: { api: ApiClient; sync: Omit<SyncEngine, "replica"> },
  keyValues: Pick<KeyValueStore, "getItem" | "setItem">,
): MinutesOutbox {
  const waiting = createStore<Requests>(() => ({}));
  const stalled = createStore<boolean>(() => false);
  let worker: Worker | undefined;

  // Starts from what is stored, which another tab may have changed.
  function update(changes?: Requests): Promise<Requests> {
    return tabs.exclusive(KEY, async () => {
      const stored = JSON.parse((await keyValues.getItem(KEY)) ?? "{}");
      const json = JSON.stringify({ ...stored, ...changes });
      if (changes) await keyValues.setItem(KEY, json);
      waiting.setState(JSON.parse(json), true);
      return waiting.getState();
    });
  }

  const remove: MinutesOutbox["remove"] = (id) => update({ [id]: undefined });

  /** Gives the server's refusal, if any. Throws where trying again may help. */
  async function post(
    id: string,
    signal: AbortSignal,
  ): Promise<ApiError | null> {
    do await sync.whenSent();
    while (sync.status.getState().unsent > 0 && !signal.aborted);
    const body = (await update())[id];
    if (!body) return null;
    try {
      await api.call(sendMinutesEndpoint, { params: { id }, body, signal });
    } catch (error) {
      if (isRefusal(error)) return error;
      throw error;
    }
    // Otherwise the minutes would look unsent until the server's word arrives.
    await sync.syncNow();
    return null;
  }

  return {
    waiting,
    stalled,
    add: (id, request) =>
      update({ [id]: request }).then(() => void worker?.retry()),
    remove,
    flush: async () => worker?.retry() ?? false,
    start(onRefused) {
      const started = createWorker(
        async (signal) => {
          for (const id of Object.keys(await update())) {
            const refusal = await post(id, signal);
            if (signal.aborted) return;
            await remove(id);
            if (refusal) await onRefused(refusal, id);
          }
          stalled.setState(false);
        },
        () => stalled.setState(true),
      );
      worker = started;
      const stops = [
        started.stop,
        network.onChange(started.restart),
        sync.status.subscribe((status, before) => {
          if (before.problem && !status.problem) void started.retry();
        }),
      ];
      started.wake();
      return () => {
        for (const stop of stops) stop();
      };
    },
  };
}

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  const status = statusOfError[error.code];
  return status < 500 && status !== 401;
}
