import { hasTrialEnded } from "@minutewell/domain/company/trial";
import { isTaskProvider } from "@minutewell/domain/taskList/taskLinkSchema";
import { DAY, MINUTE, SECOND } from "@minutewell/domain/time/duration";

import type { BackendPorts } from "../../port/backendPorts";
import { isFault, ProviderError } from "../../port/providerApi";
import type { User } from "../account/userRepository";
import type { CompanyRecords } from "../record/companyRecords";
import { createAccessTokens } from "./accessTokens";
import { requestSync, syncJob } from "./connectionJobs";
import type { Connection, Lease } from "./connectionRepository";
import type { ConnectionRun } from "./connectionRun";
import { reconnectMailJob } from "./reconnectMail";
import { providerOf, publishTaskLink } from "./services";
import { syncCalendar } from "./syncCalendar";
import { syncTaskList } from "./syncTaskList";

const LEASE = 3 * MINUTE;
const FIRST_WAIT = 5 * SECOND;
const LONGEST_WAIT = 30 * MINUTE;
const FREE = { lease: null, heldUntil: 0 };

type Outcome = "synced" | "queued" | "failed" | "lost" | "readOnly";
type Held = Connection & Lease;

export type SyncConnection = (id: string) => Promise<Outcome>;

/** Syncs a connection under a lease on its row, so never twice at once in any process. */
export function createSyncConnection(
  ports: BackendPorts,
  records: CompanyRecords,
  appUrl: string,
): SyncConnection {
  const { clock, database, ids, logger, providerApis } = ports;
  const withAccess = createAccessTokens(ports);

  async function sync(held: Held, user: User): Promise<void> {
    const { service, address, userId } = held;
    const { companyId, personId, timeZone } = user;
    let { memory, attempts } = held;

    await withAccess(held, (token) => {
      async function accessToken(): Promise<string> {
        if (clock.now() < held.heldUntil - MINUTE) return token;
        throw new ProviderError("unavailable", "The lease is running out");
      }
      const run: ConnectionRun = {
        api: providerApis[providerOf[service]],
        account: { accessToken, address, timeZone },
        member: { userId, companyId, personId },
        memory,
        isRetry: attempts++ > 1,
        async remember(tx, latest) {
          memory = latest;
          if (await tx.connections.update(held, { memory })) return;
          throw new Error("The connection changed during its sync");
        },
      };
      return isTaskProvider(service)
        ? syncTaskList(ports, records, run, appUrl)
        : syncCalendar(ports, records, run, service);
    });
  }

  async function giveUp(held: Held, { companyId }: User): Promise<Outcome> {
    const { id, userId, service } = held;
    await database.transaction(async (tx) => {
      // As in every transaction, the company is locked before the connection.
      await tx.clocks.advance(companyId, clock.now());
      const dead = { ...FREE, wrappedToken: null };
      if (!(await tx.connections.update(held, dead))) return;
      const link = { service, connected: false };
      await publishTaskLink(tx, records, { userId, companyId }, link);
      await tx.jobs.enqueue(reconnectMailJob, { id });
    });
    return "lost";
  }

  async function tryLater(held: Held, error: unknown): Promise<Outcome> {
    // Waiting does not mend a refused request, and would keep later edits from the list.
    if (isFault(error, "invalid")) {
      await database.connections.update(held, FREE);
      return "failed";
    }
    const asked = error instanceof ProviderError ? error.retryAfter : 0;
    const wait = Math.min(FIRST_WAIT * 2 ** (held.attempts - 1), LONGEST_WAIT);
    const heldUntil = clock.now() + Math.max(wait, Math.min(asked, DAY));
    await database.connections.update(held, { lease: null, heldUntil });
    await database.jobs.enqueue(
      syncJob,
      { id: held.id },
      { key: `retry/${held.id}`, runAt: heldUntil + SECOND },
    );
    return "failed";
  }

  async function standBack(id: string): Promise<Outcome> {
    const connection = await database.connections.find(id);
    if (!connection?.wrappedToken) return "lost";
    const isWaiting = !connection.lease && connection.heldUntil > clock.now();
    if (isWaiting) return "failed";
    // The sync under way may have read before the edit that asked for this one.
    await requestSync(database, id, clock.now() + SECOND);
    return "queued";
  }

  return async (id) => {
    const lease = { id, lease: ids.next(), heldUntil: clock.now() + LEASE };
    const claimed = await database.connections.claim(lease, clock.now());
    if (!claimed) return standBack(id);

    const held = { ...claimed, ...lease };
    const user = await database.users.find(held.userId);
    const company = user && (await database.companies.find(user.companyId));
    if (!user || !company || hasTrialEnded(company, clock.now())) {
      const attempts = held.attempts - 1;
      await database.connections.update(held, { ...FREE, attempts });
      return "readOnly";
    }
    try {
      await sync(held, user);
    } catch (err) {
      const { service, userId } = held;
      logger.warn({ err, service, userId }, "connection not synced");
      return isFault(err, "denied") ? giveUp(held, user) : tryLater(held, err);
    }
    await database.connections.update(held, { ...FREE, attempts: 0 });
    return "synced";
  };
}
