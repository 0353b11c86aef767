import fc from "fast-check";
import { expect, test } from "vitest";

import { parseAgenda } from "./parseAgenda";

const read = (text) =>
  parseAgenda(text).topics.map(({ title, plannedMinutes }) => [
    title,
    plannedMinutes,
  ]);

test.each([
  ["1. Budget - 10 min", "Budget", 10],
  ["• Hiring (15m)", "Hiring", 15],
  ["2)\tOffice move\u00a0– 20\u00a0minutes", "Office move", 20],
  ["- [ ] **Roadmap**: 1h30", "Roadmap", 90],
  ["iv. Risks [1,5 h]", "Risks", 90],
  ["Budget 10 mins", "Budget", 10],
  ["10 min: Budget", "Budget", 10],
  ["(10') Budget", "Budget", 10],
  ["Budget\t10", "Budget", 10],
  ["| Budget | 10 min |", "Budget", 10],
  ["Budget (5-10 min)", "Budget", 10],
  ["Budget (Ana, 10 min)", "Budget (Ana)", 10],
  ["Budget (10 min, Ana)", "Budget (Ana)", 10],
  ["Budget - 10 min - Ana", "Budget - Ana", 10],
  ["Hiring (15m) - Ben", "Hiring - Ben", 15],
  ["12:45 pm–1:00 pm Lunch", "Lunch", 15],
  ["・予算（10分）", "予算", 10],
])("reads %j", (line, title, minutes) => {
  expect(read(line)).toEqual([[title, minutes]]);
});

test.each([
  "Raise 5m",
  "Revenue - 5M",
  "24h support",
  "SLA 24 hours",
  "1:1 with Ben",
  "2027 plan",
  "Topic 10",
  "3.5 release",
  "J. Smith contract",
  "5 minute rule",
  "#42 crash",
  "C++",
  "Agenda",
])("leaves the title %j alone", (title) => {
  expect(read(title)).toEqual([[title, 5]]);
});

test("skips the heading, rules and blank lines, and takes lengths from a timetable", () => {
  expect(
    read("Agenda:\r\n---\r\n\r\n9:50 Welcome\r\n10:00 - Budget\r\n10:25 Close"),
  ).toEqual([
    ["Welcome", 10],
    ["Budget", 25],
    ["Close", 5],
  ]);
});

test.each([
  [" \n ", { code: "titleRequired" }],
  ["Budget\n\nHiring (0 min)", { code: "topicMinutesRange", line: 3 }],
  ["Offsite - 241 min", { code: "topicMinutesRange", line: 1 }],
  ["x".repeat(301), { code: "titleTooLong" }],
  ["1. ".repeat(100_000), { code: "titleTooLong" }],
  ["Topic\n".repeat(201), { code: "tooManyTopics" }],
])("refuses the whole text and says why (%#)", (text, problem) => {
  expect(parseAgenda(text)).toMatchObject({ topics: [], problem });
});

test("any text gives topics or a problem, never both", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      const { topics, problem } = parseAgenda(text);
      expect(topics.length === 0).toBe(problem !== undefined);
    }),
  );
});
