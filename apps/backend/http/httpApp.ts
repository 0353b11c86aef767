import { OpenAPIHono } from "@hono/zod-openapi";
import { cors } from "hono/cors";
import type { Logger } from "pino";

import type { Config } from "../config";
import type { SessionUsecase } from "../feature/session/sessionUsecase";
import { identifyClient } from "../middleware/identifyClient";
import { logRequests } from "../middleware/logRequests";
import { protectResponses } from "../middleware/protectResponses";
import { requireCaller } from "../middleware/requireCaller";
import { serveWebApp } from "../middleware/serveWebApp";
import type { Api } from "./api";
import { describeInvalidRequest, handleError } from "./handleError";

type Dependencies = {
  api: Api;
  config: Config;
  logger: Logger;
  sessions: SessionUsecase;
};

export function createHttpApp({
  api,
  config,
  logger,
  sessions,
}: Dependencies): OpenAPIHono {
  const app = new OpenAPIHono({
    defaultHook: (result, c) =>
      result.success
        ? undefined
        : c.json(describeInvalidRequest(result.error), 400),
  });
  app.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  app.onError(handleError(logger));
  app.notFound((c) => c.json({ code: "notFound" }, 404));

  app.use(logRequests(logger), identifyClient(config.TRUSTED_PROXIES));
  app.use(protectResponses(), serveWebApp(config.WEB_ROOT));
  if (config.APP_URL !== config.PUBLIC_URL) {
    app.use(cors({ origin: config.APP_URL, maxAge: 7_200 }));
  }
  app.route("/", api.publicRoutes);
  // Whatever is not answered above needs a token.
  app.use(requireCaller(sessions));
  app.route("/", api.signedInRoutes);
  return app;
}
