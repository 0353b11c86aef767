import type { DevicePorts } from "@minutewell/ports/devicePorts";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppUpdates } from "./appUpdates";
import { createDeviceCalendar } from "./calendar/deviceCalendar";
import { createCipher } from "./cipher";
import { createCredentialStore } from "./credentialStore";
import { createFileExporter } from "./fileExporter";
import { createForeground } from "./foreground";
import { createHaptics } from "./haptics";
import { createIds } from "./ids";
import { createAudio } from "./media/audio";
import { createDeviceFiles } from "./media/deviceFiles";
import { createPickers } from "./media/pickers";
import { createNetwork } from "./network";
import { createNotifier } from "./notifier";
import { createProviderWindow } from "./providerWindow/providerWindow";
import { createStreamGateway } from "./pushGateway";
import { createRecordStores } from "./recordStore/recordStores";
import { createRegion } from "./region";
import { createScreenWake } from "./screenWake";
import { createServerAddress } from "./serverAddress";
import { createShortcutKeys } from "./shortcutKeys";
import { createTabs } from "./tabs";

export function createDevicePorts(): DevicePorts {
  return {
    appUpdates: createAppUpdates(),
    calendar: createDeviceCalendar(),
    audio: createAudio(),
    cipher: createCipher(),
    clock: { now: () => Date.now() },
    credentials: createCredentialStore(),
    foreground: createForeground(),
    haptics: createHaptics(),
    fileExporter: createFileExporter(),
    files: createDeviceFiles(),
    ids: createIds(),
    keyValues: AsyncStorage,
    network: createNetwork(),
    notifier: createNotifier(),
    openPushGateway: (link) => createStreamGateway(link, createIds()),
    pickers: createPickers(),
    providerWindow: createProviderWindow(),
    recordStores: createRecordStores(),
    region: createRegion(),
    serverAddress: createServerAddress(),
    screenWake: createScreenWake(),
    shortcutKeys: createShortcutKeys(),
    tabs: createTabs(),
  };
}
