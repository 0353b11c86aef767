import { createDevicePorts } from "@minutewell/mobile/src/adapters/devicePorts";
import { launchApp } from "@minutewell/mobile/src/launchApp";
import { DevSettings, Platform } from "react-native";

import { createFakePush } from "./fakePush";

const ports = createDevicePorts();

// A test message comes from `sendTestPush()` in the console, or a phone's developer menu.
const push = createFakePush();
Object.assign(globalThis, { sendTestPush: push.emit });
if (Platform.OS !== "web") {
  DevSettings.addMenuItem("Send test push", () => push.emit());
}

launchApp({
  ...ports,
  openPushGateway: (link) => push.open(ports.openPushGateway(link)),
  // Under `npm run dev` the page comes from Metro, and the API from another port.
  serverAddress: {
    ...ports.serverAddress,
    preset: process.env.EXPO_PUBLIC_SERVER_URL ?? ports.serverAddress.preset,
  },
});
