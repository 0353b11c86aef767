import { createFakePush } from "@minutewell/dev/app/fakePush";
import { createMemoryCredentials } from "@minutewell/dev/memory/memoryCredentials";
import { createMemoryNotifier } from "@minutewell/dev/memory/memoryNotifier";
import { createTestPorts } from "@minutewell/dev/testing/testDevice";
import { render } from "@testing-library/react-native";

import { App } from "../App";

/** The whole app on ports that are in memory, unless others are given. */
export function renderApp(overrides = {}) {
  const ports = {
    ...createTestPorts(),
    appUpdates: null,
    calendar: null,
    fileExporter: { offer: jest.fn() },
    notifier: createMemoryNotifier(),
    openPushGateway: () => createFakePush().open(),
    credentials: createMemoryCredentials(),
    pickers: { takePhoto: null, recoverPhotos: async () => [] },
    providerWindow: { returnTo: "phone", open: async () => "cancelled" },
    serverAddress: { preset: "http://localhost:3000", canChange: true },
    haptics: { play: jest.fn() },
    screenWake: { hold: jest.fn(() => jest.fn()) },
    shortcutKeys: null,
    region: {
      current: () => ({
        locale: "en-GB",
        timeZone: "Europe/Berlin",
        uses24HourClock: true,
        firstWeekday: 1,
        currency: "EUR",
      }),
    },
    ...overrides,
  };
  render(<App ports={ports} />);
  return ports;
}
