import { carryOver } from "../carryOver/carryOver";
import { alignKpiValues } from "../kpi/alignKpiValues";
import { clearDeletedMeetings } from "../meeting/clearDeletedMeetings";
import { alignGenerated } from "../series/alignOccurrences";
import type { WorkingSet } from "./workingSet";

/**
 * Adds what follows from the edits so far. It is never sent: a device runs it
 * after each action, the server after each push, and the server's result stands.
 */
export async function settle(records: WorkingSet): Promise<void> {
  await alignGenerated(records);
  await clearDeletedMeetings(records);
  await carryOver(records);
  await alignKpiValues(records);
}
