import { idSchema } from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { defineEndpoint } from "../endpoint";

const attachmentId = z.object({ id: idSchema });

/** The request's body is the file itself. */
export const uploadEndpoint = defineEndpoint({
  method: "post",
  path: "/attachments",
  summary: "Store the bytes of a photo or file that the caller has attached",
  query: attachmentId,
  reply: z.object({ remoteKey: z.string() }),
});

/** The reply's body is the file itself. */
export const downloadEndpoint = defineEndpoint({
  method: "get",
  path: "/attachments/{id}",
  summary: "Download a photo or file",
  params: attachmentId,
});
