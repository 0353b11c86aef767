import type { z } from "zod";

import type { RuleCode } from "../ruleError";

/** Parents come before the entities that refer to them. */
export const entityNames = [
  "company",
  "person",
  "series",
  "seriesInvitee",
  "seriesTopic",
  "kpi",
  "meeting",
  "participant",
  "agendaTopic",
  "noteBlock",
  "actionItem",
  "attachment",
  "kpiValue",
  "taskLink",
] as const;

export type EntityName = (typeof entityNames)[number];

export type EntityRules<Fields> = {
  /** Fields that hold the id, or ids, of another record. */
  references?: { [Field in keyof Fields]?: EntityName };
  /** Whose people see the record, through its `meetingId` or `seriesId`. */
  partOf?: "meeting" | "series";
  /** Set on creation; no later change may write them. */
  fixed?: readonly (keyof Fields)[];
  /** Kept by the merge rule; no change may write them. */
  managed?: readonly (keyof Fields)[];
  /** Written by the server alone. */
  serverOnly?: readonly (keyof Fields)[] | "all";
  /** Fields where something other than the latest edit wins. */
  merge?: {
    [Field in keyof Fields]?: (
      current: Fields[Field],
      incoming: Fields[Field],
    ) => Fields[Field];
  };
  /** What must hold between fields after every write. */
  check?: (fields: Fields) => RuleCode | null;
};

export type EntityDefinition<
  Schema extends z.ZodObject,
  Defaulted extends keyof z.output<Schema>,
> = {
  fields: Schema;
  defaults: { [Field in Defaulted]: NoInfer<z.output<Schema>[Field]> };
} & EntityRules<NoInfer<z.output<Schema>>>;

export function defineEntity<
  Schema extends z.ZodObject,
  Defaulted extends keyof z.output<Schema> = never,
>(
  definition: EntityDefinition<Schema, Defaulted>,
): EntityDefinition<Schema, Defaulted> {
  return definition;
}

/** What every record has beside its entity's fields. */
export type RecordMeta = {
  id: string;
  /** The server's stamp; 0 until the server has the record. */
  updatedAt: number;
  /** When each field was last edited. A field still as created has no entry. */
  editTimes: Record<string, number>;
  /** Private to this device: no upload takes it along. */
  deviceOnly?: true;
  /** Those of the write that created a device-only record, until it is sent. */
  eventAddresses?: string[];
};

export type Stored<Definition extends { fields: z.ZodObject }> = RecordMeta &
  z.output<Definition["fields"]>;
