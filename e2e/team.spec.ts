import { TEST_PASSWORD } from "@minutewell/dev/server/createTeam";
import { inviteEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import { expect } from "@playwright/test";

import { enterCode, newAddress, signIn, signUp } from "./support/accounts";
import { checkScreen } from "./support/checkScreen";
import { button, field, tab, text } from "./support/controls";
import { test } from "./support/fixtures";
import { openSettings } from "./support/settings";

test("an admin invites a pasted list; one invitee joins and takes over", async ({
  page,
  createTeam,
  openDevice,
  inbox,
}) => {
  const [admin] = await createTeam([
    "Ana Ruiz",
    "Maximiliane von Hohenberg-Liechtenstein",
  ]);
  const [ben, cleo] = [newAddress("ben+work"), newAddress("cleo")];
  const ana = await openDevice(admin);
  await openSettings(ana);
  await field(ana, "Invite by email").fill(
    `Okafor, Ben <${ben}>; "Lindqvist, Cleo" <${cleo}>; ${ben.toUpperCase()}; dev@`,
  );
  await button(ana, "Invite").click();
  await expect(text(ana, "Invited 2 people")).toBeVisible();
  await expect(field(ana, "Invite by email")).toHaveValue("dev@");
  await text(ana, cleo).scrollIntoViewIfNeeded();
  await expect(text(ana, "Invited 2 people")).toBeHidden();
  await checkScreen(ana, "team");
  await button(ana, `Options for ${cleo}`).click();
  await button(ana, "Withdraw invitation").click();
  await expect(text(ana, cleo)).toBeHidden();

  const mail = await inbox.next(ben);
  expect(mail.subject).toBe("Ana Ruiz invited you to Northwind on Minutewell");
  await page.goto(mail.text.match(/http\S+/)[0]);
  await expect(field(page, "Email")).toHaveValue(ben);
  await signUp(page, inbox, { name: "Ben Okafor", email: ben });
  await expect(button(page, "Accept invitation")).toBeVisible();
  await checkScreen(page, "join");
  await button(page, "Accept invitation").click();

  await button(ana, "Options for Ben Okafor").click();
  await button(ana, "Make admin").click();
  await button(ana, "Make admin").click();
  await expect(button(ana, /^Options for/)).toHaveCount(0);
  await openSettings(page);
  await expect(button(page, "Options for Ana Ruiz")).toBeVisible();
});

test("someone whose own trial has ended accepts an invitation in Settings", async ({
  server,
  createTeam,
  openDevice,
  inbox,
}) => {
  const [ana] = await createTeam(["Ana Ruiz"]);
  const [eli] = await createTeam(["Eli Novak"], {
    name: "Lapsed & Co",
    trialEndsAt: Date.now(),
  });
  await server
    .client(ana.token)
    .call(inviteEndpoint, { body: { emails: [eli.user.email] } });

  const page = await openDevice(eli);
  await page.goto((await inbox.next(eli.user.email)).text.match(/http\S+/)[0]);
  await expect(text(page, "Trial ended")).toBeVisible();
  await expect(button(page, "Decline")).toBeVisible();
  await checkScreen(page, "invited");
  await button(page, "Accept invitation").click();
  await expect(text(page, "You joined Northwind")).toBeVisible();
  await openSettings(page);
  await expect(text(page, "14 trial days left")).toBeVisible();
  await expect(text(page, "Ana Ruiz")).toBeVisible();
});

test("a member changes their name and password, and switches two-factor on and off", async ({
  createTeam,
  openDevice,
  inbox,
}) => {
  const [ana] = await createTeam(["Ana Ruiz"]);
  const [phone, laptop] = [await openDevice(ana), await openDevice(ana)];
  const twoFactor = phone.getByRole("switch", {
    name: "Two-factor authentication",
  });
  for (const device of [phone, laptop]) await openSettings(device);
  await button(phone, /Your name/).click();
  await field(phone, "Your name").fill("Ana Ruiz Vega");
  await button(phone, "Save").click();
  await expect(button(laptop, "Ana Ruiz Vega Your name")).toBeVisible();

  await twoFactor.click();
  await expect(twoFactor).toBeChecked();
  await button(phone, "Change password").click();
  await field(phone, "Current password").fill("a guess");
  await field(phone, "New password").fill("a better password");
  await button(phone, "Save").click();
  await expect(text(phone, "Wrong password")).toBeVisible();
  await checkScreen(phone, "change-password");
  await field(phone, "Current password").fill(TEST_PASSWORD);
  await button(phone, "Save").click();

  await button(laptop, "Sign in again").first().click();
  await signIn(laptop, ana.user.email, "a better password");
  await enterCode(laptop, await inbox.nextCode(ana.user.email));
  await expect(tab(laptop, "Meetings")).toBeVisible();

  await twoFactor.click();
  await field(phone, "Password").fill("a better password");
  await button(phone, "Turn off").click();
  await expect(twoFactor).not.toBeChecked();
});
