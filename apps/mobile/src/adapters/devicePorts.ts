import type { DevicePorts } from "@minutewell/ports/devicePorts";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppUpdates } from "./appUpdates";
import { createCipher } from "./cipher";
import { createForeground } from "./foreground";
import { createIds } from "./ids";
import { createNetwork } from "./network";
import { createRecordStores } from "./recordStore/recordStores";
import { createRegion } from "./region";
import { createTabs } from "./tabs";

export function createDevicePorts(): DevicePorts {
  return {
    appUpdates: createAppUpdates(),
    cipher: createCipher(),
    clock: { now: () => Date.now() },
    foreground: createForeground(),
    ids: createIds(),
    keyValues: AsyncStorage,
    network: createNetwork(),
    recordStores: createRecordStores(),
    region: createRegion(),
    tabs: createTabs(),
  };
}
