import type { EntityName } from "../record/entityDefinition";
import type { AnyRecord } from "../record/entityRegistry";
import type { RecordReader } from "../record/recordReader";
import type { RuleCode } from "../ruleError";
import { checkRange } from "./kpiRules";
import type { Kpi, KpiValue } from "./kpiSchema";

export async function isTypeLocked(
  reader: Pick<RecordReader, "list">,
  kpiId: string,
): Promise<boolean> {
  const values = await reader.list("valuesOfKpi", { key: kpiId, limit: 1 });
  return values.length > 0;
}

type Records = Pick<RecordReader, "list"> & {
  read(entity: EntityName, id: string): Promise<AnyRecord | undefined>;
};

/** The rules between a KPI and its values, which neither record can check alone. */
export async function checkKpiEdit(
  records: Records,
  entity: EntityName,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Promise<RuleCode | null> {
  if (entity === "kpi" && before && before.valueType !== after.valueType) {
    return (await isTypeLocked(records, after.id)) ? "kpiTypeLocked" : null;
  }
  if (entity !== "kpiValue" || after.removed) return null;
  const { kpiId, value } = after as KpiValue;
  const kpi = (await records.read("kpi", kpiId)) as Kpi | undefined;
  return kpi ? checkRange(kpi.valueType, value) : "recordGone";
}
