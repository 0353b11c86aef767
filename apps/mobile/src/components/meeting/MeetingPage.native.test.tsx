import { screen, userEvent } from "@testing-library/react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

const enter = async (label, text) =>
  userEvent.type(await screen.findByLabelText(label), text, {
    submitEditing: true,
  });

test("a meeting is planned with the keyboard's Return key, then deleted", async () => {
  renderApp();
  await press("Use without account");
  await press("+ Meeting");
  await enter("Invitees", "Ben");
  expect(await screen.findByLabelText("Remove Ben")).toBeVisible();
  await press("15 min", "radio");
  await enter("Title", "Retro");

  await enter("Add topic", "Wins 20 min");
  expect(await screen.findByText("20 of 15 min · 5 over")).toBeVisible();

  await press("Options for Retro");
  await press("Delete meeting");
  expect(await screen.findByText(/deleted with it.*1 topic/s)).toBeVisible();
  await press("Delete meeting");
  expect(await screen.findByText("No meetings yet")).toBeVisible();
});
