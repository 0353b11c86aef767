import { HOUR, SECOND } from "@minutewell/domain/time/duration";
import { ApiError } from "@minutewell/protocol/apiError";

const FIRST_DELAY = SECOND / 2;
const LONGEST_DELAY = 30 * SECOND;

/** Runs a task one attempt at a time, and backs off while it fails. */
export type Worker = {
  /** Asks for another run: after the present one, or when the backoff is over. */
  wake(): void;
  /** The same, forgetting the backoff. Says whether that run succeeded. */
  retry(): Promise<boolean>;
  /** Gives up the present attempt, which may hang on a lost connection, for a new one. */
  restart(): void;
  stop(): void;
};

export function createWorker(
  task: (signal: AbortSignal) => Promise<void>,
  onFailure: (error: unknown) => void,
  longestDelay = LONGEST_DELAY,
): Worker {
  const waiting: ((succeeded: boolean) => void)[] = [];
  let attempt: AbortController | null = null;
  let backoff: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let wanted = false;
  let stopped = false;

  function endBackoff(): void {
    clearTimeout(backoff);
    backoff = undefined;
    wake();
  }

  function backOff(error: unknown): void {
    const asked = (error instanceof ApiError && error.retryAfterSeconds) || 0;
    const delay = Math.min(FIRST_DELAY * 2 ** failures++, longestDelay);
    // Spread out, so that a server coming back is not met by every device at once.
    const spread = delay * (1 - Math.random() / 2);
    backoff = setTimeout(endBackoff, Math.min(asked * SECOND, HOUR) + spread);
  }

  async function run(): Promise<void> {
    attempt = new AbortController();
    wanted = false;
    const { signal } = attempt;
    const served = waiting.splice(0);
    let succeeded = false;
    try {
      await task(signal);
      succeeded = true;
      failures = 0;
    } catch (error) {
      if (!signal.aborted) {
        if (waiting.length === 0) backOff(error);
        onFailure(error);
      }
    }
    attempt = null;
    if (signal.aborted && !stopped) waiting.push(...served);
    else for (const resolve of served) resolve(succeeded && !stopped);
    if (wanted) wake();
  }

  function wake(): void {
    wanted = true;
    if (stopped) for (const resolve of waiting.splice(0)) resolve(false);
    else if (!attempt && backoff === undefined) void run();
  }

  function retry(): Promise<boolean> {
    return new Promise((resolve) => {
      waiting.push(resolve);
      failures = 0;
      endBackoff();
    });
  }

  return {
    wake,
    retry,
    restart() {
      attempt?.abort();
      void retry();
    },
    stop() {
      stopped = true;
      attempt?.abort();
      endBackoff();
    },
  };
}
