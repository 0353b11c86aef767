import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import { button, heading, startWithoutAccount, text } from "./support/controls";
import { test } from "./support/fixtures";
import { startServer } from "./support/server";

const untilCached = (page) =>
  expect
    .poll(() =>
      page.evaluate(() => navigator.serviceWorker.controller !== null),
    )
    .toBe(true);

async function rewrite(file, change) {
  await writeFile(file, change(await readFile(file, "utf8")));
}

test("the browser build can be installed", async ({ page, context }) => {
  await page.goto("/");
  await untilCached(page);
  const devTools = await context.newCDPSession(page);
  const { installabilityErrors } = await devTools.send(
    "Page.getInstallabilityErrors",
  );
  // A test's browser context is always private.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
  ).toEqual([]);

  const { errors, data } = await devTools.send("Page.getAppManifest");
  const { name, display, icons } = JSON.parse(data);
  expect([errors, name, display]).toEqual([[], "Minutewell", "standalone"]);
  for (const { src } of icons) {
    expect((await page.request.get(src)).headers()["content-type"]).toBe(
      "image/png",
    );
  }
});

test("a new version is offered on return to the tab, and then opens offline", async ({
  page,
  context,
}) => {
  const site = await mkdtemp(join(tmpdir(), "minutewell-site-"));
  await cp("dev/dist", site, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  });
  const server = await startServer({ WEB_ROOT: site });
  try {
    await startWithoutAccount(page, server.url);
    await untilCached(page);

    await rewrite(join(site, "index.html"), (html) =>
      html.replace("<body", '<body data-version="2"'),
    );
    await rewrite(join(site, "sw.js"), (script) =>
      script.replace(/(url:"index\.html",revision:")\w+/, "$1second"),
    );
    await page.evaluate(() => {
      // The notice must outlast the checks.
      const { setTimeout } = window;
      window.setTimeout = (run, delay) =>
        setTimeout(run, delay > 5_000 ? 120_000 : delay);
      document.dispatchEvent(new Event("visibilitychange"));
    });
    await expect(text(page, "A new version is ready")).toBeVisible();
    await checkScreen(page, "update-notice");

    await context.setOffline(true);
    await button(page, "Reload").click();
    await expect(page.locator("body")).toHaveAttribute("data-version", "2");
    await expect(heading(page, "Meetings")).toBeVisible();
  } finally {
    await server.stop();
    await rm(site, { recursive: true });
  }
});
