import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { registerRootComponent } from "expo";

import { App } from "./App";

export function launchApp(ports: DevicePorts): void {
  registerRootComponent(() => <App ports={ports} />);
}
