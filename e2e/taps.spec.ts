import { expect } from "@playwright/test";

import { button, checkbox, field, radio, tab, text } from "./support/controls";
import { timer } from "./support/live";
import { test } from "./support/sharedMeeting";

test("everyday actions take their few taps on a phone, without scrolling", async ({
  meeting,
}) => {
  const page = await meeting.join(meeting.ana, { hasTouch: true });

  /** Taps each control where it stands, and types each text wherever the focus then is. */
  async function inTaps(count, ...steps) {
    expect(steps.filter((step) => typeof step !== "string")).toHaveLength(
      count,
    );
    for (const step of steps) {
      if (typeof step === "string") await page.keyboard.type(step);
      else {
        await expect(step).toBeInViewport({ ratio: 0.9 });
        await step.tap();
      }
    }
  }

  await inTaps(1, field(page, "Write a note"), "Costs rose\n");
  await expect(button(page, "Options for Costs rose")).toBeVisible();

  await inTaps(2, tab(page, "Decision"), "Cut travel", button(page, "Add"));
  await expect(button(page, "Options for Cut travel")).toBeVisible();

  await inTaps(
    4,
    tab(page, "Action item"),
    "Tell sales",
    radio(page, "Ben"),
    radio(page, "Tomorrow"),
    button(page, "Add"),
  );

  await inTaps(
    2,
    button(page, "Reassign Tell sales, owned by Ben Okafor"),
    radio(page, /^Cleo Lind/),
  );
  await expect(button(page, /owned by Cleo Lind$/)).toBeVisible();

  await inTaps(1, checkbox(page, "Complete Tell sales"));
  await expect(checkbox(page, "Complete Tell sales")).toBeChecked();

  await inTaps(2, tab(page, "People 1/3"), button(page, "Everyone is here"));
  await expect(tab(page, "People 3/3")).toBeVisible();

  await inTaps(2, button(page, "End meeting"), button(page, "End & send"));
  await expect(text(page, "Minutes sent to 3 people")).toBeVisible();

  await button(page, "Back").tap();
  await inTaps(1, button(page, "Start huddle"));
  await expect(timer(page)).toBeVisible();
});
