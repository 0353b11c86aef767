import { expect } from "@playwright/test";

import { checkScreen } from "./support/checkScreen";
import {
  button,
  checkbox,
  dialog,
  field,
  radio,
  startWithoutAccount,
  text,
} from "./support/controls";
import { drag, pointers } from "./support/drag";
import { test } from "./support/fixtures";
import {
  addTopic,
  chooseFromMenu,
  createMeeting,
  fillMeetingForm,
} from "./support/meetings";

const LONG_TOPIC =
  "Office move: lease, Datenschutzfolgenabschätzung and furniture";

const topicRows = (page) => button(page, /, \d+ min$/);

// Both as a screen reader meets them and from top to bottom.
async function expectAgenda(page, names) {
  await expect
    .poll(() =>
      topicRows(page).evaluateAll((rows) => {
        const top = (row) => row.getBoundingClientRect().top;
        return [rows, rows.toSorted((a, b) => top(a) - top(b))].map((list) =>
          list.map((row) => row.ariaLabel),
        );
      }),
    )
    .toEqual([names, names]);
}

async function dragUp(page, title, ontoTitle, pointer = "mouse") {
  const [row, target] = [title, ontoTitle].map((each) =>
    button(page, new RegExp(`^${each},`)),
  );
  // A list takes drags once it has measured its rows and places them itself.
  await expect(
    page.locator('[style*="position: absolute"]').filter({ has: row }),
  ).toHaveCount(1);
  // Hovering waits until the row has stopped moving.
  await row.hover();
  const [from, to] = [await row.boundingBox(), await target.boundingBox()];
  const grip = from.x - 22;
  const letGo = await drag(
    page,
    pointer,
    { x: grip, y: from.y + 26 },
    { x: grip, y: to.y + 10 },
  );
  await expect
    .poll(async () => (await target.boundingBox()).y)
    .toBeGreaterThan(to.y);
  await letGo();
}

test("an agenda is typed, checked against the length, reordered and corrected", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await createMeeting(page, {
    title: "Leadership weekly",
    invitees: "Ben Okafor, Cleo Lind, Dev Kumar, Eli Marsh",
  });
  const [topic, minutes] = [
    field(page, "Add topic"),
    field(page, "Topic minutes"),
  ];

  await topic.press("Enter");
  await expect(text(page, "Title required")).toBeVisible();
  await topic.fill("x".repeat(301));
  await topic.press("Enter");
  await expect(text(page, /at most 300 characters/)).toBeVisible();
  await topic.fill("Scorecard");
  for (const wrong of ["0", "241", "2.5", ""]) {
    await minutes.fill(wrong);
    await minutes.press("Enter");
    await expect(text(page, "Enter whole minutes from 1 to 240")).toBeVisible();
    await expect(minutes).toHaveValue(wrong);
  }
  await minutes.fill("240");
  await minutes.press("Enter");
  await expect(topic).toBeFocused();
  await page.keyboard.type("Hiring 15 min\nPricing\n");
  await expectAgenda(page, [
    "Scorecard, 240 min",
    "Hiring, 15 min",
    "Pricing, 5 min",
  ]);

  await button(page, "Scorecard, 240 min").click();
  await radio(page, "10 min").click();
  await checkScreen(page, "topic-dialog");
  await button(page, "Save").click();
  await expect(text(page, "30 of 30 min")).toBeVisible();
  await addTopic(page, LONG_TOPIC);
  await expect(text(page, "35 of 30 min · 5 over")).toBeVisible();
  await checkScreen(page, "meeting-detail");

  await dragUp(page, "Pricing", "Scorecard");
  await expect(topicRows(page).first()).toContainText("Pricing");
  await chooseFromMenu(page, LONG_TOPIC, "Remove");
  await chooseFromMenu(page, "Hiring", "Move up");
  await chooseFromMenu(page, "Hiring", "Remove");
  await expect(text(page, "15 of 30 min")).toBeVisible();
  await button(page, "Undo").click();
  const agenda = ["Pricing, 5 min", "Hiring, 15 min", "Scorecard, 10 min"];
  await expectAgenda(page, agenda);
  await page.reload();
  await expectAgenda(page, agenda);

  await topic.fill("Topic\n".repeat(198));
  await topic.press("Enter");
  await expect(
    text(page, "A meeting can have at most 200 topics"),
  ).toBeVisible();
  await expect(topic).toHaveValue("Topic\n".repeat(198));
});

for (const pointer of Object.keys(pointers)) {
  test(`a topic follows a ${pointer} that drags its grip at once`, async ({
    openDevice,
  }) => {
    const page = await openDevice(undefined, { hasTouch: true });
    await startWithoutAccount(page);
    await createMeeting(page, { title: "Planning" });
    // So many that the page could scroll instead.
    const titles = [..."ABCDEFGHIJKL"];
    await button(page, "Paste").click();
    await field(page, "One topic per line").fill(titles.join("\n"));
    await button(page, "Add 12 topics").click();

    await dragUp(page, "E", "A", pointer);

    await expectAgenda(
      page,
      [..."EABCDFGHIJKL"].map((title) => `${title}, 5 min`),
    );
  });
}

test("an agenda is pasted as people write it, and copied to a later meeting", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await createMeeting(page, { title: "Kickoff" });
  await button(page, "Paste").click();
  const pasted = field(page, "One topic per line");
  await pasted.fill("1. Budget - 10 min\n• Hiring (300m)");
  await expect(
    text(page, "Line 2: Enter whole minutes from 1 to 240"),
  ).toBeVisible();
  await pasted.fill(
    `Agenda\n1. Budget - 10 min\n• Hiring (15m)\n\n${LONG_TOPIC}`,
  );
  await checkScreen(page, "paste-agenda");
  await button(page, "Add 3 topics").click();
  const agenda = ["Budget, 10 min", "Hiring, 15 min", `${LONG_TOPIC}, 5 min`];
  await expectAgenda(page, agenda);

  await button(page, "Back").click();
  await createMeeting(page, {
    title: "Follow-up",
    date: "tomorrow",
    start: "12:00",
  });
  await button(page, "Copy earlier").click();
  await expect(dialog(page, "Copy an earlier agenda")).toContainText(
    "3 topics · 30 min",
  );
  await checkScreen(page, "copy-agenda");
  await button(page, /^Kickoff/).click();
  await button(page, "Add 3 topics").click();
  await expectAgenda(page, agenda);
  await button(page, "Undo").click();
  await expectAgenda(page, []);
});

test("a template fits the meeting's length, and gives a series the KPIs that were ticked", async ({
  page,
}) => {
  await startWithoutAccount(page);
  await fillMeetingForm(page, { title: "Sales weekly", length: 90 });
  await radio(page, "Weekly").click();
  await button(page, "Save").click();

  await button(page, "Template").click();
  await expect(dialog(page, "Use a template")).toContainText(
    /Leadership scorecard.*Pipeline review.*Project status.*One-to-one/,
  );
  await checkScreen(page, "templates");
  await button(page, /^Pipeline review/).click();
  await checkbox(page, "New opportunities").click();
  await checkScreen(page, "template-preview");
  await button(page, "Add 5 topics").click();
  await expect(text(page, "90 of 90 min")).toBeVisible();
  await expect(button(page, /^Deals at risk, 30 min/)).toBeVisible();

  await page.goto("/kpis");
  await expect(text(page, "Pipeline value")).toBeVisible();
  await expect(text(page, "Win rate")).toBeVisible();
  await expect(text(page, "New opportunities")).toHaveCount(0);
});
