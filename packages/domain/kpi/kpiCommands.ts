import { create, update } from "../change/change";
import type { Editor } from "../change/editor";
import { reorder } from "../change/reorder";
import { limits } from "../limits";
import { RuleError } from "../ruleError";
import { bandOf } from "./kpiRules";
import { type Kpi, type KpiDefinition, kpiValueId } from "./kpiSchema";

// Fields that are written together, so that two crossing edits never mix their targets.
const FIELD_GROUPS = [
  ["name"],
  ["valueType", "currency"],
  ["yellowTarget", "greenTarget", "higherIsBetter"],
] as const;

function requireRoom(kpis: Kpi[], added: number): void {
  const active = kpis.filter(({ archived }) => !archived);
  if (active.length + added > limits.kpisPerSeries) {
    throw new RuleError("tooManyKpis");
  }
}

/** Adds KPIs after those that the series has, and returns their ids. */
export async function addKpis(
  editor: Editor,
  seriesId: string,
  definitions: readonly KpiDefinition[],
): Promise<string[]> {
  const kpis = await editor.list("kpisOfSeries", { key: seriesId });
  requireRoom(kpis, definitions.length);
  const first = (kpis.at(-1)?.order ?? -1) + 1;
  const writes = definitions.map((definition, place) =>
    create("kpi", editor.newId(), {
      ...definition,
      seriesId,
      order: first + place,
    }),
  );
  await editor.change(writes);
  return writes.map(({ id }) => id);
}

/** Writes what differs from `shown`, the KPI as it was when its form was opened. */
export async function editKpi(
  editor: Editor,
  shown: Kpi,
  definition: KpiDefinition,
): Promise<void> {
  const edited = FIELD_GROUPS.filter((group) =>
    group.some((field) => definition[field] !== shown[field]),
  ).flat();
  if (edited.length === 0) return;
  const fields = edited.map((field) => [field, definition[field]]);
  await editor.change([update("kpi", shown.id, Object.fromEntries(fields))]);
}

/** Moves a KPI to where another one is now. */
export async function moveKpi(
  editor: Editor,
  kpiId: string,
  targetId: string,
): Promise<void> {
  const { seriesId } = await editor.require("kpi", kpiId);
  const kpis = await editor.list("kpisOfSeries", { key: seriesId });
  await editor.change(
    reorder(kpis, kpiId, targetId).map(({ id, order }) =>
      update("kpi", id, { order }),
    ),
  );
}

export async function setKpiArchived(
  editor: Editor,
  kpiId: string,
  archived: boolean,
): Promise<void> {
  const kpi = await editor.require("kpi", kpiId);
  if (kpi.archived === archived) return;
  if (!archived) {
    requireRoom(await editor.list("kpisOfSeries", { key: kpi.seriesId }), 1);
  }
  await editor.change([update("kpi", kpiId, { archived })]);
}

/** Replaces the meeting's value for this KPI. Null leaves it blank, which is not zero. */
export async function logKpiValue(
  editor: Editor,
  { kpiId, meetingId }: { kpiId: string; meetingId: string },
  value: string | null,
): Promise<void> {
  const id = kpiValueId(kpiId, meetingId);
  const logged = await editor.get("kpiValue", id);
  if (value === (logged && !logged.removed ? logged.value : null)) return;
  if (value === null) {
    await editor.change([update("kpiValue", id, { removed: true })]);
    return;
  }

  const kpi = await editor.require("kpi", kpiId);
  const { startAt: meetingStartAt } = await editor.require(
    "meeting",
    meetingId,
  );
  const fields = { value, band: bandOf(kpi, value), removed: false };
  await editor.change([
    create("kpiValue", id, { ...fields, kpiId, meetingId, meetingStartAt }),
    update("kpiValue", id, fields),
  ]);
}
