import { randomUUID } from "node:crypto";

import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import type { Page } from "@playwright/test";

import { button, field } from "./controls";

export function newAddress(name: string) {
  return `${name}@${randomUUID().slice(0, 8)}.example.com`;
}

export async function signIn(
  page: Page,
  email: string,
  password = TEST_PASSWORD,
) {
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

export async function enterCode(page: Page, code: string) {
  await field(page, "Code").fill(code);
  await field(page, "Code").press("Enter");
}

/** From the open sign-up form to a confirmed address. */
export async function signUp(page: Page, inbox, { name, email }) {
  await field(page, "Your name").fill(name);
  await field(page, "Email").fill(email);
  await field(page, "Password").fill(TEST_PASSWORD);
  await button(page, "Create account").click();
  await enterCode(page, await inbox.nextCode(email));
}

/** Presses a button that opens a provider's pop-up, and answers there. */
export async function answerProvider(
  page: Page,
  opener: string,
  email: string,
  answer = "Continue",
) {
  const opened = page.waitForEvent("popup");
  await button(page, opener).click();
  const popup = await opened;
  await field(popup, "Email").fill(email);
  const closed = popup.waitForEvent("close");
  await button(popup, answer).click({ noWaitAfter: true });
  await closed;
}
