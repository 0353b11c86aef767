import { definitionOf } from "@minutewell/domain/record/entityRegistry";

import { finishStep } from "../ledger/finishStep";
import type { Ledger } from "../ledger/ledger";
import { reviseBaseRecords } from "./baseSlices";

/** Marks every record as one that the server lacks, and counts them. */
export async function unstampRecords(ledger: Ledger): Promise<void> {
  const joining = ledger.state.getState().steps[1] === "upload";
  let total = 0;
  await reviseBaseRecords(ledger, (entity, record) => {
    const { defaults, managed = [], serverOnly } = definitionOf(entity);
    if (serverOnly === "all") return null;
    if (!record.deviceOnly) total += 1;

    // An upload starts revisions afresh, and edits made meanwhile must name those.
    const reset = (joining ? managed : [])
      .filter((field) => String(record[field]) !== String(defaults[field]))
      .map((field) => [field, defaults[field]]);
    if (record.updatedAt === 0 && reset.length === 0) return record;
    return { ...record, ...Object.fromEntries(reset), updatedAt: 0 };
  });
  await finishStep(ledger, "unstamp", { upload: { done: 0, total } });
}
