import { MINUTE } from "@minutewell/domain/time/duration";
import { LRUCache } from "lru-cache";

import type { BackendPorts } from "../../port/backendPorts";
import { isFault, ProviderError } from "../../port/providerApi";
import { requireProvider } from "../providerSignIn/providerVisits";
import type { Connection, Lease } from "./connectionRepository";
import { providerOf } from "./services";

/** Runs `work` with an access token. It fails as `denied` only if the user must connect again. */
type WithAccess = (
  connection: Connection & Lease,
  work: (accessToken: string) => Promise<void>,
) => Promise<void>;

/** Access tokens live only in this process's memory. */
export function createAccessTokens({
  clock,
  database,
  identityProviders,
  vault,
}: BackendPorts): WithAccess {
  const kept = new LRUCache<string, { token: string; expiresAt: number }>({
    max: 10_000,
  });

  async function refresh(connection: Connection & Lease): Promise<string> {
    const { id, service, wrappedToken } = connection;
    const provider = requireProvider(identityProviders, providerOf[service]);
    const tokens =
      wrappedToken && (await provider.refresh(vault.unwrap(wrappedToken, id)));
    if (!tokens) throw new ProviderError("denied", "The consent has ended");
    const { accessToken, refreshToken, lifetime } = tokens;
    // Microsoft sends a replacement each time, Google none.
    if (refreshToken) {
      await database.connections.update(connection, {
        wrappedToken: vault.wrap(refreshToken, id),
      });
    }
    kept.set(id, { token: accessToken, expiresAt: clock.now() + lifetime });
    return accessToken;
  }

  return async (connection, work) => {
    const access = kept.get(connection.id);
    if (!access || access.expiresAt < connection.heldUntil + MINUTE) {
      return work(await refresh(connection));
    }
    await work(access.token).catch(async (error: unknown) => {
      if (!isFault(error, "denied")) throw error;
      kept.delete(connection.id);
      await work(await refresh(connection));
    });
  };
}
