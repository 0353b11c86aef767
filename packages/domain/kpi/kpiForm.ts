import { z } from "zod";

import { nameSchema } from "../record/fieldSchemas";
import { checkKpi, kpiValueTypes } from "./kpiRules";
import { currencySchema, type KpiDefinition } from "./kpiSchema";
import { readKpiValue } from "./kpiText";

const typedSchema = z.object({
  name: z.string(),
  valueType: z.enum(kpiValueTypes),
  currency: z.string(),
  yellowTarget: z.string(),
  greenTarget: z.string(),
  higherIsBetter: z.boolean(),
});

export type TypedKpi = z.input<typeof typedSchema>;

/** Turns what was typed into a KPI, or puts each broken rule beside its field. */
export function kpiFormSchema(
  locale: string,
): z.ZodType<KpiDefinition, TypedKpi> {
  return typedSchema.transform((typed, { issues }) => {
    function refuse(field: keyof TypedKpi, message = "invalidValue"): null {
      issues.push({ code: "custom", path: [field], message, input: typed });
      return null;
    }

    function parse(field: keyof TypedKpi, schema: z.ZodString): string | null {
      const { data, error } = schema.safeParse(typed[field]);
      return data ?? refuse(field, error?.issues[0]?.message);
    }

    const name = parse("name", nameSchema);
    const currency =
      typed.valueType === "amount" ? parse("currency", currencySchema) : null;
    const [yellowTarget, greenTarget] = (
      ["yellowTarget", "greenTarget"] as const
    ).map((field) => {
      const read = readKpiValue({ ...typed, currency }, typed[field], locale);
      return "value" in read ? read.value : refuse(field, read.problem);
    });
    if (issues.length > 0 || !name || !yellowTarget || !greenTarget) {
      return z.NEVER;
    }

    const kpi = { ...typed, name, currency, yellowTarget, greenTarget };
    const broken = checkKpi(kpi);
    if (broken) refuse("greenTarget", broken);
    return kpi;
  });
}
