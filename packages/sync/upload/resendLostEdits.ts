import { finishStep } from "../ledger/finishStep";
import { lostEditKey } from "../ledger/lostEdits";
import { readOwnIds, readOwnLostEdits } from "./ownWork";
import type { Exchange } from "./pushChanges";
import { sendWrites } from "./sendWrites";

/** An upload leaves alone what the server already has. This sends the edits that those copies lack. */
export async function resendLostEdits(exchange: Exchange): Promise<void> {
  const { ledger } = exchange;
  const lost = await readOwnLostEdits(ledger, await readOwnIds(ledger));
  if (lost.length === 0) return finishStep(ledger, "resend");

  const count = await sendWrites(exchange, lost);
  const deletes = lost.slice(0, count).map(lostEditKey);
  await ledger.store.exclusive(() => ledger.store.commit({ deletes }));
}
