import Papa from "papaparse";

import { marksOf } from "../number/notation";

/** A string is text, whatever it looks like. An exact number is `{ decimal: "-4.5" }`. */
export type CsvCell = string | number | { decimal: string } | null;

// Without it Excel reads UTF-8 as a legacy encoding.
const BYTE_ORDER_MARK = "\ufeff";
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** A table that a spreadsheet set to this locale opens in columns, with numbers as numbers. */
export function writeCsv(rows: readonly CsvCell[][], locale: string): string {
  const decimalComma = marksOf(locale).decimal === ",";

  function prepare(cell: CsvCell): unknown {
    if (cell === null) return null;
    // Papa Parse's own escaping would turn negative decimals into text too.
    if (typeof cell === "string") return cell.replace(FORMULA_START, "'$&");
    // Handed over as an object, so that it is not quoted.
    const figure = typeof cell === "number" ? String(cell) : cell.decimal;
    return {
      toString: () => (decimalComma ? figure.replace(".", ",") : figure),
    };
  }

  const table = Papa.unparse(
    rows.map((row) => row.map(prepare)),
    {
      delimiter: decimalComma ? ";" : ",",
      quotes: (cell) => typeof cell === "string",
    },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
