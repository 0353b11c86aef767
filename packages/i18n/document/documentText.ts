import { joinFacts } from "../joinFacts";
import type { DocumentSection, WordedDocument } from "./wordedDocument";

type Notation = {
  heading(text: string, level: number): string;
  /** Takes one line. */
  literal(text: string): string;
  lineBreak: string;
};

const plain: Notation = {
  heading: (text, level) =>
    level > 2
      ? text
      : `${text}\n${(level === 1 ? "=" : "-").repeat(Math.min(text.length, 30))}`,
  literal: (text) => text,
  lineBreak: "\n",
};

// What CommonMark, GitHub or a notes app would read as markup, anywhere or at a line's start.
const INLINE_MARKUP = /[\\`*_[\]<>&~|$#^]|=(?==)|%(?=%)|:(?=\/\/)/g;
const BLOCK_MARKUP = /^[-+=:]/;

const markdown: Notation = {
  heading: (text, level) => `${"#".repeat(level)} ${text}`,
  literal: (text) =>
    text
      .replace(INLINE_MARKUP, "\\$&")
      .replace(BLOCK_MARKUP, "\\$&")
      .replace(/^(\d+)([.)])(?=\s|$)/, "$1\\$2")
      .replace(/(www)\./gi, "$1\\.")
      .replace(/^\s+/, (indent) => "\u00a0".repeat(indent.length)),
  lineBreak: "  \n",
};

function writeLines(
  { form, lines }: DocumentSection,
  { literal, lineBreak }: Notation,
): string {
  return lines
    .map(({ text, detail, status }, place) => {
      const bullet = form === "numbered" ? `${place + 1}. ` : "- ";
      const marker = form === "prose" ? "" : bullet;
      const rows = joinFacts(text, detail, status?.label).split("\n");
      const indent = " ".repeat(marker.length);
      return marker + rows.map(literal).join(lineBreak + indent);
    })
    .join("\n");
}

function write(document: WordedDocument, notation: Notation): string {
  const { label, title, when, outcome, sections } = document;
  const { heading, literal } = notation;
  const blocks = [
    heading(literal(title), 1),
    literal(joinFacts(label, when)),
    outcome && literal(outcome.label),
    ...sections.flatMap((section) => [
      heading(
        literal(joinFacts(section.heading, section.detail)),
        section.nested ? 3 : 2,
      ),
      writeLines(section, notation),
    ]),
  ];
  return blocks.filter(Boolean).join("\n\n");
}

export function documentText(document: WordedDocument): string {
  return write(document, plain);
}

export function documentMarkdown(document: WordedDocument): string {
  return `${write(document, markdown)}\n`;
}
