import type { Api } from "../http/api";
import type { BackendPorts } from "../port/backendPorts";
import type { JobHandler } from "../port/jobs";
import { addDeviceRoutes } from "./push/deviceRoute";
import { createDeviceUsecase } from "./push/deviceUsecase";
import { createMessageRelay } from "./push/messageRelay";
import type { CompanyRecords } from "./record/companyRecords";
import { handleAssignmentMail } from "./reminder/assignmentMail";
import { handleDailyReminders } from "./reminder/dailyReminders";
import { handleDigestMails } from "./reminder/digestMail";
import { handleMarkReminded } from "./reminder/markReminded";
import { noticeAssignments } from "./reminder/noticeAssignments";
import type { LiveStreams } from "./stream/liveStreams";

type Parts = { records: CompanyRecords; streams: LiveStreams; appUrl: string };

/** Wires all that tells owners of their action items. */
export function addReminderFeatures(
  api: Api,
  ports: BackendPorts,
  { records, streams, appUrl }: Parts,
): { jobs: JobHandler[]; close(): Promise<void> } {
  addDeviceRoutes(api, createDeviceUsecase(ports));
  records.onEdits("actionItem", noticeAssignments(ports));
  return {
    ...createMessageRelay(ports, streams),
    jobs: [
      handleDailyReminders(ports),
      handleMarkReminded(ports.database, records),
      handleAssignmentMail(ports, records, appUrl),
      ...handleDigestMails(ports, records, appUrl),
    ],
  };
}
