import fc from "fast-check";
import { expect, it } from "vitest";

import { cleanLine } from "../text/cleanText";
import { matchInContext } from "./matchInContext";
import { holdsTerms, searchable, termsOf } from "./searchQuery";

const finds = (text, typed) => holdsTerms(searchable(text), termsOf(typed));
const shown = (text, typed) =>
  matchInContext(text, termsOf(typed))
    .map((part) => (part.matches ? `[${part.text}]` : part.text))
    .join("");

it.each([
  ["RESUME", "Her [résumé]"],
  ["re\u0301sume\u0301", "Her [resume]"],
  ["strasse", "Haupt[straße] 5"],
  ["straße", "HAUPT[STRASSE]"],
  ["soren", "Ask [Søren]"],
  ["lodz", "[Łódź] office"],
  ["istanbul", "[İSTANBUL] ofisi"],
  ["ISPARTA", "[ısparta]"],
  ["da nang", "[Đà] [Nẵng]"],
  ["οδοσ", "Η [ΟΔΌΣ]"],
  ["отчет", "Годовой [ОТЧЁТ]"],
  ["予算", "来年の[予算]を承認"],
  ["预", "批准[预]算"],
  ["kpi2", "[ＫＰＩ２]の目標"],
  ["ガイド", "新しい[ｶﾞｲﾄﾞ]"],
  ["めも", "会議[メモ]"],
  ["회의", "주간 [회의]록"],
  ["ميزانيه", "ال[مِيزَانِيَّة] الجديدة"],
  ["احمد 25", "[أحـمد] [٢٥]"],
  ["שלום", "[שָׁלוֹם]"],
  ["बजट", "नया [बजट]"],
  ["ben's office", "[Ben’s] [oﬃce]"],
  ["  plan\u00a0hiring\n", "[Hiring] [plan]"],
  ["“two engineers”", "Two or [two engineers]"],
  ["c++ (a.*)", "[C++] [(a.*)]"],
  ["❤", "We [❤️] it"],
])("%s finds %s", (typed, marked) => {
  const text = marked.replace(/[[\]]/g, "");
  expect(finds(text, typed)).toBe(true);
  expect(shown(text, typed)).toBe(marked);
});

it.each([
  ["バス", "バズ"],
  ["하", "한"],
  ["कम", "काम"],
  ["a.c", "abc"],
  ['"plan hiring"', "Hiring plan"],
])("%s does not find %s", (typed, text) => {
  expect(finds(text, typed)).toBe(false);
});

it("asks for nothing when only spaces, marks or quotes are typed", () => {
  expect(termsOf(' "" \u0301 " ')).toEqual([]);
});

it("cuts a long text around the match, between words where there are any", () => {
  const filler = "lorem ipsum ".repeat(500);
  expect(shown(`${filler}budget\n${filler}`, "budget")).toMatch(
    /^…( lorem| ipsum){4,7} \[budget\]( lorem| ipsum){10,15}…$/,
  );
  const family = "👨‍👩‍👧";
  expect(shown(`${family.repeat(99)}予算${family.repeat(200)}`, "予算")).toBe(
    `…${family.repeat(40)}[予算]${family.repeat(78)}…`,
  );
});

it("shows a short text whole and unchanged", () => {
  const anyText = fc.string({ unit: "binary", maxLength: 40 });
  fc.assert(
    fc.property(anyText, anyText, (text, typed) => {
      const parts = matchInContext(text + typed, termsOf(typed));
      expect(parts.map((part) => part.text).join("")).toBe(
        cleanLine(text + typed),
      );
    }),
  );
});
