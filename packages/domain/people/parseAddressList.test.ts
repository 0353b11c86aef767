import { expect, test } from "vitest";

import { parseAddressList } from "./parseAddressList";

const ana = { name: "Ana Ruiz", email: "ana@example.com" };
const ben = { name: "Ben Okafor", email: "ben@example.com" };
const nameless = [ana, ben].map(({ email }) => ({ name: null, email }));
const addressless = [ana, ben].map(({ name }) => ({ name, email: null }));

test("a list from Outlook gives each person once and flags the broken address", () => {
  expect(
    parseAddressList(
      'Ruiz, Ana <ana@example.com>; "Okafor, Ben" <ben@example.com>; ANA@example.com; cleo@',
    ),
  ).toEqual({ entries: [ana, ben], invalid: ["cleo@"] });
});

test.each([
  ["Ana Ruiz <ana@example.com>, Ben Okafor <ben@example.com>,", [ana, ben]],
  ["Ruiz, Ana <ana@example.com>, “Okafor, Ben” <ben@example.com>", [ana, ben]],
  ["Ana\tRuiz\tana@example.com\r\nBen\tOkafor\tben@example.com", [ana, ben]],
  [
    "'Ana Ruiz' (ana@example.com)\nBen Okafor [mailto:ben@example.com]",
    [ana, ben],
  ],
  ['Ana Ruiz,ana@example.com\n"Ben Okafor","ben@example.com"', [ana, ben]],
  ["Ana Ruiz, ana@example.com\nBen Okafor - ben@example.com", [ana, ben]],
  ["ana@example.com (Ana Ruiz), ben@example.com (Ben Okafor)", [ana, ben]],
  ["ana@example.com\tAna Ruiz\nBen Okafor\tben@example.com\tSales", [ana, ben]],
  ["ana@example.com ben@example.com.", nameless],
  ["ana@example.com and ben@example.com", nameless],
  ["To: ana@example.com\nCc: ben@example.com", nameless],
  ["Ana Ruiz, ben@example.com", [addressless[0], nameless[1]]],
  ["Ana Ruiz <ana@example.com> and Ben Okafor", [ana, addressless[1]]],
  [
    "Ana Ruiz, diana@example.com",
    [addressless[0], { name: null, email: "diana@example.com" }],
  ],
  ["Ana Ruiz, aruiz@example.com", [{ ...ana, email: "aruiz@example.com" }]],
  ["ana@example.com, Ben Okafor", [nameless[0], addressless[1]]],
  ["\u200bAna@Example.com\u00a0，ben＠example.com", nameless],
  ["'ana@example.com' <ana@example.com>;<ben@example.com>", nameless],
  ["Ana Ruiz, Ben Okafor", addressless],
  ["Ruiz, Ana; Okafor, Ben", addressless],
  ["Ana Ruiz, Ben Okafor <ben@example.com>", [addressless[0], ben]],
  ["o'neil@example.com", [{ name: null, email: "o'neil@example.com" }]],
  [" ;, \n", []],
])("reads %j", (text, entries) => {
  expect(parseAddressList(text)).toEqual({ entries, invalid: [] });
});
