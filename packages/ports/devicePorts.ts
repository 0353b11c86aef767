import type { AppUpdates } from "./appUpdates";
import type { Cipher } from "./cipher";
import type { Clock } from "./clock";
import type { CredentialStore } from "./credentialStore";
import type { Foreground } from "./foreground";
import type { Haptics } from "./haptics";
import type { Ids } from "./ids";
import type { KeyValueStore } from "./keyValueStore";
import type { Network } from "./network";
import type { ProviderWindow } from "./providerWindow";
import type { RecordStores } from "./recordStore";
import type { Region } from "./region";
import type { ScreenWake } from "./screenWake";
import type { ServerAddress } from "./serverAddress";
import type { ShortcutKeys } from "./shortcutKeys";
import type { Tabs } from "./tabs";

/** All that the app needs from its device. Null marks what this platform cannot do. */
export type DevicePorts = {
  appUpdates: AppUpdates | null;
  cipher: Cipher;
  clock: Clock;
  credentials: CredentialStore;
  foreground: Foreground;
  haptics: Haptics;
  ids: Ids;
  keyValues: KeyValueStore;
  network: Network;
  providerWindow: ProviderWindow;
  recordStores: RecordStores;
  region: Region;
  serverAddress: ServerAddress;
  screenWake: ScreenWake;
  shortcutKeys: ShortcutKeys | null;
  tabs: Tabs;
};
