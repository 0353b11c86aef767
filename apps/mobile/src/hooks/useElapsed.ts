import { useEffect, useState } from "react";

/** Whether this many milliseconds have passed since the first render. */
export function useElapsed(delay: number): boolean {
  const [elapsed, setElapsed] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setElapsed(true), delay);
    return () => clearTimeout(timeout);
  }, [delay]);
  return elapsed;
}
