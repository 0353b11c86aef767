import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import { expect, test } from "vitest";

import { readConfig } from "./config";

test("every missing setting is named at once", () => {
  const names = [
    "DATABASE_URL",
    "MASTER_KEY",
    "PUBLIC_URL",
    "SMTP_URL",
    "MAIL_FROM",
  ];
  expect(() => readConfig({ MASTER_KEY: "" })).toThrow(
    names.map((name) => `${name} is not set`).join("\n  "),
  );
});

test.each([
  [{ MASTER_KEY: "short" }, "MASTER_KEY: must be 32 bytes"],
  [
    { PUBLIC_URL: "https://example.com/app" },
    "PUBLIC_URL: must not have a path",
  ],
  [{ PUBLIC_URL: "example.com" }, "PUBLIC_URL: Invalid URL"],
  [{ GOOGLE_CLIENT_SECRET: "" }, "GOOGLE_CLIENT_SECRET is not set"],
])("%o is refused", (settings, message) => {
  expect(() => readConfig({ ...devEnvironment, ...settings })).toThrow(message);
});
