import { readFile } from "node:fs/promises";

import { letterhead, paint } from "@minutewell/i18n/document/letterhead";
import { expect, test } from "vitest";

import { dark, light } from "./tokens.json";

const publicFile = (name) =>
  readFile(new URL(`../../public/${name}`, import.meta.url), "utf8");
const paints = ["line", "button", "amber", "red", "green"] as const;

test.each([
  ["the web manifest", () => publicFile("manifest.json")],
  ["the icon", () => publicFile("icon.svg")],
  [
    "mails and PDFs",
    () =>
      letterhead(
        "",
        paints.map((name) => paint(name)),
      ),
  ],
])("the colours of %s are the theme's", async (_, read) => {
  const colours = (await read()).match(/#[0-9A-F]{6}\b/gi);
  expect([light, dark].flatMap(Object.values)).toEqual(
    expect.arrayContaining(colours),
  );
});
