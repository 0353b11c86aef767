import { z } from "zod";

import { defineEndpoint } from "./endpoint";

export const healthEndpoint = defineEndpoint({
  method: "get",
  path: "/health",
  summary: "Check that the server and its database answer",
  reply: z.object({ service: z.literal("minutewell") }),
});
