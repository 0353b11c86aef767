import { createTestNetwork } from "@minutewell/dev/testing/testNetwork";
import { afterEach, beforeEach, expect, test, vi } from "vitest";

import { createApiClient } from "../api/apiClient";
import { createWorker } from "./worker";

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  vi.spyOn(Math, "random").mockReturnValue(0);
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

test("failures double the wait up to half a minute, and a retry resets it", async () => {
  const seconds = [];
  const worker = createWorker(
    async () => {
      seconds.push(Date.now() / 1_000);
      throw new Error("down");
    },
    () => worker.wake(),
  );
  worker.wake();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(seconds.splice(0)).toEqual([
    0, 0.5, 1.5, 3.5, 7.5, 15.5, 31.5, 61.5, 91.5,
  ]);

  expect(await worker.retry()).toBe(false);
  await vi.advanceTimersByTimeAsync(1_000);
  worker.stop();
  await vi.advanceTimersByTimeAsync(100_000);
  expect(seconds).toEqual([100, 100.5]);
});

test("a restart gives up a hanging attempt without counting it as a failure", async () => {
  const onFailure = vi.fn();
  const task = vi
    .fn(async (_signal) => {})
    .mockImplementationOnce(
      (signal) =>
        new Promise((_, fail) => signal.addEventListener("abort", fail)),
    );
  const worker = createWorker(task, onFailure);
  const outcome = worker.retry();
  worker.wake();
  worker.restart();

  expect(await outcome).toBe(true);
  expect(task).toHaveBeenCalledTimes(2);
  expect(onFailure).not.toHaveBeenCalled();
});

test.each([
  ["the server", '{"code":"rateLimited","retryAfterSeconds":90}', {}],
  ["a proxy", "Busy", { "Retry-After": "90" }],
])("the wait is as long as %s asks", async (_, data, headers) => {
  const server = vi.fn(
    async () => new Response(data, { status: 429, headers }),
  );
  const api = createApiClient({
    serverUrl: "http://localhost",
    transport: createTestNetwork(server).transport,
  });
  const worker = createWorker(
    () => api.send({ url: "/sync" }),
    () => {},
  );
  worker.wake();
  await vi.advanceTimersByTimeAsync(90_000);
  expect(server).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(1_000);
  expect(server).toHaveBeenCalledTimes(2);
  worker.stop();
});
