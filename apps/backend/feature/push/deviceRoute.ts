import {
  registerDeviceEndpoint,
  takeMessageEndpoint,
} from "@minutewell/protocol/push/pushEndpoints";

import type { Api } from "../../http/api";
import type { DeviceUsecase } from "./deviceUsecase";

export function addDeviceRoutes(api: Api, devices: DeviceUsecase): void {
  api.serve(registerDeviceEndpoint, ({ caller, body }) =>
    devices.register(caller, body),
  );
  api.serve(takeMessageEndpoint, ({ caller, body }) =>
    devices.take(caller, body.key),
  );
}
