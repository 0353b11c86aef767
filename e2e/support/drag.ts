import type { Page } from "@playwright/test";

type Point = { x: number; y: number };

const STEPS = 24;

export const pointers = {
  async mouse({ mouse }: Page, at: Point) {
    await mouse.move(at.x, at.y);
    return {
      press: () => mouse.down(),
      move: ({ x, y }: Point) => mouse.move(x, y),
      letGo: () => mouse.up(),
    };
  },

  async finger(page: Page, at: Point) {
    const session = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      session.send("Input.dispatchTouchEvent", { type, touchPoints });
    return {
      press: () => touch("touchStart", at),
      move: (to: Point) => touch("touchMove", to),
      letGo: () => touch("touchEnd"),
    };
  },
};

/** Sets off at once and slows as it arrives, like a quick hand. Gives the function that lets go. */
export async function drag(page: Page, pointer, from: Point, to: Point) {
  const { press, move, letGo } = await pointers[pointer](page, from);
  const [first, ...rest] = Array.from({ length: STEPS }, (_, index) => {
    const share = 1 - (1 - (index + 1) / STEPS) ** 2;
    return {
      x: from.x + (to.x - from.x) * share,
      y: from.y + (to.y - from.y) * share,
    };
  });
  // Sent together, since waiting for an answer would be a pause.
  await Promise.all([press(), move(first)]);
  for (const point of rest) await move(point);
  return letGo;
}
