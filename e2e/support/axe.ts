import type { Page } from "@playwright/test";
import axe from "axe-core";

const ruleSets = {
  all: undefined,
  colour: ["color-contrast", "link-in-text-block"],
};

/** What axe objects to, as "rule: element". Its source is large, so a page loads it once. */
export async function findViolations(
  page: Page,
  rules: keyof typeof ruleSets,
): Promise<string[]> {
  if (!(await page.evaluate(() => "axe" in window))) {
    await page.evaluate(`${axe.source};undefined`);
  }
  return page.evaluate(async (runOnly) => {
    const { violations } = await window.axe.run({
      ...(runOnly && { runOnly }),
      resultTypes: ["violations"],
      selectors: false,
      preload: false,
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "")}`,
      ),
    );
  }, ruleSets[rules]);
}
