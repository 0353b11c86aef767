import { createDevicePorts } from "@minutewell/mobile/src/adapters/devicePorts";
import { launchApp } from "@minutewell/mobile/src/launchApp";

const ports = createDevicePorts();

launchApp({
  ...ports,
  // Under `npm run dev` the page comes from Metro, and the API from another port.
  serverAddress: {
    ...ports.serverAddress,
    preset: process.env.EXPO_PUBLIC_SERVER_URL ?? ports.serverAddress.preset,
  },
});
