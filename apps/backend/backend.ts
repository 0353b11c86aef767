import type { OpenAPIHono } from "@hono/zod-openapi";

import type { Config } from "./config";
import { adoptNames } from "./feature/account/adoptNames";
import {
  type AccountFeatures,
  addAccountFeatures,
} from "./feature/accountFeatures";
import { addAttachmentRoutes } from "./feature/attachment/attachmentRoute";
import { createAttachmentUsecase } from "./feature/attachment/attachmentUsecase";
import {
  deleteMediaOfDeleted,
  handleMediaRemoval,
} from "./feature/attachment/removeMedia";
import { createRoster, type Roster } from "./feature/company/roster";
import { addConnectionFeatures } from "./feature/connectionFeatures";
import { addDepartureRoutes } from "./feature/departure/departureRoute";
import { createDepartureUsecase } from "./feature/departure/departureUsecase";
import { addHealthRoute } from "./feature/health/healthRoute";
import { handleDeliverMinutes } from "./feature/minutes/deliverMinutes";
import { addMinutesRoute } from "./feature/minutes/minutesRoute";
import { createMinutesUsecase } from "./feature/minutes/minutesUsecase";
import {
  type CompanyRecords,
  createCompanyRecords,
} from "./feature/record/companyRecords";
import { addReminderFeatures } from "./feature/reminderFeatures";
import {
  createSessionUsecase,
  type SessionUsecase,
} from "./feature/session/sessionUsecase";
import { createLiveStreams } from "./feature/stream/liveStreams";
import { createFeedRelay } from "./feature/sync/feedRelay";
import { createPullUsecase } from "./feature/sync/pullUsecase";
import { createPushUsecase } from "./feature/sync/pushUsecase";
import { addSyncRoutes } from "./feature/sync/syncRoute";
import { createEmptyApi } from "./http/api";
import { createHttpApp } from "./http/httpApp";
import type { BackendPorts } from "./port/backendPorts";
import type { JobHandler } from "./port/jobs";

export type Backend = AccountFeatures & {
  app: OpenAPIHono;
  jobs: JobHandler[];
  records: CompanyRecords;
  roster: Roster;
  sessions: SessionUsecase;
  /** Ends what would keep a connection open for ever. */
  close(): Promise<void>;
};

/** Joins every feature to the ports. It starts nothing. */
export function createBackend(ports: BackendPorts, config: Config): Backend {
  const sessions = createSessionUsecase(ports);
  const records = createCompanyRecords(ports);
  const roster = createRoster(ports, records);
  const streams = createLiveStreams(ports, sessions);
  const relay = createFeedRelay(ports, streams);

  const api = createEmptyApi();
  addHealthRoute(api, ports.database);
  const accounts = addAccountFeatures(api, ports, config, sessions, roster);
  records.onEdits("person", adoptNames);
  addDepartureRoutes(api, createDepartureUsecase(ports, records, roster));
  addSyncRoutes(api, {
    push: createPushUsecase(ports, records, relay),
    pull: createPullUsecase(ports),
    streams,
  });
  addMinutesRoute(api, createMinutesUsecase(ports, records));
  addAttachmentRoutes(api, createAttachmentUsecase(ports, records));
  records.onEdits("attachment", deleteMediaOfDeleted);
  const reminders = addReminderFeatures(api, ports, {
    records,
    streams,
    appUrl: config.APP_URL,
  });
  const connections = addConnectionFeatures(api, ports, config, records);

  return {
    ...accounts,
    app: createHttpApp({ api, config, logger: ports.logger, sessions }),
    jobs: [
      ...accounts.jobs,
      ...reminders.jobs,
      ...handleMediaRemoval(ports),
      ...connections.jobs,
      handleDeliverMinutes(ports, records, config.APP_URL),
    ],
    records,
    roster,
    sessions,
    async close() {
      await streams.close();
      await relay.close();
      await reminders.close();
    },
  };
}
