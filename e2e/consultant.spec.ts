import { expect } from "@playwright/test";

import {
  button,
  field,
  radio,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import {
  addActionItem,
  endWithoutSending,
  openPanel,
  startMeeting,
} from "./support/live";
import { chooseFromMenu, createMeeting, meetingRows } from "./support/meetings";

test("someone without an account tidies up a client meeting", async ({
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await page.clock.install({ time: "2027-02-01T09:58:00+01:00" });
  await startWithoutAccount(page);
  await createMeeting(page, {
    title: "Contoso status",
    start: "10:00",
    repeat: "Weekly",
    invitees: ["Marta Kowalski", "Pryia Nair"],
    topics: [
      ["Progress", 15],
      ["Licences", 5],
    ],
  });
  await expect(page).toHaveTitle("Contoso status · Minutewell");
  await startMeeting(page);

  await test.step("Undo stays clear of a tall composer", async () => {
    await openPanel(page, "Agenda");
    await chooseFromMenu(page, "Licences", "Move to parking lot");
    await tab(page, "Action item").click();
    const composerTop = (await tab(page, "Note").boundingBox()).y;
    await expect
      .poll(() =>
        button(page, "Undo").evaluate(
          (undo) => undo.getBoundingClientRect().bottom,
        ),
      )
      .toBeLessThan(composerTop);
  });
  await addActionItem(page, "Send the supplier list", {
    owner: "Marta",
    due: "Next meeting",
  });
  await endWithoutSending(page);

  await test.step("the minutes get a name, and their parked topic back", async () => {
    await button(page, "Add your name").click();
    await field(page, "Your name").fill("Ana Ruiz");
    await button(page, "Save").click();
    await expect(button(page, "Add your name")).toBeHidden();
    await button(page, "Bring back Licences").click();
    await expect(text(page, "Not reached")).toBeVisible();
    await button(page, "Export minutes").click();
    await button(page, "Copy to clipboard").click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toMatch(/Ana Ruiz.*Marta Kowalski · due 8 Feb/s);
  });

  await test.step("Past survives a reload", async () => {
    await button(page, "Back").click();
    await tab(page, "Past").click();
    await expect(page).toHaveURL("/meetings?period=past");
    await page.reload();
    await expect(meetingRows(page, "Contoso status")).toHaveText([/On time/]);
  });

  await test.step("a mistyped guest is no longer suggested", async () => {
    await button(page, "+ Meeting").click();
    await field(page, "Invitees").fill("r");
    await button(page, "Stop suggesting Pryia Nair").click();
    await expect(button(page, "Pryia Nair")).toBeHidden();
    await expect(button(page, "Marta Kowalski")).toBeVisible();
    await field(page, "Invitees").clear();
    await button(page, "Back").click();
  });

  await test.step("a carried item is still due at the next meeting", async () => {
    await tab(page, "Action items").click();
    await tab(page, "Owed to me · 1").click();
    await text(page, "Send the supplier list").hover();
    await page.mouse.down();
    await expect(radio(page, "Next meeting")).toBeChecked();
  });
});
