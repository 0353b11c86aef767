import { inviteEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { expect } from "@playwright/test";

import { newAddress, signIn, signUp } from "./support/accounts";
import { checkScreen } from "./support/checkScreen";
import {
  button,
  dialog,
  field,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { addNote } from "./support/live";
import { chooseFromMenu, createMeeting } from "./support/meetings";
import { openSettings } from "./support/settings";
import { test } from "./support/sharedMeeting";
import { storedOn } from "./support/storedOn";

const SYNC = /\/sync\b/;

test("offline notes outlive a restart and an expired sign-in, and signing out warns of them", async ({
  meeting,
  server,
}) => {
  const ana = await meeting.join(meeting.ana);
  const ben = await meeting.join(meeting.ben);
  await ben.context().route(SYNC, (route) => route.abort());
  for (const body of ["One", "Two", "Three"]) await addNote(ben, body);
  const { token } = await ben.evaluate(() => JSON.parse(localStorage.signIn));
  await server.client(token).call(signOutEndpoint, {});

  await openSettings(ben, { reload: true });
  await button(ben, "Sign out").click();
  await button(dialog(ben, "3 changes have not been sent"), "Cancel").click();
  await ben.context().unroute(SYNC);
  await ben.reload();
  await expect(text(ben, "3 changes waiting")).toBeVisible();
  await expect(button(ben, "Sign in again")).toBeVisible();
  await checkScreen(ben, "sign-in-expired");

  await button(ben, "Sign in again").click();
  await signIn(ben, meeting.ben.user.email);
  await expect(tab(ben, "Meetings")).toBeVisible();
  await expect(text(ana, /^(One|Two|Three)$/)).toHaveCount(3, {
    timeout: 5_000,
  });
});

test("a local user's meeting goes into a new account, and on to a company that invites them", async ({
  page,
  inbox,
  server,
  createTeam,
  openDevice,
}) => {
  const [host] = await createTeam(["Cleo Lind"]);
  const email = newAddress("dana");
  await startWithoutAccount(page);
  await createMeeting(page, { title: "Board prep", topics: [["Budget", 10]] });
  await openSettings(page, { reload: true });
  await checkScreen(page, "settings-local");
  await button(page, "Create account to sync").click();
  await expect(text(page, /free trial of 14 days/)).toBeVisible();
  await checkScreen(page, "create-account-to-sync");
  await button(page, "Continue").click();

  await page
    .context()
    .route(SYNC, (route) =>
      route.request().postData()?.includes("agendaTopic")
        ? route.abort()
        : route.continue(),
    );
  await signUp(page, inbox, { name: "Dana Weiss", email });
  await expect(text(page, "Uploading your meetings · 75%")).toBeVisible();
  await checkScreen(page, "uploading");
  await page.context().unroute(SYNC);
  await server
    .client(host.token)
    .call(inviteEndpoint, { body: { emails: [email] } });

  await openSettings(page, { reload: true });
  await expect(text(page, "Up to date")).toBeVisible();
  await button(page, "Accept invitation").click();
  await expect(text(page, "Cleo Lind")).toBeVisible();

  const user = await server.ports.database.users.findByEmail(email);
  expect(user.companyId).toBe(host.company.id);
  const tablet = await openDevice({ user });
  await text(tablet, "Board prep").click();
  await expect(text(tablet, "Budget")).toBeVisible();
});

test("removing a member wipes their device, and deleting the account wipes one's own", async ({
  inbox,
  meeting,
  openDevice,
  server,
}) => {
  const ben = await meeting.join(meeting.ben);
  const ana = await openDevice(meeting.ana);
  await openSettings(ana);
  await chooseFromMenu(ana, "Ben Okafor", "Remove member");
  await checkScreen(ana, "remove-member");
  await button(ana, "Remove member").click();

  await expect(text(ben, /membership has ended/)).toBeVisible();
  await expect(button(ben, "Use without account")).toBeVisible();
  expect(await storedOn(ben)).toEqual([]);

  const cleo = await meeting.join(meeting.cleo);
  await tab(cleo, "Action item").click();
  await button(cleo, "More…").click();
  await field(cleo, "Name or email").fill(meeting.ben.user.email);
  await cleo.keyboard.press("Enter");
  await expect(text(cleo, /^That person has left the company/)).toBeVisible();

  await button(ana, "Delete account").scrollIntoViewIfNeeded();
  await checkScreen(ana, "settings-account");
  await button(ana, "Delete account").click();
  await checkScreen(ana, "delete-account");
  await button(ana, "Send code").click();
  await field(ana, "Code").fill(await inbox.nextCode(meeting.ana.user.email));
  await checkScreen(ana, "delete-account-code");
  await button(ana, "Delete my account").click();
  await expect(text(ana, "Your account was deleted")).toBeVisible();
  expect(await storedOn(ana)).toEqual([]);
  expect(
    await server.ports.database.users.find(meeting.ana.user.id),
  ).toBeFalsy();
});
