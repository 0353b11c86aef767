import { expect, type Locator, type Page } from "@playwright/test";

const byRole = (role) => (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole(role, { name, exact: true });

export const button = byRole("button");
export const checkbox = byRole("checkbox");
export const dialog = byRole("dialog");
export const field = byRole("textbox");
export const heading = byRole("heading");
export const radio = byRole("radio");
export const tab = byRole("tab");

/** Text on the open screen; the screens under it keep theirs, hidden. */
export const text = (scope: Page | Locator, content: string | RegExp) =>
  scope.getByText(content, { exact: true }).filter({ visible: true });

export async function startWithoutAccount(page: Page, url = "/") {
  await page.goto(url);
  await button(page, "Use without account").click();
  await expect(heading(page, "Meetings")).toBeVisible();
}
