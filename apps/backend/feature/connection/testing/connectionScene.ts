import { hash } from "node:crypto";

import { devEnvironment } from "@minutewell/dev/server/devEnvironment";
import {
  localProviderPorts,
  startLocalProviders,
} from "@minutewell/dev/server/providers/localProvider";
import { openMemoryBackend } from "@minutewell/dev/testing/testBackend";
import { createSyncTeam } from "@minutewell/dev/testing/testSyncClient";
import { MINUTE } from "@minutewell/domain/time/duration";
import {
  beginConnectionEndpoint,
  connectEndpoint,
  disconnectEndpoint,
  readConnectionsEndpoint,
  syncConnectionEndpoint,
} from "@minutewell/protocol/connection/connectionEndpoints";
import { afterAll, onTestFinished } from "vitest";

import { readConfig } from "../../../config";
import { createPinoLogger } from "../../../infra/logger";
import { providerOf } from "../services";

const VERIFIER = "v".repeat(43);

/** Gives each test a backend whose real adapters reach the stand-ins over HTTP. */
export async function setUpConnections() {
  const providers = await startLocalProviders();
  afterAll(() => Object.values(providers).map(({ close }) => close()));
  const portsWith = (timeout?: number) =>
    localProviderPorts(providers, readConfig(devEnvironment), timeout);

  return async (service, open = openMemoryBackend) => {
    const provider = providers[providerOf[service]];
    const log: string[] = [];
    const logger = createPinoLogger("warn", {
      write: (line) => log.push(line),
    });
    const backend = await open({ ...portsWith(), logger });
    onTestFinished(() => {
      provider.intercept();
      return backend.close();
    });
    const [ana, ben] = await createSyncTeam(backend, [
      { name: "Ana", timeZone: "Pacific/Auckland" },
      "Ben",
    ]);
    const params = { service };

    /** Does what the app and its pop-up do, up to the code that reaches the app. */
    async function consent(user = ana, answer = {}) {
      const prompt = await user.api.call(beginConnectionEndpoint, { params });
      const { state, nonce, extraParams } = prompt;
      const query = new URLSearchParams({
        ...{ ...extraParams, email: user.email, state, nonce },
        scope: prompt.scopes.join(" "),
        response_type: "code",
        redirect_uri: prompt.redirectUri,
        code_challenge: hash("sha256", VERIFIER, "base64url"),
        code_challenge_method: "S256",
        ...answer,
      });
      const { headers } = await fetch(`${provider.url}/authorize?${query}`, {
        redirect: "manual",
      });
      const code = new URL(headers.get("Location")).searchParams.get("code");
      return { body: { service, state, code, codeVerifier: VERIFIER } };
    }

    return {
      ...{ backend, provider, log, ana, ben, consent },
      mailbox: provider.mailboxOf(ana.email),
      async connect(user = ana, answer = {}) {
        await user.api.call(connectEndpoint, await consent(user, answer));
        await backend.runJobs();
      },
      disconnect: () => ana.api.call(disconnectEndpoint, { params }),
      syncNow: (user = ana) =>
        user.api.call(syncConnectionEndpoint, { params }),
      state: async (user = ana) =>
        (await user.api.call(readConnectionsEndpoint, {})).services[service]
          .state,
      /** Lets one polling interval pass. */
      async poll() {
        const job = backend.jobs.find(({ name }) => name === "pollConnections");
        await job.run({});
        backend.clock.advance(5 * MINUTE);
        await backend.runJobs();
      },
      async held(entity, user = ana) {
        const records = [...(await user.pull())];
        return records.flatMap(([key, record]) =>
          key.startsWith(`${entity}/`) ? record : [],
        );
      },
      limitTime: (timeout?: number) =>
        Object.assign(
          backend.ports.providerApis,
          portsWith(timeout).providerApis,
        ),
    };
  };
}
