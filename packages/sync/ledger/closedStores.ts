import type { DevicePorts } from "@minutewell/ports/devicePorts";

import { openSharedStore } from "../store/sharedStore";
import { createChangeQueue } from "./changeQueue";
import { keptKey, readKeptCopies } from "./keptCopies";
import { STATE_KEY } from "./syncState";

type Ports = Pick<DevicePorts, "keyValues" | "recordStores" | "tabs">;

/** Deletes a store and its queue. */
export async function eraseStore(ports: Ports, name: string): Promise<void> {
  await createChangeQueue(ports.keyValues, name).prune(Infinity);
  await ports.recordStores.destroy(name);
}

/** Makes an account's store a local user's, with its records as they were last shown. */
export async function releaseStore(ports: Ports, name: string): Promise<void> {
  const store = await openSharedStore(ports, name);
  await createChangeQueue(ports.keyValues, name).prune(Infinity);
  const kept = await readKeptCopies(store);
  await store.commit({ deletes: [STATE_KEY, ...kept.map(keptKey)] });
  await store.close();
}
