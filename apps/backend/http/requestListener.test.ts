import { once } from "node:events";
import { createServer, request } from "node:http";
import { connect } from "node:net";
import { text } from "node:stream/consumers";

import { sample } from "@minutewell/dev/testing/sampleWrites";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { signOutEndpoint } from "@minutewell/protocol/account/signInEndpoints";
import { STREAM_PATH } from "@minutewell/protocol/sync/syncEndpoints";
import { beforeEach, expect, test, vi } from "vitest";

import { createRequestListener } from "./requestListener";

let backend, server, ana, meeting;
beforeEach(async () => {
  backend = openMemoryBackend({}, { APP_URL: "https://app.example.com" });
  [ana] = await createSyncTeam(backend, ["Ana"]);
  meeting = sample.meeting(ana);
  await ana.write(meeting);
  server = createServer(createRequestListener(backend.app));
  await once(server.listen(0, "127.0.0.1"), "listening");
  return () => {
    server.close().closeAllConnections();
    return backend.close();
  };
});

function ask(method = "GET") {
  const { address: host, port } = server.address();
  const headers = {
    Authorization: `Bearer ${ana.credentials.token}`,
    Origin: backend.config.APP_URL,
  };
  return request({ host, port, method, path: STREAM_PATH, headers }).end();
}

const openStream = async (method) => (await once(ask(method), "response"))[0];

test("a stream reaches the app's origin, and ends with its token", async () => {
  const stream = await openStream();
  expect(stream.headers).toMatchObject({
    "access-control-allow-origin": backend.config.APP_URL,
    "cache-control": "no-store, no-transform",
    "content-type": "text/event-stream",
    "x-content-type-options": "nosniff",
  });
  const note = sample.note(meeting, ana);
  await ana.write(note);
  await ana.api.call(signOutEndpoint, {});
  expect(await text(stream)).toContain(note.id);
  expect((await openStream()).statusCode).toBe(401);
});

test.each(["1.0", "1.1"])(
  "a proxy that would keep its HTTP/%s connection is told that the body ends with it",
  async (version) => {
    const { address, port } = server.address();
    const socket = connect(port, address);
    socket.write(
      `GET ${STREAM_PATH} HTTP/${version}\r\nHost: ${address}\r\nConnection: keep-alive\r\nAuthorization: Bearer ${ana.credentials.token}\r\n\r\n`,
    );
    await once(socket, "readable");
    await backend.close();

    const [head, body] = (await text(socket)).split("\r\n\r\n");
    expect(head).toMatch(/^connection: close$/im);
    expect(head).not.toMatch(/transfer-encoding|content-length|keep-alive/i);
    expect(body).toMatch(/^event: records\ndata: {.*}\n\n$/);
  },
);

test("HEAD opens no stream", async () => {
  const listen = vi.spyOn(backend.ports.database, "listen");
  expect((await openStream("HEAD")).statusCode).toBe(200);
  expect(listen).not.toHaveBeenCalled();
});

test("the stream of a reader who leaves while its token is checked is closed", async () => {
  const { sessions } = backend.ports.database;
  const { findByToken } = sessions;
  const asking = ask().on("error", () => {});
  const arrival = once(server, "request");
  vi.spyOn(sessions, "findByToken").mockImplementationOnce(async (hash) => {
    asking.destroy();
    await once((await arrival)[1], "close");
    return findByToken(hash);
  });

  const [, connection] = await arrival;
  await expect.poll(() => connection.writableEnded).toBe(true);
});

test("a reader who stalls is cut off", async () => {
  const [[, connection], stream] = await Promise.all([
    once(server, "request"),
    openStream(),
  ]);
  const note = () => sample.note(meeting, ana, { body: "a".repeat(20_000) });
  for (let sent = 0; sent < 40 && !connection.destroyed; sent++) {
    await ana.write(...Array.from({ length: 40 }, note));
  }
  expect(connection.destroyed).toBe(true);
  await expect(text(stream)).resolves.toMatch(/^event: records/);
});

test("a device that reconnects during a shutdown does not hold it up", async () => {
  const first = await openStream();
  await backend.close();
  await text(first);

  const again = (await openStream()).resume();
  await expect.poll(() => again.readableEnded).toBe(true);
});
