import { once } from "node:events";
import { createServer, type RequestListener, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { SetupError } from "@minutewell/backend/config";

/** The interface to listen on, and the name that browsers reach it by. */
export type Host = { bind: string; name: string };

export const loopback: Host = { bind: "127.0.0.1", name: "127.0.0.1" };

type Listener = { server: Server; url: string; close(): void };

/** Port 0 takes any free one. */
export async function listen(
  host: Host,
  port: number,
  handle?: RequestListener,
): Promise<Listener> {
  const server = createServer(handle).listen(port, host.bind);
  await once(server, "listening").catch((error: Error) => {
    throw new SetupError(`Cannot use port ${port}: ${error.message}`);
  });
  return {
    server,
    url: `http://${host.name}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}
