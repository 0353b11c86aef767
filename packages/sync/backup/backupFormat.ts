import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import {
  type AnyFields,
  type AnyRecord,
  definitionOf,
} from "@minutewell/domain/record/entityRegistry";
import {
  idSchema,
  instantSchema,
} from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

// Users keep these files for years: docs/backup-file.md says how the format may change.
export const FORMAT = "minutewell-backup";
export const VERSION = 1;
export const MANIFEST = `${FORMAT}.json`;

export const backedUpEntities = entityNames.filter(
  (entity) => definitionOf(entity).serverOnly !== "all",
);

export const headerSchema = z.object({
  format: z.literal(FORMAT),
  version: z.int().min(1),
});

export const manifestSchema = headerSchema.extend({
  createdAt: instantSchema,
  /** The people who stand for the user whose backup it is. */
  ownPersonIds: z.array(idSchema).min(1),
  records: z.array(
    z.object({
      entity: z.enum(backedUpEntities),
      path: z.string(),
      count: z.int(),
    }),
  ),
  /** Paths by attachment id. */
  files: z.record(idSchema, z.string()),
});

export type Manifest = z.output<typeof manifestSchema>;

/** Why a file cannot be restored. */
export class BackupError extends Error {
  readonly reason: "foreign" | "damaged" | "newer";

  constructor(reason: BackupError["reason"], options?: ErrorOptions) {
    super(reason, options);
    this.name = "BackupError";
    this.reason = reason;
  }
}

function savedFields(entity: EntityName): string[] {
  const { fields, serverOnly = [] } = definitionOf(entity);
  return Object.keys(fields.shape).filter((name) => !serverOnly.includes(name));
}

export function toSaved(entity: EntityName, records: AnyRecord[]): AnyFields[] {
  const names = ["id", ...savedFields(entity), "editTimes"];
  return records.map((record) =>
    Object.fromEntries(names.map((name) => [name, record[name]])),
  );
}

const savedListSchema = z.array(
  z.looseObject({
    id: idSchema,
    editTimes: z.record(z.string(), z.number().min(0)),
  }),
);

/** Throws unless each record keeps its entity's rules. Fields that came later take their defaults. */
export function fromSaved(entity: EntityName, list: unknown): AnyRecord[] {
  const { fields: schema, defaults, check } = definitionOf(entity);
  const names = savedFields(entity);
  return savedListSchema.parse(list).map((saved) => {
    const given = { ...defaults };
    for (const name of names) if (name in saved) given[name] = saved[name];
    const fields = schema.parse(given);
    if (check?.(fields)) throw new BackupError("damaged");
    return {
      ...fields,
      id: saved.id,
      editTimes: saved.editTimes,
      updatedAt: 0,
    };
  });
}
