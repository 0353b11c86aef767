import type { Page } from "@playwright/test";

/** What a browser keeps, preferences aside. All users' files share one database, so its rows count instead of its name. */
export const storedOn = (page: Page) =>
  page.evaluate(async () => {
    const FILES = "minutewell-files";
    const resultOf = (request) =>
      new Promise((resolve) =>
        request.addEventListener("success", () => resolve(request.result)),
      );
    const names = (await indexedDB.databases()).map(({ name }) => name);
    const files =
      names.includes(FILES) && (await resultOf(indexedDB.open(FILES)));
    const parts = files
      ? await resultOf(files.transaction("parts").objectStore("parts").getAll())
      : [];
    return [
      ...names.filter((name) => name !== FILES),
      ...parts.map(({ path }) => path),
      ...Object.keys(localStorage).filter(
        (key) => !key.startsWith("preference/"),
      ),
    ];
  });
