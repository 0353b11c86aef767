import fc from "fast-check";

/** What parsers look for, and what databases, headers and dates choke on. */
export const awkwardPieces = [
  ...[" ", "\t", "\r\n", "\n", "\u00a0", "\0", "\ud800", "\u202e", "\u0301"],
  ...["0", "1", "31", "9999", "1e9", "٣", "１", "½", "ﷺ", "😀", "é", "a", "会"],
  ...".,:;-–/\\@<>()[]\"'%$€•*#+=_|",
  ...["min", "h", "pm", "feb", "1.", "10:00", "2027-02-30", "ana@example.com"],
  ...["__proto__", "constructor", "Europe/Oslo", "mw1.1.", "mailto:", "://"],
];

export const awkwardText = fc.oneof(
  fc.constantFrom(...awkwardPieces),
  fc.string({ unit: fc.constantFrom(...awkwardPieces) }),
  fc.string({ unit: "binary" }),
);
