import { requireUser } from "@minutewell/backend/feature/account/requireUser";
import type { Write } from "@minutewell/domain/change/change";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import {
  type AnyRecord,
  recordKey,
} from "@minutewell/domain/record/entityRegistry";
import type { Credentials } from "@minutewell/protocol/account/credentials";
import {
  deleteAccountEndpoint,
  requestDeletionEndpoint,
} from "@minutewell/protocol/account/departureEndpoints";
import {
  pullEndpoint,
  pushEndpoint,
  STREAM_PATH,
} from "@minutewell/protocol/sync/syncEndpoints";
import type {
  Cursor,
  RecordBatch,
  StreamEvent,
  WireChange,
} from "@minutewell/protocol/sync/syncMessages";
import { v7 } from "uuid";

import type { TeamMember } from "../server/createTeam";
import { codeIn } from "./codeIn";
import type { TestBackend } from "./testBackend";

/** Has the form of a sealed note, which is all that the server can check. */
export function sealed(text: string) {
  return `mw1.1.${Buffer.from(text.padEnd(30)).toString("base64")}`;
}

function toWire(write: Write): Write {
  const { body, ...fields } = write.fields;
  if (typeof body !== "string") return write;
  return {
    ...write,
    fields: { ...fields, bodyCiphertext: body && sealed(body) },
  };
}

/** By `entity/id`. */
export function recordsIn({ records }: Pick<RecordBatch, "records">) {
  return new Map(
    Object.entries(records).flatMap(([entity, list]) =>
      list.map(
        (record) =>
          [recordKey(entity as EntityName, record.id), record] as const,
      ),
    ),
  );
}

/** Speaks the bare protocol, with none of a device's own checks. */
export function createSyncClient(
  backend: TestBackend,
  credentials: Credentials,
) {
  const { token, user } = credentials;
  const api = backend.client(token);
  const held = new Map<string, AnyRecord>();
  let cursor: Cursor = { since: 0 };
  let sequence = 0;

  const change = (
    writes: Write[],
    given: Partial<WireChange> = {},
  ): WireChange => ({
    id: v7(),
    sequence: ++sequence,
    editedAt: backend.clock.now(),
    writes: writes.map(toWire),
    ...given,
  });
  const push = (...changes: WireChange[]) =>
    api.call(pushEndpoint, { body: { changes } });

  /** The outcome, or the code of a refusal. */
  async function attempt(writes: Write[], given?: Partial<WireChange>) {
    const [result] = (await push(change(writes, given))).results;
    return result?.outcome === "refused" ? result.code : result?.outcome;
  }

  /** All that this user has, after pulling what is new. */
  async function pull() {
    for (let hasMore = true; hasMore;) {
      const page = await api.call(pullEndpoint, { query: cursor });
      for (const [key, record] of recordsIn(page)) held.set(key, record);
      for (const { entity, id } of page.removals)
        held.delete(recordKey(entity, id));
      ({ cursor, hasMore } = page);
    }
    return new Map(held);
  }

  async function listen() {
    const { body } = await backend.fetch(STREAM_PATH, {
      headers: { Authorization: `Bearer ${token}` },
    });
    const reader = body?.pipeThrough(new TextDecoderStream()).getReader();
    /** Null once the stream has closed. In process, each chunk is one event. */
    async function next(): Promise<StreamEvent | null> {
      const chunk = (await reader?.read())?.value;
      if (!chunk) return null;
      const data = /^event: records\ndata: (.*)/.exec(chunk)?.[1];
      return data ? JSON.parse(data) : next();
    }
    return { first: await next(), next };
  }

  async function deletionCode() {
    const { challenge } = await api.call(requestDeletionEndpoint, {});
    const mail = backend.mailer.sent.findLast(({ to }) => to === user.email);
    return { challenge, code: (mail && codeIn(mail)) ?? "" };
  }

  return {
    ...user,
    userId: user.id,
    credentials,
    api,
    change,
    push,
    attempt,
    async write(...writes: Write[]) {
      const outcome = await attempt(writes);
      if (outcome !== "applied") throw new Error(`The change was ${outcome}`);
    },
    pull,
    get: async (entity: EntityName, id: string) =>
      (await pull()).get(recordKey(entity, id)),
    listen,
    deletionCode,
    deleteAccount: async () =>
      api.call(deleteAccountEndpoint, { body: await deletionCode() }),
    /** Joins another's company as by invitation, and returns the client for there. */
    join: ({ companyId }: { companyId: string }) =>
      backend.ports.database.transaction(async (tx): Promise<unknown> => {
        const stored = await requireUser(tx, {
          ...user,
          userId: user.id,
          sessionId: "",
        });
        const moved = await backend.enrolment.move(tx, stored, companyId);
        return createSyncClient(
          backend,
          await backend.sessions.open(tx, moved),
        );
      }),
  };
}

type SyncClient = ReturnType<typeof createSyncClient>;

export async function createSyncTeam<const Names extends readonly TeamMember[]>(
  backend: TestBackend,
  names: Names,
) {
  const team: readonly Credentials[] = await backend.createTeam(names);
  return team.map((credentials) => createSyncClient(backend, credentials)) as {
    [Index in keyof Names]: SyncClient;
  };
}
