import { readFile } from "node:fs/promises";

import type { Locator, Page } from "@playwright/test";

import { button } from "./controls";

/** From the composer's paperclip. `files` is what Playwright's `setFiles` takes. */
export async function attach(page: Page, item: string, files) {
  const choosing = page.waitForEvent("filechooser");
  await button(page, "Attach").click();
  await button(page, item).click();
  await (await choosing).setFiles(files);
}

export async function downloadBy(control: Locator) {
  const downloading = control.page().waitForEvent("download");
  await control.click();
  return readFile(await (await downloading).path());
}

const EXIF = [
  "ffe1 0040 457869660000 4d4d002a 00000008 0002",
  "0112 0003 00000001 00060000", // Orientation: a quarter turn clockwise
  "8825 0004 00000001 00000026 00000000", // Where the location starts
  "0001 0001 0002 00000002 4e000000 00000000", // Latitude: north
];

/** As a camera stores it: 3200 × 1600 with red on the left, which belongs on top. */
export async function sidewaysPhoto(page: Page) {
  const base64 = await page.evaluate(() => {
    const canvas = document.createElement("canvas");
    Object.assign(canvas, { width: 3200, height: 1600 });
    const context = canvas.getContext("2d");
    for (const [place, color] of ["red", "blue"].entries()) {
      context.fillStyle = color;
      context.fillRect(place * 1600, 0, 1600, 1600);
    }
    return canvas.toDataURL("image/jpeg").split(",")[1];
  });
  const jpeg = Buffer.from(base64, "base64");
  const exif = Buffer.from(EXIF.join("").replaceAll(" ", ""), "hex");
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
}

export function describePhoto(page: Page, jpeg: Buffer) {
  return page.evaluate(async (base64) => {
    const image = new Image();
    image.src = `data:image/jpeg;base64,${base64}`;
    await image.decode();
    const context = new OffscreenCanvas(1, 1).getContext("2d");
    context.drawImage(image, 0, 0);
    const [red] = context.getImageData(0, 0, 1, 1).data;
    return { width: image.width, height: image.height, redOnTop: red > 200 };
  }, jpeg.toString("base64"));
}
