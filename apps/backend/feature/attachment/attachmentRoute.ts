import { Readable } from "node:stream";

import { createRoute } from "@hono/zod-openapi";
import { ANY_BYTES } from "@minutewell/domain/attachment/attachmentSchema";
import { safeFileName } from "@minutewell/domain/exporting/fileName";
import { limits } from "@minutewell/domain/limits";
import { ApiError } from "@minutewell/protocol/apiError";
import {
  downloadEndpoint,
  uploadEndpoint,
} from "@minutewell/protocol/attachment/attachmentEndpoints";

import type { Api } from "../../http/api";
import {
  bearerSecurity,
  describeEndpoint,
  refusalResponse,
} from "../../http/describeEndpoint";
import type { AttachmentUsecase } from "./attachmentUsecase";

const file = {
  description: "The file",
  content: { [ANY_BYTES]: { schema: { type: "string", format: "binary" } } },
} as const;

const uploadRoute = createRoute({
  ...describeEndpoint(uploadEndpoint),
  security: bearerSecurity,
  middleware: [],
  request: { query: uploadEndpoint.query, body: file },
});

const downloadRoute = createRoute({
  ...describeEndpoint(downloadEndpoint),
  security: bearerSecurity,
  middleware: [],
  request: { params: downloadEndpoint.params },
  responses: { 200: file, default: refusalResponse },
});

function dispositionOf(fileName: string): string {
  const encoded = encodeURIComponent(safeFileName(fileName)).replace(
    /['()]/g,
    (mark) => `%${mark.charCodeAt(0).toString(16)}`,
  );
  return `attachment; filename*=UTF-8''${encoded}`;
}

export function addAttachmentRoutes(
  { signedInRoutes }: Api,
  attachments: AttachmentUsecase,
): void {
  signedInRoutes.openapi(uploadRoute, async (c) => {
    if (Number(c.req.header("Content-Length")) > limits.attachmentBytes) {
      throw new ApiError("bodyTooLarge");
    }
    const { id } = c.req.valid("query");
    const body = c.req.raw.body ?? [];
    const remoteKey = await attachments.upload(c.var.caller, id, body);
    return c.json({ remoteKey });
  });

  signedInRoutes.openapi(downloadRoute, async (c) => {
    const { id } = c.req.valid("param");
    const { attachment, body } = await attachments.download(c.var.caller, id);
    const headers = {
      "Content-Type": ANY_BYTES,
      "Content-Length": String(attachment.sizeBytes),
      "Content-Disposition": dispositionOf(attachment.fileName),
    };
    if (c.req.method === "GET") {
      return c.body(Readable.toWeb(body) as ReadableStream, 200, headers);
    }
    // Nobody reads the answer to a HEAD, so the file would stay open.
    body.destroy();
    return new Response(null, { headers });
  });
}
