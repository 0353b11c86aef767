import { type Digest, digestSize } from "@minutewell/domain/reminder/digest";

import type { PushDevice } from "../push/pushRepository";

/** The switch that the user set last, on whichever device, decides for mail too. */
export function acceptsMail(devices: readonly PushDevice[]): boolean {
  const [latest] = [...devices].sort((a, b) => b.chosenAt - a.chosenAt);
  return latest?.enabled ?? true;
}

/** Whether a device has synced enough to announce this many items by itself. */
export function isKnownToDevice(
  digest: Digest,
  devices: readonly PushDevice[],
): boolean {
  return devices
    .flatMap(({ enabled, digests }) => (enabled ? digests : []))
    .some(
      (own) =>
        own.date === digest.date && digestSize(own) >= digestSize(digest),
    );
}
