import { expect, test, vi } from "vitest";

import { createEventStream, encodeEvent } from "./eventStream";

test("cuts off a reader that falls far behind", () => {
  const stream = createEventStream(60_000);
  const closed = vi.fn();
  stream.onClose(closed);
  for (let sent = 0; sent < 10; sent++)
    stream.send(encodeEvent("large", "x".repeat(1_000_000)));
  expect(closed).toHaveBeenCalledOnce();
});

test("beats while idle, until the reader leaves", async () => {
  const stream = createEventStream(1);
  const closed = vi.fn();
  stream.onClose(closed);
  const reader = stream.body.getReader();
  expect(String((await reader.read()).value)).toBe(":\n\n");
  await reader.cancel();
  stream.send(encodeEvent("late", "ignored"));
  expect(closed).toHaveBeenCalledOnce();
});

test("closes a stream that nobody reads", async () => {
  const stream = createEventStream(1);
  await new Promise(stream.onClose);
  expect(await new Response(stream.body).text()).toBe(":\n\n");
});
