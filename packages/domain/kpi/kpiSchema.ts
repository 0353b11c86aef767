import { z } from "zod";

import { derivedId } from "../record/derivedId";
import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  countSchema,
  decimalSchema,
  idSchema,
  nameSchema,
} from "../record/fieldSchemas";

export const kpiValueTypes = ["number", "amount", "percent"] as const;
export const kpiBands = ["red", "yellow", "green"] as const;

export const kpiEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema,
    order: countSchema,
    name: nameSchema,
    valueType: z.enum(kpiValueTypes),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .nullable(),
    yellowTarget: decimalSchema,
    greenTarget: decimalSchema,
    higherIsBetter: z.boolean(),
    archived: z.boolean(),
  }),
  defaults: { currency: null, archived: false },
  references: { seriesId: "series" },
  partOf: "series",
  fixed: ["seriesId"],
});

export const kpiValueEntity = defineEntity({
  fields: z.object({
    kpiId: idSchema,
    meetingId: idSchema,
    value: decimalSchema,
    band: z.enum(kpiBands),
    removed: z.boolean(),
  }),
  defaults: { removed: false },
  references: { kpiId: "kpi", meetingId: "meeting" },
  partOf: "meeting",
  fixed: ["kpiId", "meetingId"],
});

export type Kpi = Stored<typeof kpiEntity>;
export type KpiValue = Stored<typeof kpiValueEntity>;

/** One value per KPI and meeting. */
export function kpiValueId(kpiId: string, meetingId: string): string {
  return derivedId("kpiValue", kpiId, meetingId);
}
