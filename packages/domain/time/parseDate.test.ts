import { expect, test } from "vitest";

import { parseDate } from "./parseDate";

// A Monday.
const today = "2027-02-08";

test.each([
  [
    "en-GB",
    "2027-02-09",
    ["Tomorrow", "tue", "next Tuesday", "9/2", "9th of Feb", "Tue 9 Feb"],
  ],
  [
    "en-US",
    "2027-03-04",
    ["3/4", "03/04/27", "Thu, Mar 4", "March 4th, 2027", "2027-03-04"],
  ],
  ["de-DE", "2027-03-04", ["4.3.", "04.03.2027", "Do., 4. März", "4 march"]],
  ["fr-FR", "2027-02-12", ["vendredi", "ven. 12 févr."]],
  ["ja-JP", "2027-03-04", ["3月4日(木)", "2027/3/4"]],
  ["en-GB", "2027-02-15", ["monday"]],
  ["en-GB", "2026-12-20", ["20 Dec"]],
  ["en-GB", "2028-02-29", ["29 Feb"]],
  [
    "en-GB",
    null,
    ["", "8", "30 Feb", "13/13", "4 ju", "t", "1/1/1900", "1/1/202", "soon"],
  ],
])("in %s, %s", (locale, date, texts) => {
  for (const text of texts)
    expect(parseDate(text, { today, locale }), text).toBe(date);
});
