import { expect, type Page } from "@playwright/test";

import { button, field, heading, radio, tab } from "./controls";

export const timer = (page: Page) => page.getByRole("timer");

/** From the meeting's own screen. */
export async function startMeeting(page: Page) {
  await button(page, "Start meeting").click();
  await expect(button(page, "End meeting")).toBeVisible();
}

export async function startHuddle(page: Page) {
  await button(page, "Start huddle").last().click();
  await expect(button(page, "End meeting")).toBeVisible();
}

/** On a phone. In a wide window all panels are open. */
export async function openPanel(page: Page, name: string) {
  await tab(page, new RegExp(`^${name}( [\\d/]+)?$`)).click();
}

export async function addNote(
  page: Page,
  body: string,
  kind: "Note" | "Decision" = "Note",
) {
  await tab(page, kind).click();
  const input = field(page, `Write a ${kind.toLowerCase()}`);
  await input.fill(body);
  await input.press("Enter");
  await expect(field(page, "Write a note")).toHaveValue("");
}

/** `owner` and `due` are the names of chips. */
export async function addActionItem(
  page: Page,
  title: string,
  { owner = "Me", due = "Today" } = {},
) {
  await tab(page, "Action item").click();
  const input = field(page, "Write an action item");
  await input.fill(title);
  await radio(page, owner).click();
  await radio(page, due).click();
  await input.press("Enter");
  await expect(field(page, "Write a note")).toHaveValue("");
}

/** Leaves the minutes open. */
export async function endWithoutSending(page: Page) {
  await button(page, "End meeting").click();
  await button(page, "End without sending").click();
  await expect(heading(page, "Minutes")).toBeVisible();
}
