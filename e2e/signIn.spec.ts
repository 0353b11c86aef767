import { otherCodeThan } from "@minutewell/dev/testing/codeIn";
import { expect } from "@playwright/test";

import {
  answerProvider,
  enterCode,
  newAddress,
  signIn,
  signUp,
} from "./support/accounts";
import { checkScreen } from "./support/checkScreen";
import { button, field, heading, tab, text } from "./support/controls";
import { test } from "./support/fixtures";
import { openSettings } from "./support/settings";

const stored = (page) => page.evaluate(() => Object.keys(localStorage));

async function signOut(page) {
  await openSettings(page);
  await button(page, "Sign out").click();
}

test("acceptance 12: two-factor asks for a code, and a wrong one keeps the user on Welcome", async ({
  page,
  createTeam,
  inbox,
}) => {
  const [{ user }] = await createTeam([
    { name: "Cleo Lindqvist", twoFactor: true },
  ]);
  await page.goto("/");
  await expect(button(page, "Use without account")).toBeVisible();
  await checkScreen(page, "welcome");

  await signIn(page, user.email);
  await expect(field(page, "Code")).toBeFocused();
  await enterCode(page, otherCodeThan(await inbox.nextCode(user.email)));
  await expect(page.getByRole("alert")).toHaveText(/Wrong code/);
  await expect(tab(page, "Meetings")).toBeHidden();
  expect(await stored(page)).toEqual([]);
  await checkScreen(page, "code");

  await button(page, "Resend code").click();
  await expect(text(page, "A new code is on its way")).toBeVisible();
  const code = await inbox.nextCode(user.email);
  await enterCode(page, ` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(heading(page, "Meetings")).toBeVisible();
  await page.reload();
  await expect(heading(page, "Meetings")).toBeVisible();
});

test("a slow or unreachable server shows the retry message and stores nothing", async ({
  page,
  createTeam,
}) => {
  const [{ user }] = await createTeam(["Ana Ruiz"]);
  const calls = [];
  page.on("request", (request) => {
    if (["xhr", "fetch"].includes(request.resourceType()))
      calls.push(request.url());
  });
  const retryMessage = text(page, /Could not reach the server.*try again/);
  await page.goto("/");
  await field(page, "Email").fill(user.email);
  expect(calls).toEqual([]);

  await page.route("**/auth/password", (route) => route.abort(), { times: 1 });
  await signIn(page, user.email);
  await expect(retryMessage).toBeVisible();

  await page.route("**/auth/password", () => {});
  await button(page, "Sign in").click();
  await expect(retryMessage).toBeHidden();
  await expect(retryMessage).toBeVisible({ timeout: 30_000 });
  expect(await stored(page)).toEqual([]);

  await page.unrouteAll();
  await button(page, "Sign in").click();
  await expect(heading(page, "Meetings")).toBeVisible();
});

test("someone signs up, forgets their password and resets it", async ({
  page,
  inbox,
}) => {
  const email = newAddress("ana");
  await page.goto("/");
  await button(page, "Create account").click();
  await field(page, "Password").fill("short");
  await button(page, "Create account").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Name required",
    /Enter an email address/,
    "Use at least 8 characters",
  ]);
  await checkScreen(page, "sign-up");
  await signUp(page, inbox, { name: "Ana Ruiz", email });
  await openSettings(page);
  await expect(text(page, "14 trial days left")).toBeVisible();
  await signOut(page);

  await signIn(page, email, "not my password");
  await expect(text(page, "Wrong email or password")).toBeVisible();
  await button(page, "Forgot password").click();
  await button(page, "Send code").click();
  await field(page, "Code").fill(await inbox.nextCode(email));
  await field(page, "New password").fill("a better password");
  await checkScreen(page, "reset");
  await button(page, "Set password").click();
  await signOut(page);
  await signIn(page, ` ${email.toUpperCase()}`, "a better password");
  await expect(heading(page, "Meetings")).toBeVisible();
});

test("Google signs up at once; Microsoft opens that account only after a mailed code", async ({
  page,
  inbox,
}) => {
  const email = newAddress("ana");
  await page.goto("/");
  await answerProvider(page, "Continue with Google", email, "Cancel");
  await answerProvider(page, "Continue with Google", email);
  await openSettings(page);
  await button(page, /Company name/).click();
  await field(page, "Company name").fill("Northwind");
  await button(page, "Save").click();
  await signOut(page);
  expect(inbox.mails).toEqual([]);

  await answerProvider(page, "Continue with Microsoft", email);
  await enterCode(page, await inbox.nextCode(email));
  await openSettings(page);
  await expect(text(page, "Northwind")).toBeVisible();
});
