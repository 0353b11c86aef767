import { z } from "zod";

import { derivedId } from "../record/derivedId";
import { defineEntity, type Stored } from "../record/entityDefinition";
import {
  countSchema,
  decimalSchema,
  idSchema,
  instantSchema,
  nameSchema,
} from "../record/fieldSchemas";
import { failsWith } from "../ruleError";
import { checkKpi, kpiBands, kpiValueTypes } from "./kpiRules";

export const currencySchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, failsWith("currencyRequired"));

export const kpiEntity = defineEntity({
  fields: z.object({
    seriesId: idSchema,
    order: countSchema,
    name: nameSchema,
    valueType: z.enum(kpiValueTypes),
    currency: currencySchema.nullable(),
    yellowTarget: decimalSchema,
    greenTarget: decimalSchema,
    higherIsBetter: z.boolean(),
    archived: z.boolean(),
  }),
  defaults: { currency: null, archived: false },
  references: { seriesId: "series" },
  partOf: "series",
  fixed: ["seriesId"],
  check: checkKpi,
});

export const kpiValueEntity = defineEntity({
  fields: z.object({
    kpiId: idSchema,
    meetingId: idSchema,
    /** A copy, so that a KPI's latest values are one range of an index. */
    meetingStartAt: instantSchema,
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

/** What a user decides about a KPI. */
export type KpiDefinition = Omit<
  z.output<typeof kpiEntity.fields>,
  "seriesId" | "order" | "archived"
>;

/** One value per KPI and meeting. */
export function kpiValueId(kpiId: string, meetingId: string): string {
  return derivedId("kpiValue", kpiId, meetingId);
}
