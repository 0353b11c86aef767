import type { RunStatement } from "@minutewell/drizzle/preparedStatements";

export type ClockReading = { stamp: number; epoch: string };

/** One step of a company's clock, and so one transaction. */
export type Tick = ClockReading & { previous: number };

/** With the stamp at which a record other than a note was last written. */
export type HeldTick = Tick & { nonNoteStamp: number };

/** The tick that `advance` would give. */
export function tickAfter({ stamp, epoch }: ClockReading, now: number): Tick {
  return { previous: stamp, stamp: Math.max(stamp + 1, now), epoch };
}

export type ClockRepository = {
  /** Makes the company's other writers wait for this transaction. Nothing if it is gone. */
  advance(companyId: string, now: number): Promise<HeldTick | undefined>;
  /** Gives every company a new epoch. */
  renewEpochs(): Promise<void>;
};

export function createClockRepository(run: RunStatement): ClockRepository {
  return {
    async advance(companyId, now) {
      const [tick] = await run<HeldTick>(
        `insert into company_clocks as clock (company_id, stamp, previous)
        select id, $2, 0 from companies where id = $1
        on conflict (company_id) do update
        set previous = clock.stamp, stamp = greatest(clock.stamp + 1, excluded.stamp)
        returning stamp::float8, previous::float8, epoch, non_note_stamp::float8 as "nonNoteStamp"`,
        [companyId, now],
      );
      return tick;
    },
    async renewEpochs() {
      await run("update company_clocks set epoch = default", []);
    },
  };
}
