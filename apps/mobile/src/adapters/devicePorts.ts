import type { DevicePorts } from "@minutewell/ports/devicePorts";
import AsyncStorage from "@react-native-async-storage/async-storage";

import { createAppUpdates } from "./appUpdates";
import { createIds } from "./ids";
import { createRecordStores } from "./recordStore/recordStores";
import { createRegion } from "./region";
import { createTabs } from "./tabs";

export function createDevicePorts(): DevicePorts {
  return {
    appUpdates: createAppUpdates(),
    clock: { now: () => Date.now() },
    ids: createIds(),
    keyValues: AsyncStorage,
    recordStores: createRecordStores(),
    region: createRegion(),
    tabs: createTabs(),
  };
}
