import { screen, userEvent } from "@testing-library/react-native";

import { press } from "../../testing/press";
import { renderApp } from "../../testing/renderApp";

test("a local user sets their name, then deletes their data", async () => {
  const { keyValues } = renderApp();
  await press("Use without account");
  await press("Settings", "tab");

  await press(/Your name/);
  await userEvent.paste(screen.getByLabelText("Your name"), " Ana  Ruiz ");
  await press("Save");
  expect(await screen.findByText("Ana Ruiz")).toBeVisible();

  await press("Delete local data");
  await press("Delete everything");
  expect(await screen.findByText("Use without account")).toBeVisible();
  expect(await keyValues.getAllKeys()).toEqual([]);
});
