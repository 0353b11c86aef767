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

  // Papa Parse quotes and defuses strings only, so a number is handed over as an object.
  function prepare(cell: CsvCell): unknown {
    if (cell === null || typeof cell === "string") return cell;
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
      escapeFormulae: FORMULA_START,
    },
  );
  return `${BYTE_ORDER_MARK}${table}\r\n`;
}
