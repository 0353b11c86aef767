import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  checkbox,
  field,
  heading,
  startWithoutAccount,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import { openPanel, startMeeting } from "./support/live";
import {
  chooseFromMenu,
  createMeeting,
  fillMeetingForm,
  meetingRows,
} from "./support/meetings";

const invited = (page) => page.getByRole("group", { name: "Invited" });

test("a list from Outlook invites each person once, and flags the broken address", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await fillMeetingForm(page, { title: "Kickoff" });
  await field(page, "Invitees").fill(
    'Ruiz, Ana <ana@example.com>; "Okafor, Ben" <ben@example.com>; ANA@example.com; cleo@',
  );
  await expect(button(page, /^Remove /)).toHaveCount(2);
  await expect(invited(page)).toContainText(/Ana Ruiz.*Ben Okafor/);
  await button(page, "Save").click();
  await expect(
    text(page, "“cleo@” is not a complete email address"),
  ).toBeVisible();
  await expect(field(page, "Invitees")).toHaveValue("cleo@");
  await expect(field(page, "Invitees")).toBeFocused();

  await field(page, "Invitees").fill("celo@example.com");
  await button(page, "Save").click();
  await button(page, "Invite people").click();
  await button(page, "Edit celo@example.com").click();
  await field(page, "Name").fill("Cleo Lind-Featherstonehaugh");
  await field(page, "Email").fill("cleo");
  await page.keyboard.press("Enter");
  await expect(text(page, /Enter an email address/)).toBeVisible();
  await checkScreen(page, "guest-dialog");
  await field(page, "Email").fill("cleo.lind.featherstonehaugh@example.com");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Remove Ben Okafor").click();
  await field(page, "Invitees").fill("oka");
  await expect(button(page, /^Ben Okafor/)).toBeVisible();
  await checkScreen(page, "meeting-form");
  await field(page, "Invitees").fill("Gia");
  await button(page, "Save").click();

  await button(page, "Only on this device").click();
  await expect(invited(page)).toContainText(
    /Me.*Ana Ruiz.*Cleo Lind.*@example.com.*Gia/,
  );
  await expect(invited(page)).not.toContainText("Ben");
  await checkScreen(page, "audience-dialog");

  await button(page, "Close").click();
  await startMeeting(page);
  await openPanel(page, "People");
  await chooseFromMenu(page, "Gia", "Remove");
  await expect(checkbox(page, "Gia")).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(checkbox(page, "Gia")).toBeVisible();
});

test("a member is completed by name, sees the meeting, and loses it when removed", async ({
  createTeam,
  openDevice,
}) => {
  const team = await createTeam(["Ana Ruiz", "Ben Okafor"]);
  const [ana, ben] = await Promise.all(
    team.map((member) => openDevice(member)),
  );
  await fillMeetingForm(ana, { title: "Pricing", invitees: "Gia" });
  await field(ana, "Invitees").fill("oka");
  await expect(button(ana, /^Ben Okafor.*Member/)).toBeVisible();
  await ana.keyboard.press("ArrowDown");
  await ana.keyboard.press("Enter");
  await button(ana, "Save").click();
  await expect(button(ana, "Visible to 2 of 3 invitees")).toBeVisible();

  await meetingRows(ben, "Pricing").click();
  await button(ben, "Options for Pricing").click();
  await expect(button(ben, /^(Edit|Delete) meeting$/)).toHaveText([
    "Edit meeting",
  ]);
  await button(ben, "Edit meeting").click();
  await expect(invited(ben)).toContainText("Gia");
  await expect(invited(ben).getByRole("button")).toHaveCount(0);

  await button(ana, "Invite people").click();
  await button(ana, "Remove Ben Okafor").click();
  await button(ana, "Save").click();
  await expect(button(ana, "Visible only to you")).toBeVisible();
  await expect(heading(ben, "This meeting is not here")).toBeVisible();
});

test("a list past the limit is refused, and stays in the form to be shortened", async ({
  page,
}) => {
  const guests = Array.from({ length: 500 }, (_, n) => `guest${n}@example.com`);
  await startWithoutAccount(page);
  await fillMeetingForm(page, {
    title: "All hands",
    invitees: guests.join("\n"),
  });
  await button(page, "Save").click();
  await expect(text(page, /at most 500 participants/)).toBeInViewport();
  await button(page, "Show everyone").click();
  await page.getByLabel("Remove guest0@example.com").click();
  await text(page, "Save").click();
  await expect(text(page, "+496")).toBeVisible();
});

test("a guest from long ago is still suggested among hundreds", async ({
  page,
}) => {
  const guests = Array.from({ length: 220 }, (_, n) => `guest${n}@example.com`);
  await startWithoutAccount(page);
  for (const invitees of ["Marta Kowalski", guests.join("\n")]) {
    await createMeeting(page, { title: "Briefing", invitees });
    await page.goto("/");
  }

  await button(page, "+ Meeting").click();
  await field(page, "Invitees").fill("kowal");
  await expect(button(page, "Marta Kowalski")).toBeVisible();
});

test("a guest without a name shows their address once", async ({ page }) => {
  await startWithoutAccount(page);
  await createMeeting(page, { title: "Briefing", invitees: "gia@example.com" });
  await startMeeting(page);
  await openPanel(page, "People");
  await expect(checkbox(page, /^gia@/)).toHaveText("gia@example.com");
});
