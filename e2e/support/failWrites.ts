import type { Page } from "@playwright/test";

/** Makes the browser's database act as on a full disk, until the result is called. */
export async function failWrites(page: Page) {
  const mend = await page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException("The disk is full", "QuotaExceededError");
    };
    return () => {
      IDBObjectStore.prototype.put = put;
    };
  });
  return () => mend.evaluate((run) => run());
}
