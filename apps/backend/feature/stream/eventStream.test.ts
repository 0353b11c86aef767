import { once } from "node:events";
import { createServer, get } from "node:http";
import { PassThrough } from "node:stream";

import { expect, onTestFinished, test, vi } from "vitest";

import { createEventStream, encodeEvent } from "./eventStream";

function open(connection, heartbeat = 60_000) {
  const stream = createEventStream(connection, heartbeat);
  const closed = vi.fn();
  stream.onClose(closed);
  return { stream, closed };
}

test("cuts off a reader that falls far behind", () => {
  const connection = new PassThrough();
  const { stream, closed } = open(connection);
  for (let sent = 0; sent < 10; sent++)
    stream.send(encodeEvent("large", "x".repeat(1_000_000)));
  expect(closed).toHaveBeenCalledOnce();
  expect(connection.destroyed).toBe(true);
});

test("beats while idle, until the reader leaves", async () => {
  const connection = new PassThrough();
  const { stream, closed } = open(connection, 1);
  expect(String(await once(connection, "data"))).toBe(":\n\n");
  connection.destroy();
  stream.send(encodeEvent("late", "ignored"));
  await vi.waitFor(() => expect(closed).toHaveBeenCalledOnce());
});

test("closes if the device left before its response began", async () => {
  const server = createServer();
  onTestFinished(() => server.close());
  await once(server.listen(0, "127.0.0.1"), "listening");
  const request = get(`http://127.0.0.1:${server.address().port}`).on(
    "error",
    () => {},
  );
  const [, response] = await once(server, "request");
  request.destroy();
  await once(response, "close");

  const { closed } = open(response.writeHead(200));
  await vi.waitFor(() => expect(closed).toHaveBeenCalledOnce());
});
