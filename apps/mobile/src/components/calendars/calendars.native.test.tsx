import { sampleEvent } from "@minutewell/dev/app/sampleCalendars";
import { createMemoryCalendar } from "@minutewell/dev/memory/memoryCalendar";
import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

async function askWithAnswer(answer) {
  const events = [sampleEvent("Dentist", "2027-02-09T08:00Z")];
  const calendar = createMemoryCalendar({
    answer,
    calendars: [{ title: "Home", events }],
  });
  const { clock } = renderApp({ calendar });
  await press("Use without account");
  await screen.findByText("No meetings yet");
  expect(calendar.phone.permission).toBe("unasked");
  await press("Allow calendar access");
  return { calendar, clock };
}

test("allowing access lists the phone's events", async () => {
  await askWithAnswer("granted");
  expect(await screen.findByText("Dentist")).toBeOnTheScreen();
});

test("an event that nobody touched is not held once its day has passed", async () => {
  const { clock } = await askWithAnswer("granted");
  await screen.findByText("Dentist");
  clock.set("2027-02-11T08:00Z");
  act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls)
      listener("active");
  });
  await press("Past", "tab");
  expect(await screen.findByText("Not held")).toBeOnTheScreen();
});

test("a refusal is explained, with a link to the system's settings", async () => {
  const openSettings = jest.spyOn(
    (await askWithAnswer("denied")).calendar,
    "openSettings",
  );
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
});
