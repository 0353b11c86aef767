import { carryOver } from "../carryOver/carryOver";
import { alignKpiValues } from "../kpi/alignKpiValues";
import { clearDeletedMeetings } from "../meeting/clearDeletedMeetings";
import type { EntityName } from "../record/entityDefinition";
import { alignGenerated } from "../series/alignOccurrences";
import type { WorkingSet } from "./workingSet";

const consequences: {
  of: EntityName[];
  add(records: WorkingSet): Promise<void>;
}[] = [
  { of: ["meeting", "participant", "agendaTopic"], add: alignGenerated },
  { of: ["meeting"], add: clearDeletedMeetings },
  { of: ["meeting", "actionItem"], add: carryOver },
  { of: ["meeting", "kpi", "kpiValue"], add: alignKpiValues },
];

/**
 * Adds what follows from the edits so far. It is never sent: a device runs it
 * after each action, the server after each change, and the server's result stands.
 */
export async function settle(records: WorkingSet): Promise<void> {
  for (const { of, add } of consequences) {
    if (of.some((entity) => records.isEdited(entity))) await add(records);
  }
}
