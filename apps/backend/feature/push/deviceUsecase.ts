import type { DeviceRegistration } from "@minutewell/protocol/push/pushEndpoints";

import type { BackendPorts } from "../../port/backendPorts";
import type { Caller } from "../session/caller";
import { MESSAGES_WAITING } from "./holdMessages";

export type DeviceUsecase = {
  register(caller: Caller, device: DeviceRegistration): Promise<void>;
  take(caller: Caller, key: string): Promise<void>;
};

export function createDeviceUsecase({
  clock,
  database: { push, signals },
}: BackendPorts): DeviceUsecase {
  return {
    async register({ userId, sessionId }, device) {
      await push.saveDevice({ ...device, sessionId, chosenAt: clock.now() });
      await signals.send(MESSAGES_WAITING, userId);
    },

    async take({ userId, sessionId }, key) {
      const devices = await push.devicesOf([userId], clock.now());
      const device = devices.find((each) => each.sessionId === sessionId);
      if (device) await push.markTaken({ userId, key }, device.token);
    },
  };
}
