import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { expect, test } from "vitest";

import { writeApiReference } from "./testing/writeApiReference";

test("docs/api.md is current (npm run docs:api rewrites it)", async () => {
  const reference = writeApiReference(openMemoryBackend().app);
  await expect(reference).toMatchFileSnapshot("../../../docs/api.md");
});
