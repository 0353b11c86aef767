import { createDevicePorts } from "@minutewell/mobile/src/adapters/devicePorts";
import { launchApp } from "@minutewell/mobile/src/launchApp";
import { DevSettings, Platform } from "react-native";

import { openBrowserCalendar } from "./browserCalendar";
import { createFakePush } from "./fakePush";

const ports = createDevicePorts();

// A test message comes from `sendTestPush()` in the console, or a phone's developer menu.
const push = createFakePush();
Object.assign(globalThis, { sendTestPush: push.emit });
if (Platform.OS !== "web") {
  DevSettings.addMenuItem("Send test push", () => push.emit());
}

// Under `npm run dev` the page comes from Metro, which has neither the API nor a service worker.
const preset = process.env.EXPO_PUBLIC_SERVER_URL;

launchApp({
  ...ports,
  calendar: ports.calendar ?? openBrowserCalendar({ always: Boolean(preset) }),
  openPushGateway: (link) => push.open(ports.openPushGateway(link)),
  ...(preset && {
    appUpdates: null,
    serverAddress: { ...ports.serverAddress, preset },
  }),
});
