import { cleanLine, cleanText } from "@minutewell/domain/text/cleanText";
import fc from "fast-check";
import MarkdownIt from "markdown-it";
import { expect, test } from "vitest";

import { documentMarkdown } from "./documentText";

const parser = new MarkdownIt({ html: true });
const pieces = [
  ..."\\`*_[]()<>&~|$#^=+-:!.1a \t",
  ...[
    "\n",
    "\n\n",
    "    ",
    "1. ",
    "2) ",
    "---",
    "```",
    "&amp;",
    "<b>",
    "[a](b)",
    "https://example.com/a_b",
  ],
];
const anyText = fc
  .string({ unit: fc.constantFrom(...pieces), maxLength: 12 })
  .map(cleanText)
  .filter(Boolean);

test("whatever people write, a Markdown reader shows just that", () => {
  fc.assert(
    fc.property(
      anyText,
      fc.constantFrom("bullets", "numbered"),
      (text, form) => {
        const title = cleanLine(text);
        const sections = [{ heading: title, form, lines: [{ text }] }];
        const tokens = parser
          .parse(
            documentMarkdown({
              label: "Minutes",
              title,
              when: "Today",
              sections,
            }),
            {},
          )
          .flatMap((token) => token.children ?? token);

        const shown = tokens.map(({ type, content }) =>
          type === "text" ? content : " ",
        );
        expect(cleanLine(shown.join(""))).toBe(
          `${title} Minutes · Today ${title} ${title}`,
        );
        expect(
          tokens.flatMap(({ tag, nesting }) =>
            nesting === 1 && tag !== "p" ? tag : [],
          ),
        ).toEqual(["h1", "h2", form === "bullets" ? "ul" : "ol", "li"]);
      },
    ),
    { numRuns: 1_000 },
  );
});
