import type { Config } from "../config";
import type { Api } from "../http/api";
import type { BackendPorts } from "../port/backendPorts";
import { handleJob, type JobHandler } from "../port/jobs";
import {
  handlePolling,
  noticeTaskEdits,
  syncJob,
} from "./connection/connectionJobs";
import { addConnectionRoutes } from "./connection/connectionRoute";
import { createConnectionUsecase } from "./connection/connectionUsecase";
import { createConnectUsecase } from "./connection/connectUsecase";
import { handleReconnectMail } from "./connection/reconnectMail";
import { createSyncConnection } from "./connection/syncConnection";
import type { CompanyRecords } from "./record/companyRecords";

/** Wires users' calendars and task lists at Google and Microsoft. */
export function addConnectionFeatures(
  api: Api,
  ports: BackendPorts,
  config: Config,
  records: CompanyRecords,
): { jobs: JobHandler[] } {
  const settingsUrl = `${config.APP_URL}/settings`;
  const sync = createSyncConnection(ports, records, config.APP_URL);
  const connections = {
    ...createConnectUsecase(ports, config, records),
    ...createConnectionUsecase(ports, records, sync),
  };
  addConnectionRoutes(api, connections, settingsUrl);
  records.onEdits("actionItem", noticeTaskEdits);
  return {
    jobs: [
      handleJob(syncJob, async ({ id }) => void (await sync(id))),
      handlePolling(ports),
      handleReconnectMail(ports, settingsUrl),
    ],
  };
}
