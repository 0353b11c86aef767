type Watchdog = {
  signal: AbortSignal;
  /** Reports a sign of life. */
  feed(): void;
  /** Ends the request, if it is still going, and the watch over it. */
  stop(): void;
};

/** Aborts one request when it has been silent for too long, or when `outer` does. */
export function startWatchdog(
  outer: AbortSignal,
  longestSilence: number,
): Watchdog {
  const request = new AbortController();
  let timeout = setTimeout(stop, longestSilence);

  function feed(): void {
    clearTimeout(timeout);
    if (!request.signal.aborted) timeout = setTimeout(stop, longestSilence);
  }

  function stop(): void {
    clearTimeout(timeout);
    outer.removeEventListener("abort", stop);
    request.abort();
  }

  outer.addEventListener("abort", stop);
  if (outer.aborted) stop();
  return { signal: request.signal, feed, stop };
}
