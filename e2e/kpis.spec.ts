import { readFile } from "node:fs/promises";

import { expect, type Page } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  field,
  heading,
  startWithoutAccount,
  tab,
  text,
} from "./support/controls";
import { test } from "./support/fixtures";
import { addKpi, fillKpiForm, logValue, seedKpiHistory } from "./support/kpis";
import { endWithoutSending, openPanel, startMeeting } from "./support/live";
import { chooseFromMenu, createMeeting } from "./support/meetings";

const chart = (page: Page) => page.getByRole("img", { name: /^Chart of/ });

async function startWeeklyMeeting(page: Page) {
  await page.clock.install({ time: "2027-02-01T09:50:00+01:00" });
  await startWithoutAccount(page);
  await createMeeting(page, { title: "Leadership weekly", repeat: "Weekly" });
  await startMeeting(page);
  await openPanel(page, "KPIs");
}

test("acceptance 5: 65 is yellow, and 85 a week later is a second, green point", async ({
  page,
}) => {
  await startWeeklyMeeting(page);
  await addKpi(page, { name: "New leads" });
  await logValue(page, "New leads", "65");
  await expect(tab(page, "KPIs 1/1")).toBeVisible();
  await expect(text(page, "Yellow")).toBeVisible();
  await endWithoutSending(page);
  await expect(text(page, /New leads/)).toBeVisible();
  await expect(text(page, "Yellow")).toBeVisible();

  await button(page, "Next · 8 Feb").click();
  await startMeeting(page);
  await openPanel(page, "KPIs");
  await logValue(page, "New leads", "85");
  await button(page, "New leads Last 65").click();
  await expect(chart(page)).toHaveAccessibleName(
    /2 values, from 65 on 1 Feb to 85 on 8 Feb, Green/,
  );
  const points = chart(page).locator("circle");
  await expect(points).toHaveCount(2);
  await expect(points.last()).toHaveAttribute("fill", "#166534");

  await button(page, "Edit KPI").click();
  await expect(text(page, /The type cannot change/)).toBeVisible();
  await field(page, "Yellow target").fill("70");
  await button(page, "Save").click();
  await expect(button(page, "1 Feb 65 Red")).toBeVisible();

  await chooseFromMenu(page, "New leads", "Archive");
  await expect(button(page, "Restore")).toBeVisible();
  await page.reload();
  await button(page, "Restore").click();
  await expect(button(page, "Restore")).toBeHidden();
});

test("acceptance 6: 120 is refused as a percentage, and what was typed stays", async ({
  page,
}) => {
  const replies = "Customer questions answered within a working day";
  const outOfRange = text(page, "A percentage must be between 0 and 100");
  await startWeeklyMeeting(page);
  await fillKpiForm(page, { name: replies, type: "Percent", green: "120" });
  await button(page, "Save").click();
  await expect(outOfRange).toBeVisible();
  await field(page, "Green target").fill("40");
  await expect(text(page, /green target must be higher/)).toBeVisible();
  await field(page, "Green target").fill("80 %");
  await expect(text(page, "From 50% to under 80%")).toBeVisible();
  await checkScreen(page, "kpi-form");
  await button(page, "Save").click();
  await addKpi(page, {
    name: "New revenue",
    type: "Amount",
    yellow: "40k",
    green: "$50,000",
  });
  await addKpi(page, { name: "Open roles" });

  await logValue(page, replies, "120");
  await expect(outOfRange).toBeVisible();
  await page.reload();
  await button(page, "End meeting").click();
  await expect(
    text(
      page,
      /could not be saved\s2 KPIs have no value: New revenue, Open roles/,
    ),
  ).toBeVisible();
  await button(page, "Log KPIs").click();
  await expect(tab(page, "KPIs 0/3")).toBeVisible();
  await expect(field(page, replies)).toHaveValue("120");

  await logValue(page, replies, "85");
  await page.keyboard.type("41500.5\nfour\n");
  await expect(text(page, "That is not a number")).toBeVisible();
  await expect(field(page, "Open roles")).toHaveValue("four");
  await expect(field(page, "New revenue")).toHaveValue("US$41,500.50");
  await expect(tab(page, "KPIs 2/3")).toBeVisible();
  await checkScreen(page, "kpi-panel");
});

test.describe("in German", () => {
  test.use({ locale: "de-DE" });

  test("4,5 and 4.5 are one value, also when saved unchanged", async ({
    page,
  }) => {
    await startWeeklyMeeting(page);
    await addKpi(page, { name: "Rating", yellow: "4", green: "5" });
    await logValue(page, "Rating", "4,5");
    await button(page, /^Rating/).click();

    for (const typed of [null, "4.5"]) {
      await button(page, /4,5 Yellow$/).click();
      const input = field(page.getByRole("dialog"), "Rating");
      await expect(input).toHaveValue("4,5");
      if (typed) await input.fill(typed);
      await button(page, "Save").click();
      await expect(input).toBeHidden();
      await expect(chart(page)).toHaveAccessibleName(
        /1 value, 4,5 on .*Yellow/,
      );
    }
  });
});

test("a guest fills in their week, and the organiser sees it and exports the history", async ({
  server,
  createTeam,
  openDevice,
}) => {
  const [ana, ben] = await createTeam(["Ana Ruiz", "Ben Okafor"]);
  const replies = "Customer questions answered within a working day";
  await seedKpiHistory(
    server,
    ana,
    [
      {
        name: replies,
        valueType: "percent",
        values: [38, 44, 42, 48, 55, 53, 62, null, 65, 74, 71, 78, 82, 79, 85],
      },
      {
        name: "=Net margin",
        valueType: "amount",
        currency: "EUR",
        values: [-1250.5, 64, null],
      },
    ],
    ben,
  );

  const guest = await openDevice(ben);
  await tab(guest, "KPIs").click();
  await expect(button(guest, /^=Net margin/)).toContainText("No values yet");
  await expect(button(guest, "+ KPI")).toBeHidden();
  await button(guest, /^=Net margin/).click();
  await expect(heading(guest, "=Net margin")).toBeVisible();
  await expect(button(guest, "Edit KPI")).toBeHidden();
  await button(guest, /Add value$/).click();
  await checkScreen(guest, "kpi-value");
  await logValue(guest, "=Net margin", "€1,200");

  const page = await openDevice(ana);
  await tab(page, "KPIs").click();
  await expect(button(page, /^=Net margin.*€1,200 Green$/)).toBeVisible();
  await checkScreen(page, "kpis");
  await button(page, /^Customer questions/).click();
  await expect(chart(page)).toHaveAccessibleName(/13 values/);
  await checkScreen(page, "kpi");
  await page.goBack();

  await button(page, "Leadership").click();
  await checkScreen(page, "series-kpis");
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(button(page, /^=Net margin, /)).toHaveCount(13);

  const downloading = page.waitForEvent("download");
  await button(page, "Export CSV").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe("Leadership KPIs.csv");
  const rows = (await readFile(await download.path(), "utf8"))
    .trim()
    .split("\r\n");
  expect(rows).toHaveLength(1 + 14 + 3);
  expect(rows.at(-3)).toMatch(
    /^"Leadership","'=Net margin","[\d-]{10}",-1250.5,"EUR","Red",50,80,"Higher is better"$/,
  );

  await button(page, "Reorder KPIs").click();
  await button(page, "Move =Net margin up").click();
  await expect(button(page, "Move =Net margin up")).toBeDisabled();
  await checkScreen(page, "kpi-order");
  await guest.goBack();
  await expect(button(guest, /Green from/)).toHaveText([
    /^=Net margin/,
    /^Customer/,
  ]);
});
