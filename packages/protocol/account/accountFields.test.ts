import { expect, test } from "vitest";

import { codeSchema, passwordSchema } from "./accountFields";
import { serverUrlSchema } from "./serverUrl";

function read(schema, text) {
  const { data, error } = schema.safeParse(text);
  return data ?? error.issues[0].message;
}

test.each([
  [" 012 345\n", "012345"],
  ["Code: 012-345.", "012345"],
  ["０１２３４５", "012345"],
  ["12345", "codeIncomplete"],
  ["0123456", "codeIncomplete"],
])("the code %j reads as %s", (text, expected) => {
  expect(read(codeSchema, text)).toBe(expected);
});

test("a password is the same however its accents were typed, and keeps its spaces", () => {
  expect(read(passwordSchema, " cafe\u0301 ")).toBe(" caf\u00e9 ");
});

test.each([
  ["Minutes.Example.com ", "https://minutes.example.com"],
  [
    "https://minutes.example.com:8443/invitation?x=1",
    "https://minutes.example.com:8443",
  ],
  ["http://192.168.1.20:3000", "http://192.168.1.20:3000"],
  ["http://minutes.example.com", "serverUrlInsecure"],
  ["http://10.0.0.1.example.com", "serverUrlInsecure"],
  ["ana@example.com", "serverUrlInvalid"],
  ["ftp://example.com", "serverUrlInvalid"],
  ["our server", "serverUrlInvalid"],
  ["", "serverUrlInvalid"],
])("the server address %j reads as %s", (text, expected) => {
  expect(read(serverUrlSchema, text)).toBe(expected);
});
