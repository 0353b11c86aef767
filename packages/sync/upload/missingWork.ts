import { finishStep } from "../ledger/finishStep";
import type { Ledger } from "../ledger/ledger";
import { lostEditKey, readLostEdits } from "../ledger/lostEdits";
import { reviseBaseRecords } from "./baseSlices";
import {
  isMissing,
  isOwnMissingWork,
  readOwnIds,
  readOwnLostEdits,
} from "./ownWork";

// After a restore from a backup and a fresh download, a record that still has
// no stamp is one that the server has lost.

export async function reviewMissingWork(ledger: Ledger): Promise<void> {
  const ownIds = await readOwnIds(ledger);
  let total = (await readOwnLostEdits(ledger, ownIds)).length;
  await reviseBaseRecords(ledger, (_, record) => {
    if (isOwnMissingWork(record, ownIds)) total += 1;
    return record;
  });
  await finishStep(ledger, "review", {
    steps: [total > 0 ? "offer" : "sweep"],
    upload: { done: 0, total },
  });
}

export function answerOffer(ledger: Ledger, upload: boolean): Promise<void> {
  return finishStep(ledger, "offer", {
    // An uploaded day takes on its series' edits, so the second "resend" gives it back its own.
    steps: upload
      ? ["upload", "resend", "download", "resend", "claim", "sweep"]
      : ["sweep"],
  });
}

export async function sweepMissingWork(ledger: Ledger): Promise<void> {
  const { store } = ledger;
  await reviseBaseRecords(ledger, (_, record) =>
    isMissing(record) ? null : record,
  );
  const deletes = (await readLostEdits(store)).map(lostEditKey);
  await store.exclusive(() => store.commit({ deletes }));
  await finishStep(ledger, "sweep");
}
