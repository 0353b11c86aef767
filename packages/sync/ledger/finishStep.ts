import type { Ledger } from "./ledger";
import type { SyncState, SyncStep } from "./syncState";

/** Moves on to the next step, unless a restore of the server has set other ones meanwhile. */
export function finishStep(
  ledger: Ledger,
  step: SyncStep,
  outcome: Partial<SyncState> = {},
): Promise<void> {
  return ledger.transact(async (state) => {
    const [current, ...steps] = state.steps;
    if (current === step) await ledger.save({ ...state, steps, ...outcome });
  });
}
