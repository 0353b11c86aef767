import type { AppUpdates } from "./appUpdates";
import type { Clock } from "./clock";
import type { Ids } from "./ids";
import type { KeyValueStore } from "./keyValueStore";
import type { RecordStores } from "./recordStore";
import type { Region } from "./region";
import type { Tabs } from "./tabs";

/** All that the app needs from its device. Null marks what this platform cannot do. */
export type DevicePorts = {
  appUpdates: AppUpdates | null;
  clock: Clock;
  ids: Ids;
  keyValues: KeyValueStore;
  recordStores: RecordStores;
  region: Region;
  tabs: Tabs;
};
