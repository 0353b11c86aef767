import {
  beginConnectionEndpoint,
  connectEndpoint,
  disconnectEndpoint,
  readConnectionsEndpoint,
  syncConnectionEndpoint,
} from "@minutewell/protocol/connection/connectionEndpoints";

import type { Api } from "../../http/api";
import type { ConnectionUsecase } from "./connectionUsecase";
import type { ConnectUsecase } from "./connectUsecase";

export function addConnectionRoutes(
  api: Api,
  connections: ConnectUsecase & ConnectionUsecase,
  settingsUrl: string,
): void {
  api.serve(readConnectionsEndpoint, async ({ caller }) => ({
    services: await connections.read(caller),
    settingsUrl,
  }));
  api.serve(beginConnectionEndpoint, ({ caller, params }) =>
    connections.begin(caller, params.service),
  );
  api.serve(connectEndpoint, ({ caller, body }) =>
    connections.finish(caller, body.service, body),
  );
  api.serve(syncConnectionEndpoint, ({ caller, params }) =>
    connections.syncNow(caller, params.service),
  );
  api.serve(disconnectEndpoint, ({ caller, params }) =>
    connections.disconnect(caller, params.service),
  );
}
