import { expect, test } from "vitest";

import { writeCsv } from "./csv";

test("opens in Excel as UTF-8, with quotes and line breaks inside their cell", () => {
  expect(writeCsv([["Zoë", 'a "b",\nc', null, 3], ["売上"]], "en-US")).toBe(
    '\ufeff"Zoë","a ""b"",\nc",,3\r\n"売上"\r\n',
  );
});

test("uses semicolons where the comma is the decimal mark", () => {
  expect(writeCsv([["a", { decimal: "-1250.5" }, 0.5]], "de-DE")).toBe(
    '\ufeff"a";-1250,5;0,5\r\n',
  );
});

test.each(["=1+1", "+1", "-1", "@SUM(A1)", "\t=1", " =1", "=1\n+2", "＝1"])(
  "the text %j does not become a formula",
  (text) => {
    expect(writeCsv([[text]], "en-US")).toBe(`\ufeff"'${text}"\r\n`);
  },
);

test("a negative number stays a number, with all its digits", () => {
  const decimal = "-123456789012345678.0123456789";
  expect(writeCsv([[{ decimal }, -2]], "en-US")).toBe(
    `\ufeff${decimal},-2\r\n`,
  );
});
