import type { Clock } from "@minutewell/ports/clock";

import type { Ledger } from "../ledger/ledger";

/** The device's clock, corrected to the server's. The correction outlives a restart. */
export type ServerClock = Clock & {
  /** Makes a request, and learns the server's time from its reply. */
  learnFrom<Reply extends { serverTime: number }>(
    request: () => Promise<Reply>,
  ): Promise<Reply>;
};

export function createServerClock(device: Clock, ledger: Ledger): ServerClock {
  const offset = (): number => ledger.state.getState().clockOffset;
  return {
    now: () => device.now() + offset(),
    async learnFrom(request) {
      const sentAt = device.now();
      const reply = await request();
      // The server read its clock between the two. Moving no further than
      // that proves keeps a slow reply from making the timer jump.
      const least = reply.serverTime - device.now();
      const most = reply.serverTime - sentAt;
      const clockOffset = Math.min(Math.max(offset(), least), most);
      if (clockOffset !== offset()) {
        await ledger.transact((state) =>
          ledger.save({ ...state, clockOffset }),
        );
      }
      return reply;
    },
  };
}
