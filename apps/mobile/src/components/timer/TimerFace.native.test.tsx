import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";
import { TimerFace } from "./TimerFace";

const partsOf = (whole) => whole.findAll(() => true);
const nameOf = ({ type }) => type.displayName ?? type.name ?? type;

test("a tick renders nothing but the timer's face", async () => {
  const { clock } = renderApp();
  await press("Use without account");
  await press("Start huddle");
  fireEvent.changeText(await screen.findByLabelText("Write a note"), "Hello");
  await press("Add");
  await screen.findByText("Hello");

  // The first ticks may coincide with what adding the note set off.
  let seconds = 60;
  await waitFor(async () => {
    // A component that renders again hands new props to what it returns.
    const before = new Set(
      partsOf(screen.UNSAFE_root).map(({ props }) => props),
    );
    const renewedIn = (whole) =>
      partsOf(whole)
        .filter(({ props }) => !before.has(props))
        .map(nameOf);
    clock.advance(1_000);
    seconds -= 1;
    await screen.findByText(`14:${seconds}`);

    const inFace = renewedIn(screen.UNSAFE_getByType(TimerFace));
    expect(inFace).toContain("Text");
    expect(renewedIn(screen.UNSAFE_root)).toEqual(inFace);
    expect(renewedIn(screen.getByRole("button", { name: "Pause" }))).toEqual(
      [],
    );
  });
});
