import { readFile } from "node:fs/promises";

import { sample } from "@minutewell/dev/testing/sampleWrites";
import { createSyncClient } from "@minutewell/dev/testing/testSyncClient";
import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  checkbox,
  dialog,
  field,
  heading,
  radio,
  tab,
  text,
} from "./support/controls";
import { test as base } from "./support/fixtures";

const MONDAY = "2027-02-08T11:00Z";
const LONG =
  "Renew the liability insurance for both offices, and compare three brokers first";

const test = base.extend({
  /** Ana's "Action items", after a meeting that she organised. */
  page: async ({ server, createTeam, openDevice }, use) => {
    server.clock.set(MONDAY);
    const team = await createTeam([
      "Ana Ruiz",
      "Ben Okafor",
      "Cleopatra Lindqvist-Featherstonehaugh",
    ]);
    const [ana, ben, cleo] = team.map((member) =>
      createSyncClient(server, member),
    );
    const meeting = sample.meeting(ana, { title: "Leadership weekly" });
    await ana.write(
      meeting,
      ...[ana, ben, cleo].map((member) => sample.participant(meeting, member)),
    );
    for (const [by, owner, title, dueDate] of [
      [ana, ben, "Send revised quote", "2027-02-05"],
      [ben, cleo, "Confirm launch date", "2027-02-08"],
      [ana, ben, "Post both roles", "2027-02-12"],
      [ana, cleo, "=SUM(A1) in the budget sheet", "2027-02-13"],
      [ana, ben, LONG, "2027-03-01"],
      [ben, ana, "Approve the budget", "2027-02-08"],
      [ana, ana, "Book the offsite", "2027-02-19"],
    ]) {
      const item = sample.item(meeting, by, {
        title,
        dueDate,
        ownerId: owner.personId,
      });
      await by.attempt([item], { editedAt: 0 });
    }
    const page = await openDevice(team[0], {
      prepare: (fresh) => fresh.clock.install({ time: MONDAY }),
    });
    await tab(page, "Action items").click();
    await use(page);
  },
});

const rows = (page) => page.getByRole("link");
const row = (page, title) => rows(page).filter({ hasText: title });

test("items are completed, redated and reassigned, each with Undo", async ({
  page,
}) => {
  await expect(tab(page, "Action items")).toHaveAccessibleDescription("1 due");
  await checkScreen(page, "items-i-owe");
  await checkbox(page, "Complete Approve the budget").click();
  await expect(tab(page, "I owe · 1")).toBeVisible();
  await expect(tab(page, "Action items")).toHaveAccessibleDescription("");
  await button(page, "Undo").click();
  await expect(rows(page)).toHaveCount(2);

  await checkbox(page, "Complete Approve the budget").click();
  await expect(rows(page)).toHaveCount(1);
  await button(page, /^Reassign Book the offsite/).click();
  await expect(radio(page, /^Ben Okafor/)).toBeVisible();
  await checkScreen(page, "items-reassign");
  await field(page, "Name or email").fill("gia@");
  await field(page, "Name or email").press("Enter");
  await expect(
    text(page, "Enter one person's name or email address"),
  ).toBeVisible();
  await field(page, "Name or email").fill("Gia Conti");
  await button(page, "Add “Gia Conti”").click();
  await expect(heading(page, "Nothing open")).toBeVisible();

  await radio(page, "Done").click();
  await expect(checkbox(page, "Complete Approve the budget")).toBeChecked();
  await radio(page, "Open").click();
  await tab(page, "Owed to me · 6").click();
  await expect(row(page, "Book the offsite")).toContainText("Gia");

  await button(page, /^Change due date of Send revised quote/).click();
  await checkScreen(page, "items-redate");
  await button(page, "Tomorrow").click();
  await expect(heading(page, "Overdue")).toBeHidden();
  await button(page, "Undo").click();
  await expect(heading(page, "Overdue")).toBeVisible();

  await button(page, /^Reassign Post both roles/).click();
  await radio(page, /^Cleopatra/).click();
  await expect(row(page, "Post both roles")).toContainText("Cleopatra");
  await button(page, "Undo").click();
  await expect(row(page, "Post both roles")).toContainText("Ben");

  await button(page, /^Reassign Confirm launch date/).click();
  await expect(
    text(page, /^Only its owner or the person who created it/),
  ).toBeVisible();
});

test("the list is grouped, filtered and exported, and leads to its meetings", async ({
  page,
}) => {
  await tab(page, "Owed to me · 5").click();
  for (const group of ["Overdue", "Today", "This week", "Later"]) {
    await expect(heading(page, group)).toBeVisible();
  }
  await checkScreen(page, "items");

  await button(page, "Everyone").click();
  await expect(radio(page, "Ben Okafor 3 open")).toBeVisible();
  await checkScreen(page, "items-people");
  await radio(page, /^Cleopatra/).click();
  await expect(page).toHaveURL(/otherId=/);
  await page.reload();
  await expect(rows(page)).toHaveCount(2);

  const download = page.waitForEvent("download");
  await button(page, "Export as CSV").click();
  const lines = (await readFile(await (await download).path(), "utf8"))
    .trim()
    .split("\r\n");
  expect(lines).toHaveLength(3);
  expect(lines[2]).toMatch(
    /^"'=SUM\(A1\) in the budget sheet","Cleopatra.*"2027-02-13","Open",,"Leadership weekly","Ana Ruiz"/,
  );

  await page.setViewportSize({ width: 1180, height: 820 });
  await radio(page, "Everyone").click();
  await button(page, "Edit Post both roles").click();
  await checkScreen(page, "item-dialog");
  await field(page, "Title").fill(" ");
  await button(page, "Save").click();
  await expect(text(page, "Title required")).toBeVisible();
  await field(page, "Title").fill("Post three roles");
  await button(page, "Save").click();
  await expect(dialog(page, "Edit action item")).toBeHidden();

  await button(page, "Edit Post three roles").click();
  await button(page, "Remove action item").click();
  await expect(rows(page)).toHaveCount(4);
  await button(page, "Undo").click();
  await row(page, "Post three roles").click();
  await expect(page).toHaveURL(/\/meetings\/./);
  await expect(heading(page, "Leadership weekly")).toBeVisible();
});
