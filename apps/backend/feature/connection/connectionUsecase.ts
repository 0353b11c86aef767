import {
  type ServiceName,
  serviceNames,
} from "@minutewell/domain/connection/serviceNames";
import { ApiError } from "@minutewell/protocol/apiError";
import type { ConnectionStatus } from "@minutewell/protocol/connection/connectionEndpoints";

import type { BackendPorts } from "../../port/backendPorts";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { CompanyRecords } from "../record/companyRecords";
import type { Caller } from "../session/caller";
import type { ConnectionSummary } from "./connectionRepository";
import { providerOf, publishTaskLink } from "./services";
import type { SyncConnection } from "./syncConnection";

// One or two failures pass before anyone would notice.
const ATTEMPTS_UNTIL_DELAYED = 3;

type Statuses = Record<ServiceName, ConnectionStatus>;

export type ConnectionUsecase = {
  read(caller: Caller): Promise<Statuses>;
  syncNow(caller: Caller, service: ServiceName): Promise<void>;
  /** Imported meetings and written tasks stay where they are. */
  disconnect(caller: Caller, service: ServiceName): Promise<void>;
};

function statusOf(
  connection: ConnectionSummary | undefined,
  isOffered: boolean,
): ConnectionStatus {
  if (!connection) {
    return { state: isOffered ? "disconnected" : "notOffered", address: null };
  }
  const { address, attempts, wrappedToken } = connection;
  if (!wrappedToken) return { state: "needsReconnecting", address };
  const isDelayed = attempts >= ATTEMPTS_UNTIL_DELAYED;
  return { state: isDelayed ? "delayed" : "connected", address };
}

export function createConnectionUsecase(
  { clock, database, identityProviders }: BackendPorts,
  records: CompanyRecords,
  sync: SyncConnection,
): ConnectionUsecase {
  async function connectionsOf({
    userId,
  }: Caller): Promise<Map<ServiceName, ConnectionSummary>> {
    const own = await database.connections.listOf([userId]);
    return new Map(own.map((connection) => [connection.service, connection]));
  }

  return {
    async read(caller) {
      const own = await connectionsOf(caller);
      return Object.fromEntries(
        serviceNames.map((service) => [
          service,
          statusOf(own.get(service), !!identityProviders[providerOf[service]]),
        ]),
      ) as Statuses;
    },

    async syncNow(caller, service) {
      const connection = (await connectionsOf(caller)).get(service);
      if (!connection) throw new ApiError("notFound");
      await createRateLimiter(database, clock).spend(
        "syncsPerConnection",
        connection.id,
      );
      const outcome = await sync(connection.id);
      if (outcome === "lost") throw new ApiError("connectionLost");
      if (outcome === "failed") throw new ApiError("providerUnavailable");
      if (outcome === "readOnly") throw new ApiError("trialExpired");
    },

    disconnect: (caller, service) =>
      database.transaction(async (tx) => {
        const link = { service, connected: false };
        await publishTaskLink(tx, records, caller, link);
        await tx.connections.delete(caller.userId, service);
      }),
  };
}
