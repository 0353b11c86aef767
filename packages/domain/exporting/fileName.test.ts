import { expect, test } from "vitest";

import { fileNameFor } from "./fileName";

test.each([
  ["Ana / Ben: 1:1", "Ana Ben 1 1.csv"],
  ["../../notes", "notes.csv"],
  ["週次会議", "週次会議.csv"],
  ["???", "Minutewell.csv"],
  ["😀".repeat(300), `${"😀".repeat(60)}.csv`],
])("names a file after %j", (title, name) => {
  expect(fileNameFor(title, "csv")).toBe(name);
});
