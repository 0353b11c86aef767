import type { OpenAPIHono } from "@hono/zod-openapi";

import type { Config } from "./config";
import {
  type AccountFeatures,
  addAccountFeatures,
} from "./feature/accountFeatures";
import { addHealthRoute } from "./feature/health/healthRoute";
import {
  createSessionUsecase,
  type SessionUsecase,
} from "./feature/session/sessionUsecase";
import { createApi } from "./http/api";
import { createHttpApp } from "./http/httpApp";
import type { BackendPorts } from "./port/backendPorts";
import type { JobHandler } from "./port/jobs";

export type Backend = AccountFeatures & {
  app: OpenAPIHono;
  jobs: JobHandler[];
  sessions: SessionUsecase;
  /** Ends what would keep a connection open for ever. */
  close(): Promise<void>;
};

/** Joins every feature to the ports. It starts nothing. */
export function createBackend(ports: BackendPorts, config: Config): Backend {
  const sessions = createSessionUsecase(ports);

  const api = createApi();
  addHealthRoute(api, ports.database);
  const accounts = addAccountFeatures(api, ports, config, sessions);

  return {
    ...accounts,
    app: createHttpApp({ api, config, logger: ports.logger, sessions }),
    jobs: [...accounts.jobs],
    sessions,
    async close() {},
  };
}
