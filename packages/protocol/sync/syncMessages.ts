import type { Change } from "@minutewell/domain/change/change";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";
import type { AnyRecord } from "@minutewell/domain/record/entityRegistry";
import type { RuleCode } from "@minutewell/domain/ruleError";

// On the wire a note, and each of its replaced versions, has `bodyCiphertext`
// in place of `body`. A removed note's is empty.

export type WireChange = Change & {
  /** The order in which the device made its changes. */
  sequence: number;
};

export type PushRequest = { changes: WireChange[] };

export type Removal = { entity: EntityName; id: string; updatedAt: number };

/** The server's copies. A record's `updatedAt` is when it last changed or reached this user. */
export type RecordBatch = {
  records: { [Entity in EntityName]?: AnyRecord[] };
  removals: Removal[];
  serverTime: number;
  /** Changes when the server was restored from a backup. */
  epoch: string;
};

export type ChangeResult =
  | { id: string; outcome: "applied" | "superseded" }
  | { id: string; outcome: "refused"; code: RuleCode };

/** A step of one user's feed: all that changed after `previous`, up to `stamp`. */
export type StreamEvent = RecordBatch & {
  /** A device whose cursor is below this has missed something, and pulls. */
  previous: number;
  stamp: number;
};

/** Holds every record that the changes name or changed, if the caller may see it. */
export type PushReply = RecordBatch & { results: ChangeResult[] };

/** The query of `GET /sync`. `after` is set only between two pages. */
export type Cursor = { since: number; after?: string };

export type PullReply = RecordBatch & {
  cursor: Cursor;
  hasMore: boolean;
  /** On the first page of a first sync: how many records all pages hold. */
  total?: number;
};
