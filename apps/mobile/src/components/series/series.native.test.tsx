import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

test("a series is made, held once, and ended from its next meeting", async () => {
  renderApp();
  await press("Use without account");
  await press("+ Meeting");
  await userEvent.type(await screen.findByLabelText("Title"), "Sync");
  await press("Daily", "radio");
  await press("Save");
  expect(
    await screen.findByRole("switch", { name: "Repeat every meeting" }),
  ).toBeChecked();

  await press("Start meeting");
  await press("End meeting");
  await press("End without sending");
  await press(/^Next · /);
  await press("Sync · Every day");
  expect(await screen.findByText("How the first meeting went")).toBeVisible();

  await press("Back");
  await press("Options for Sync");
  await press("Delete meeting");
  await press("This and following");
  expect(
    await screen.findByRole("button", { name: "+ Meeting" }),
  ).toBeVisible();
  await waitFor(() => expect(screen.queryAllByText("Sync")).toHaveLength(0));
});
