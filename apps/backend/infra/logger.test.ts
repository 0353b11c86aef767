import { DrizzleQueryError } from "drizzle-orm";
import { expect, test } from "vitest";

import { createPinoLogger } from "./logger";

test("a failed query is logged without its values", () => {
  const lines = [];
  const logger = createPinoLogger("error", {
    write: (line) => lines.push(line),
  });
  const cause = Object.assign(new Error("duplicate key"), {
    code: "23505",
    detail: "hunter2",
  });
  const err = new DrizzleQueryError(
    "insert into users values ($1)",
    ["hunter2"],
    cause,
  );
  logger.error({ err }, "internal");

  expect(lines.join()).toMatch(/insert into users.*23505.*duplicate key/);
  expect(lines.join()).not.toContain("hunter2");
});
