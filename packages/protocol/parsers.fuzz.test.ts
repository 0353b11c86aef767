import {
  awkwardPieces,
  awkwardText,
} from "@minutewell/dev/testing/awkwardText";
import { parseAgenda } from "@minutewell/domain/agenda/parseAgenda";
import { fileNameFor } from "@minutewell/domain/exporting/fileName";
import { readDecimal } from "@minutewell/domain/number/readDecimal";
import { parseAddressList } from "@minutewell/domain/people/parseAddressList";
import { emailSchema } from "@minutewell/domain/record/fieldSchemas";
import { parseDate } from "@minutewell/domain/time/parseDate";
import { parseDuration } from "@minutewell/domain/time/parseDuration";
import { parseTimeOfDay } from "@minutewell/domain/time/parseTimeOfDay";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { serverUrlSchema } from "./account/serverUrl";
import { parseSealedNote } from "./sync/sealedNote";

const locales = ["en-US", "de-DE", "ar-EG"];

describe.each(
  Object.entries({
    agenda: parseAgenda,
    "address list": parseAddressList,
    address: emailSchema.safeParse,
    date: (text) =>
      locales.map((locale) => parseDate(text, { today: "2027-02-08", locale })),
    duration: parseDuration,
    "file name": (text) => fileNameFor(text, "csv"),
    number: (text) => locales.map((locale) => readDecimal(text, locale, "EUR")),
    "sealed note": parseSealedNote,
    "server address": serverUrlSchema.safeParse,
    time: (text) => parseTimeOfDay(text, true),
  }),
)("the %s parser", (_, parse) => {
  test("answers whatever it is given", () => {
    fc.assert(
      fc.property(awkwardText, (text) => parse(text) !== undefined),
      { numRuns: 1_000 },
    );
  });

  // One that backtracks over these would run into the test's time limit.
  test("gets through long runs", () => {
    for (const piece of awkwardPieces) {
      const run = piece.repeat(100_000 / piece.length);
      expect(parse(`1${run}!`)).toBeDefined();
    }
  });
});
