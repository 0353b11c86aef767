import type { Database } from "../../port/database";

type Listeners = {
  onSignal(payload: string): void;
  /** Signals may have been missed up to now. */
  onMissed(): void;
};

/** Listens from the first `start`, so a process that serves no stream holds no connection. */
export function listenOnDemand(
  database: Database,
  channel: string,
  { onSignal, onMissed }: Listeners,
): { start(): Promise<void>; stop(): Promise<void> } {
  let listening: ReturnType<Database["listen"]> | undefined;
  return {
    async start() {
      listening ??= database.listen(channel, onSignal, onMissed);
      await listening.catch((error: unknown) => {
        listening = undefined;
        throw error;
      });
    },
    async stop() {
      const stopping = listening;
      listening = undefined;
      await (await stopping)?.unlisten();
    },
  };
}
