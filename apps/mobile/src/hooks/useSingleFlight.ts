import { useRef, useState } from "react";

/** Ignores calls made while the action's promise is pending, so a double tap acts once. */
export function useSingleFlight<Input extends unknown[]>(
  action: (...input: Input) => unknown,
): {
  run(...input: Input): Promise<void>;
  pending: boolean;
} {
  const running = useRef(false);
  const [pending, setPending] = useState(false);

  async function run(...input: Input): Promise<void> {
    if (running.current) return;
    const outcome = action(...input);
    if (!(outcome instanceof Promise)) return;
    running.current = true;
    // Most actions end at once, and should not flash a spinner.
    const slow = setTimeout(() => setPending(true), 200);
    try {
      await outcome;
    } finally {
      clearTimeout(slow);
      running.current = false;
      setPending(false);
    }
  }

  return { run, pending };
}
