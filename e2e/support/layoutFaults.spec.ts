import { expect, test } from "@playwright/test";

import { findLayoutFaults } from "./layoutFaults";

test("the layout check finds each kind of fault", async ({ page }) => {
  await page.setContent(`
    <div style="width: 50px; overflow: hidden"><p dir style="width: 90px">Cut</p></div>
    <div dir>Under</div><div dir style="margin-top: -12px">Over</div>
    <div role="button" style="height: 40px">Tiny</div>
    <p dir style="width: 20px; overflow: hidden">Shortened</p>
    <p dir style="width: 20px; overflow-wrap: anywhere">Minutes</p>
    <div style="height: 50px; overflow: auto"><p dir style="height: 300px">List</p></div>
  `);

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'clipped: "Cut"',
    'overlap: "Under" and "Over"',
    'small target: "Tiny"',
    'squeezed: "Shortened"',
    'broken at Minutes: "Minutes"',
    'no room: "List"',
  ]);
});
