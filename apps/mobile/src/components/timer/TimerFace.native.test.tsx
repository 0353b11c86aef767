import { fireEvent, screen, userEvent } from "@testing-library/react-native";

import { renderApp } from "../../testing/renderApp";
import { TimerFace } from "./TimerFace";

// A component that renders again hands new props to what it returns.
const propsIn = (part) => part.findAll(() => true).map(({ props }) => props);

test("a tick renders nothing but the timer's face", async () => {
  const { clock } = renderApp();
  for (const name of ["Use without account", "Start huddle"]) {
    await userEvent.press(await screen.findByRole("button", { name }));
  }
  fireEvent.changeText(await screen.findByLabelText("Write a note"), "Hello");
  await userEvent.press(screen.getByRole("button", { name: "Add" }));
  await screen.findByText("Hello");
  clock.advance(1_000);
  await screen.findByText("14:59");

  const before = new Set(propsIn(screen.UNSAFE_root));
  clock.advance(1_000);
  await screen.findByText("14:58");

  const renewedIn = (part) => propsIn(part).filter((each) => !before.has(each));
  const inFace = renewedIn(screen.UNSAFE_getByType(TimerFace)).length;
  expect(inFace).toBeGreaterThan(0);
  expect(renewedIn(screen.UNSAFE_root).length).toBe(inFace);
  expect(renewedIn(screen.getByRole("button", { name: "Pause" })).length).toBe(
    0,
  );
});
