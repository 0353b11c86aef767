import type { AppUpdates } from "./appUpdates";
import type { Cipher } from "./cipher";
import type { Clock } from "./clock";
import type { Foreground } from "./foreground";
import type { Haptics } from "./haptics";
import type { Ids } from "./ids";
import type { KeyValueStore } from "./keyValueStore";
import type { Network } from "./network";
import type { RecordStores } from "./recordStore";
import type { Region } from "./region";
import type { ScreenWake } from "./screenWake";
import type { ShortcutKeys } from "./shortcutKeys";
import type { Tabs } from "./tabs";

/** All that the app needs from its device. Null marks what this platform cannot do. */
export type DevicePorts = {
  appUpdates: AppUpdates | null;
  cipher: Cipher;
  clock: Clock;
  foreground: Foreground;
  haptics: Haptics;
  ids: Ids;
  keyValues: KeyValueStore;
  network: Network;
  recordStores: RecordStores;
  region: Region;
  screenWake: ScreenWake;
  shortcutKeys: ShortcutKeys | null;
  tabs: Tabs;
};
