import type { ServiceName } from "@minutewell/domain/connection/serviceNames";
import { emailSchema } from "@minutewell/domain/record/fieldSchemas";
import { isTaskProvider } from "@minutewell/domain/taskList/taskLinkSchema";
import {
  BROWSER_RETURN_PATH,
  type ProviderGrant,
  type ProviderPrompt,
} from "@minutewell/protocol/account/providerEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";

import type { Config } from "../../config";
import type { BackendPorts } from "../../port/backendPorts";
import { requireUser } from "../account/requireUser";
import { requireWritable } from "../company/requireWritable";
import { createProviderVisits } from "../providerSignIn/providerVisits";
import { createRateLimiter } from "../rateLimit/rateLimiter";
import type { CompanyRecords } from "../record/companyRecords";
import type { Caller } from "../session/caller";
import { requestSync } from "./connectionJobs";
import { providerOf, publishTaskLink } from "./services";

export type ConnectUsecase = {
  begin(caller: Caller, service: ServiceName): Promise<ProviderPrompt>;
  /** Only for the session that began it, so nobody can be lured into connecting another's account. */
  finish(
    caller: Caller,
    service: ServiceName,
    grant: ProviderGrant,
  ): Promise<void>;
};

function purposeOf({ sessionId }: Caller, service: ServiceName): string {
  return `${sessionId}/${service}`;
}

export function createConnectUsecase(
  ports: BackendPorts,
  config: Config,
  records: CompanyRecords,
): ConnectUsecase {
  const { clock, database, ids, providerApis, vault } = ports;
  const visits = createProviderVisits(ports, config);

  function scopeOf(service: ServiceName): string {
    const { calendar, tasks } = providerApis[providerOf[service]].scopes;
    return isTaskProvider(service) ? tasks : calendar;
  }

  return {
    async begin(caller, service) {
      const company = await database.companies.find(caller.companyId);
      requireWritable(company, clock.now());
      await createRateLimiter(database, clock).spend(
        "consentsPerAccount",
        caller.userId,
      );
      return visits.begin(providerOf[service], purposeOf(caller, service), {
        returnUrl: config.APP_URL + BROWSER_RETURN_PATH,
        lastingScope: scopeOf(service),
      });
    },

    async finish(caller, service, grant) {
      const { identity, tokens } = await visits.finish(
        providerOf[service],
        purposeOf(caller, service),
        grant,
      );
      const { refreshToken, scopes = [scopeOf(service)] } = tokens;
      // Google's page lets the user untick a scope. Microsoft may put Graph's address before it.
      const isGranted = scopes.some((scope) =>
        scope.toLowerCase().endsWith(scopeOf(service).toLowerCase()),
      );
      if (!refreshToken || !isGranted) throw new ApiError("accessNotGranted");

      const id = ids.next();
      const { subject } = identity;
      await database.transaction(async (tx) => {
        await publishTaskLink(tx, records, caller, {
          service,
          connected: true,
        });
        // Before the connection's row, as in a removal of the user.
        await tx.users.lock(caller.userId);
        const user = await requireUser(tx, caller);
        const earlier = await tx.connections.delete(user.id, service);
        await tx.connections.insert({
          id,
          userId: user.id,
          service,
          subject,
          address: emailSchema.safeParse(identity.email).data ?? null,
          wrappedToken: vault.wrap(refreshToken, id),
          // With another account's memory, all its events and tasks would seem deleted.
          memory: earlier?.subject === subject ? earlier.memory : null,
          attempts: Math.min(earlier?.attempts ?? 0, 1),
          lease: null,
          heldUntil: 0,
        });
        await requestSync(tx, id);
      });
    },
  };
}
