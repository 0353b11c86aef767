import { randomBytes } from "node:crypto";
import { writeFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import {
  attach,
  describePhoto,
  downloadBy,
  sidewaysPhoto,
} from "./support/attachments";
import { checkScreen } from "./support/checkScreen";
import { button, dialog, startWithoutAccount, text } from "./support/controls";
import { test } from "./support/fixtures";
import {
  addNote,
  endWithoutSending,
  openPanel,
  startHuddle,
} from "./support/live";

const LIMIT = 25 * 1024 * 1024;

async function joinAtFiles(page) {
  await button(page, /^Return to/).click();
  await openPanel(page, "Files");
}

async function record(page, seconds: number) {
  await button(page, "Attach").click();
  await button(page, "Record audio").click();
  const reached = new RegExp(`^Recording · 0:(0[${seconds}-9]|[1-5]\\d)$`);
  await expect(text(page, reached)).toBeVisible();
}

test("acceptance 9: a recording shows as recorded on another device, and is never uploaded", async ({
  createTeam,
  openDevice,
}) => {
  const [ana] = await createTeam(["Ana Ruiz"]);
  const phone = await openDevice(ana, { permissions: ["microphone"] });
  const requested = [];
  phone.on("request", (request) => requested.push(request.url()));
  await startHuddle(phone);
  await record(phone, 2);
  await phone.goBack();
  await expect(button(phone, "Stop recording")).toBeVisible();
  await joinAtFiles(phone);
  await checkScreen(phone, "recording");
  await endWithoutSending(phone);

  await button(phone, /^Recording 1.*On this device only/).click();
  await expect(button(phone, "Stop recording")).toBeHidden();
  await button(dialog(phone, "Recording 1"), "Pause").waitFor();
  await expect(text(dialog(phone, "Recording 1"), "0:00")).toBeHidden();
  await checkScreen(phone, "player");

  const tablet = await openDevice(ana);
  await tablet.goto(phone.url());
  await expect(text(tablet, "Recorded on another device")).toBeVisible();
  await expect(button(tablet, /^Recording 1/)).toBeHidden();
  expect(requested.join()).toContain("/sync");
  expect(requested.join()).not.toContain("/attachments");
});

test("25 MB arrive byte for byte after a restart, a byte more is refused, and photos arrive upright", async ({
  createTeam,
  openDevice,
}, testInfo) => {
  test.slow();
  const [ana] = await createTeam(["Ana Ruiz"]);
  const [phone, tablet] = [await openDevice(ana), await openDevice(ana)];
  await startHuddle(phone);
  await joinAtFiles(tablet);

  const bytes = randomBytes(LIMIT + 1);
  const name = "Vendor comparison and three-year cost forecast (final).pdf";
  const [fits, tooLarge] = [name, "Film.mov"].map((each) =>
    testInfo.outputPath(each),
  );
  await writeFile(fits, bytes.subarray(1));
  await writeFile(tooLarge, bytes);
  await phone.context().route("**/attachments?*", () => {});
  await attach(phone, "Choose files", [tooLarge, fits]);
  await expect(
    text(
      phone,
      "Film.mov was not attached. A photo or file can be at most 25 MB",
    ),
  ).toBeVisible();
  await addNote(phone, "Sent past the upload");
  await openPanel(phone, "Files");
  await expect(text(phone, /^Uploading \d+%$/)).toBeVisible();
  await expect(text(tablet, "Not uploaded yet")).toBeVisible();
  await openPanel(tablet, "Notes");
  await expect(text(tablet, "Sent past the upload")).toBeVisible();

  const live = phone.url();
  await phone.goto("about:blank");
  await phone.context().unrouteAll({ behavior: "ignoreErrors" });
  await phone.goto(live);
  await openPanel(tablet, "Files");
  const arrived = await downloadBy(button(tablet, /^Vendor.*25 MB$/));
  expect(arrived.equals(bytes.subarray(1))).toBe(true);

  const photo = { mimeType: "image/jpeg", buffer: await sidewaysPhoto(phone) };
  await attach(phone, "Choose photos", [
    { ...photo, name: "Whiteboard.jpeg" },
    { ...photo, name: "Flip chart.jpeg" },
  ]);
  await expect(button(tablet, /^Flip chart\.jpg/)).toBeVisible();
  await button(tablet, /^Whiteboard\.jpg/).click();
  const jpeg = await downloadBy(button(tablet, "Download"));
  expect(jpeg.includes("Exif")).toBe(false);
  expect(await describePhoto(tablet, jpeg)).toEqual({
    width: 1280,
    height: 2560,
    redOnTop: true,
  });
  await button(tablet, "Next photo").click();
  await checkScreen(tablet, "photo");
  await button(dialog(tablet, "Flip chart.jpg"), "Close").click();
  await checkScreen(tablet, "files");

  await openPanel(phone, "Files");
  await button(phone, `Options for ${name}`).click();
  await button(phone, "Delete").click();
  await button(dialog(phone, `Delete ${name}?`), "Delete").click();
  await expect(text(tablet, name)).toBeHidden();
});

test("a denied microphone disables recording with a hint, and a reload loses no recording", async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await startWithoutAccount(page);
  await startHuddle(page);
  await button(page, "Attach").click();
  await expect(button(page, "Record audio")).toBeDisabled();
  await expect(text(page, /^To record, allow the microphone/)).toBeVisible();
  await checkScreen(page, "attach");
  await button(page, "Close").click();

  await context.grantPermissions(["microphone"]);
  await record(page, 7);
  page.on("dialog", (question) => question.accept());
  await page.reload();
  await openPanel(page, "Files");
  await button(page, /^Recording 1/).click();
  await expect(button(dialog(page, "Recording 1"), "Pause")).toBeVisible();
  await expect(text(dialog(page, "Recording 1"), "0:00")).toBeHidden();
});
