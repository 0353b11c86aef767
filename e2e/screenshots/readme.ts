import { seedDemoCompany } from "@minutewell/dev/demo/seedDemoCompany";
import { expect } from "@playwright/test";

import { button, heading, tab, text } from "../support/controls";
import { test } from "../support/fixtures";
import { logValue } from "../support/kpis";
import { addActionItem, addNote, startMeeting } from "../support/live";
import { meetingRows } from "../support/meetings";

const PHONE = { width: 390, height: 844 };
const TABLET = { width: 1180, height: 820 };
const START = Date.parse("2027-02-08T08:54:00Z");

async function saveSideBySide(page, name, shots) {
  const images = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString("base64")}">`,
  );
  await page.setContent(`<style>
    main { display: flex; gap: 24px; padding: 24px; width: max-content; background: #D6D3D1 }
    img { border-radius: 24px }
  </style><main>${images.join("")}</main>`);
  await page.locator("main").screenshot({ path: `docs/screens/${name}.png` });
}

test("the README's pictures", async ({
  server,
  createTeam,
  openDevice,
  page: canvas,
}) => {
  server.clock.set(START);
  const team = await createTeam(
    ["Ana Ruiz", "Ben Okafor", "Cleo Lindqvist"].map((name) => ({
      name,
      email: `${name.split(" ")[0].toLowerCase()}@example.com`,
    })),
  );
  await seedDemoCompany({ connection: { serverUrl: server.url } }, team, {
    now: START,
    timeZone: "Europe/Berlin",
  });
  const page = await openDevice(team[0], {
    prepare: (fresh) => fresh.clock.install({ time: server.clock.now() }),
  });

  async function pass(seconds) {
    server.clock.set(server.clock.now() + seconds * 1000);
    await page.clock.fastForward(seconds * 1000);
  }
  async function shoot(colorScheme, viewport = PHONE) {
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => document.activeElement?.blur());
    await page.waitForTimeout(1500);
    return page.screenshot();
  }

  await expect(button(page, /^Start( Leadership weekly)?$/)).toBeVisible();
  const meetings = await shoot("light");
  await meetingRows(page, "Leadership weekly").first().click();
  const agenda = await shoot("light");

  await pass(340);
  await startMeeting(page);
  await page.setViewportSize(TABLET);
  await button(page, "Everyone is here").click();
  await logValue(page, "New revenue", "48200");
  await logValue(page, "Qualified leads", "56");
  await logValue(page, "Replies within a day", "88");
  await logValue(page, "Open support tickets", "61");
  for (const [seconds, place] of [
    [271, "2 of 5"],
    [560, "3 of 5"],
  ]) {
    await pass(seconds);
    await button(page, "Next topic").click();
    await expect(text(page, place)).toBeVisible();
  }
  await addNote(page, "The support backlog has doubled since November.");
  await pass(95);
  await addNote(page, "Hire two support engineers first.", "Decision");
  await addActionItem(page, "Draft the interview plan", {
    owner: /^Ben/,
    due: "Next meeting",
  });
  await pass(10);
  const tablet = await shoot("light", TABLET);
  await pass(445);
  const lastMinute = await shoot("light");
  await pass(52);
  const overtime = await shoot("dark");

  await button(page, "End meeting").click();
  const endSheet = await shoot("dark");
  await button(page, "End & send").click();
  await expect(heading(page, "Minutes")).toBeVisible();
  await expect(
    page.getByText("Minutes sent to 3 people").first(),
  ).toBeVisible();
  const minutes = await shoot("dark");

  await page.goto("/items");
  await tab(page, /^Owed to me/).click();
  const items = await shoot("light");
  await tab(page, "KPIs").click();
  await button(page, /^Replies within a day/).click();
  const kpi = await shoot("dark");

  await saveSideBySide(canvas, "phone", [meetings, agenda, lastMinute, items]);
  await saveSideBySide(canvas, "phone-dark", [
    overtime,
    endSheet,
    minutes,
    kpi,
  ]);
  await saveSideBySide(canvas, "tablet", [tablet]);
});
