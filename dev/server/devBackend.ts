import { readConfig } from "@minutewell/backend/config";
import { createProductionPorts } from "@minutewell/backend/infra/productionPorts";
import type { BackendPorts } from "@minutewell/backend/port/backendPorts";
import {
  type RunningBackend,
  startBackend,
} from "@minutewell/backend/startBackend";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

import { devEnvironment } from "./devEnvironment";
import { type Host, listen, loopback } from "./http/listen";
import { type SmtpInbox, startSmtpInbox } from "./inbox/smtpInbox";
import {
  type LocalProvider,
  localProviderPorts,
  startLocalProviders,
} from "./providers/localProvider";

type Options = {
  host?: Host;
  port?: number;
  environment?: Record<string, string>;
  standIns?: Partial<BackendPorts>;
};

export type DevBackend = RunningBackend & {
  url: string;
  ports: BackendPorts;
  inbox: SmtpInbox;
  providers: Record<ProviderName, LocalProvider>;
};

/** The real backend and its real adapters, talking to a local mail server and local providers. */
export async function startDevBackend({
  host = loopback,
  port = 0,
  environment,
  standIns,
}: Options): Promise<DevBackend> {
  const { server, url } = await listen(host, port);
  const inbox = await startSmtpInbox();
  const providers = await startLocalProviders(host);
  const config = readConfig({
    ...devEnvironment,
    PUBLIC_URL: url,
    SMTP_URL: inbox.smtpUrl,
    ...environment,
  });
  const ports = {
    ...createProductionPorts(config),
    ...localProviderPorts(providers, config),
    ...standIns,
  };
  const backend = await startBackend(ports, config, server);

  return {
    ...backend,
    url,
    ports,
    inbox,
    providers,
    async stop() {
      await backend.stop();
      await inbox.close();
      for (const provider of Object.values(providers)) provider.close();
    },
  };
}
