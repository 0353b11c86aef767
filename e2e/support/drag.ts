import type { Page } from "@playwright/test";

type Point = { x: number; y: number };

const STEPS = 16;

// A hand sets off fast and slows as it arrives.
function handPath(from: Point, to: Point) {
  return Array.from({ length: STEPS }, (_, index) => {
    const share = 1 - (1 - (index + 1) / STEPS) ** 2;
    return {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    };
  });
}

/** Each presses, moves off with no pause, and gives the function that lets go. */
export const dragWith = {
  async mouse(page: Page, from: Point, to: Point) {
    await page.mouse.move(from.x, from.y);
    await page.mouse.down();
    for (const { x, y } of handPath(from, to)) await page.mouse.move(x, y);
    return () => page.mouse.up();
  },

  async finger(page: Page, from: Point, to: Point) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    const [first, ...rest] = handPath(from, to);
    // Sent together, since waiting for an answer would be a pause.
    await Promise.all([touch("touchStart", from), touch("touchMove", first)]);
    for (const point of rest) await touch("touchMove", point);
    return () => touch("touchEnd");
  },
};
