import type { PushGateway } from "@minutewell/ports/pushGateway";
import { updateProfileEndpoint } from "@minutewell/protocol/account/accountEndpoints";
import {
  type DeviceRegistration,
  registerDeviceEndpoint,
  takeMessageEndpoint,
} from "@minutewell/protocol/push/pushEndpoints";
import type { ApiClient } from "@minutewell/sync/api/apiClient";
import { isFinal, problemOf } from "@minutewell/sync/engine/syncStatus";
import { createWorker } from "@minutewell/sync/engine/worker";

type DeviceFacts = Omit<DeviceRegistration, "token"> & { timeZone: string };

/** Tells the server what it needs to know of this device, through any time offline. */
type DeviceReporter = {
  /** Sends only what has changed. */
  report(facts: DeviceFacts): void;
  /** The user is here now, so the next report says this device's time zone again. */
  claimTimeZone(): void;
  confirm(key: string): void;
  stop(): void;
};

export function createDeviceReporter(
  api: ApiClient,
  gateway: PushGateway,
): DeviceReporter {
  const unconfirmed = new Set<string>();
  const told: { device?: string; timeZone?: string } = {};
  let facts: DeviceFacts | undefined;

  async function send(signal: AbortSignal): Promise<void> {
    if (!facts) return;
    const { timeZone, ...device } = facts;
    if (JSON.stringify(device) !== told.device) {
      const body = { ...device, token: await gateway.register() };
      await api.call(registerDeviceEndpoint, { body, signal });
      told.device = JSON.stringify(device);
    }
    for (const key of unconfirmed) {
      await api.call(takeMessageEndpoint, { body: { key }, signal });
      unconfirmed.delete(key);
    }
    if (timeZone !== told.timeZone) {
      await api.call(updateProfileEndpoint, { body: { timeZone }, signal });
      told.timeZone = timeZone;
    }
  }

  const worker = createWorker(send, (error) => {
    if (isFinal(problemOf(error))) worker.stop();
  });

  return {
    report(next) {
      facts = next;
      worker.wake();
    },
    claimTimeZone() {
      told.timeZone = undefined;
    },
    confirm(key) {
      unconfirmed.add(key);
      worker.wake();
    },
    stop: worker.stop,
  };
}
