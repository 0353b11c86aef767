import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  field,
  radio,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import { openSettings } from "./support/settings";

test("a local user's name and theme survive a reload, until the data is deleted", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await openSettings(page);
  await checkScreen(page, "settings");

  await button(page, /Your name/).click();
  await field(page, "Your name").fill("   ");
  await field(page, "Your name").press("Enter");
  await expect(text(page, "Name required")).toBeVisible();
  await checkScreen(page, "name-dialog");
  await field(page, "Your name").fill("Ana Ruiz");
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await button(page, "Save").click();
  await radio(page, "Dark").click();

  await page.reload();
  await expect(text(page, "Ana Ruiz")).toBeVisible();
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(page.locator("body")).toHaveCSS(
    "background-color",
    "rgb(12, 10, 9)",
  );

  await button(page, "Delete local data").click();
  await button(page, "Delete everything").click();
  await button(page, "Use without account").click();
  await expect(tab(page, "Meetings")).toHaveAttribute("aria-selected", "true");
  await openSettings(page);
  await expect(button(page, "Me Your name")).toBeVisible();
});
