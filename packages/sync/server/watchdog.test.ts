import { beforeEach, expect, test, vi } from "vitest";

import { startWatchdog } from "./watchdog";

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

test("a request lasts for as long as it shows signs of life", () => {
  const { signal, feed } = startWatchdog(new AbortController().signal, 100);
  vi.advanceTimersByTime(99);
  feed();
  vi.advanceTimersByTime(99);
  expect(signal.aborted).toBe(false);
  vi.advanceTimersByTime(1);
  expect(signal.aborted).toBe(true);
});

test("a request ends with its caller's work, and leaves no timer", () => {
  const work = new AbortController();
  const early = startWatchdog(work.signal, 100);
  work.abort();
  early.feed();
  const late = startWatchdog(work.signal, 100);
  expect([early.signal.aborted, late.signal.aborted]).toEqual([true, true]);
  expect(vi.getTimerCount()).toBe(0);
});
