import { createDevicePorts } from "./src/adapters/devicePorts";
import { launchApp } from "./src/launchApp";

launchApp(createDevicePorts());
