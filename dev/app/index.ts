import { createDevicePorts } from "@minutewell/mobile/src/adapters/devicePorts";
import { launchApp } from "@minutewell/mobile/src/launchApp";

launchApp({ ...createDevicePorts() });
