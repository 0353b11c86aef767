import { html } from "hono/html";

import type { Status } from "../minutes/wordedMinutes";
import { type Html, paint, titleHtml } from "./letterhead";
import type {
  DocumentLine,
  DocumentSection,
  WordedDocument,
} from "./wordedDocument";

// A longer line may run over the end of a page, rather than leave a gap before it.
const LONGEST_UNBROKEN = 400;

function badge({ label, tone }: Status): Html {
  return html`<span ${paint(tone, "display:inline-block;padding:.2em .8em;border-radius:1em;font-size:.8125em;font-weight:600")}>${label}</span>`;
}

function sentence({ text, detail }: DocumentLine): Html {
  // Outlook ignores white-space, so line breaks are spelled out.
  const rows = text
    .split("\n")
    .map((row, place) => html`${place > 0 && html`<br>`}${row}`);
  return html`<span style="white-space:pre-wrap">${rows}</span>${detail && html`<br><span dir="ltr" ${paint("muted", "font-size:.875em")}>${detail}</span>`}`;
}

function listItem(line: DocumentLine): Html {
  return html`<li dir="auto" ${line.text.length < LONGEST_UNBROKEN && html`class="whole"`} style="margin:.4em 0;margin-inline-start:1.6em">${sentence(line)}</li>`;
}

export function bulletsHtml(lines: DocumentLine[]): Html {
  return html`<ul style="margin:0;padding:0">${lines.map(listItem)}</ul>`;
}

function figure({ text, detail, status }: DocumentLine): Html {
  return html`<tr><td style="width:100%;padding:.25em 0">${text}</td><td style="padding:0 .75em;text-align:right;white-space:nowrap;font-weight:600">${detail}</td><td style="white-space:nowrap">${status && badge(status)}</td></tr>`;
}

function linesHtml({ form, lines }: DocumentSection): Html {
  switch (form) {
    case "prose":
      return html`<p style="margin:0">${lines.map(sentence)}</p>`;
    case "bullets":
      return bulletsHtml(lines);
    case "numbered":
      return html`<ol style="margin:0;padding:0 .6em">${lines.map(listItem)}</ol>`;
    case "figures":
      return html`<table style="width:100%;border-collapse:collapse;font:inherit;color:inherit">${lines.map(figure)}</table>`;
  }
}

function sectionHtml(section: DocumentSection): Html {
  const { heading, detail, nested, lines } = section;
  const words = html`<span dir="auto">${heading}</span>${detail && html` <span ${paint("muted", "font-size:.875em;font-weight:400;white-space:nowrap")}>· ${detail}</span>`}`;
  return html`${
    nested
      ? html`<h3 style="margin:.9em 0 0;font-size:1em;font-weight:600">${words}</h3>`
      : html`<h2 ${paint("line", "margin:1.1em 0 .4em;padding-top:1em;border-top:1px solid;font-size:1.125em")}>${words}</h2>`
  }
${lines.length > 0 && linesHtml(section)}
`;
}

/** Goes inside `letterhead`. */
export function documentHtml(document: WordedDocument): Html {
  const { title, when, outcome, sections } = document;
  return html`${titleHtml(title)}
<p ${paint("muted", "margin:0 0 .6em;font-size:.875em")}>${when}</p>
${outcome && badge(outcome)}
${sections.map(sectionHtml)}`;
}
