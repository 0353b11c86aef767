import type { KpiDefinition } from "../kpi/kpiSchema";

/** Topics with their minutes, and KPIs with their type, yellow and green target. Names are text keys. */
export const templates = [
  {
    key: "scorecard",
    topics: [
      ["checkIn", 5],
      ["scorecard", 10],
      ["lastActions", 5],
      ["priorities", 10],
      ["issues", 25],
      ["recap", 5],
    ],
    kpis: [
      ["revenue", "amount", "80000", "100000"],
      ["prioritiesOnTrack", "percent", "60", "80"],
      ["escalations", "number", "5", "2"],
    ],
  },
  {
    key: "pipeline",
    topics: [
      ["forecast", 5],
      ["wonAndLost", 5],
      ["closing", 15],
      ["atRisk", 15],
      ["nextSteps", 5],
    ],
    kpis: [
      ["pipelineValue", "amount", "200000", "300000"],
      ["newOpportunities", "number", "5", "10"],
      ["winRate", "percent", "20", "30"],
    ],
  },
  {
    key: "project",
    topics: [
      ["progress", 5],
      ["milestones", 5],
      ["risks", 10],
      ["decisions", 5],
      ["nextSteps", 5],
    ],
    kpis: [
      ["milestonesOnTime", "percent", "75", "90"],
      ["blockers", "number", "3", "1"],
      ["daysBehind", "number", "5", "0"],
    ],
  },
  {
    key: "oneToOne",
    topics: [
      ["checkIn", 5],
      ["yourTopics", 10],
      ["obstacles", 5],
      ["feedback", 5],
      ["nextSteps", 5],
    ],
    kpis: [
      ["energy", "number", "5", "7"],
      ["goalsOnTrack", "percent", "60", "80"],
    ],
  },
] as const satisfies {
  key: string;
  topics: [string, number][];
  kpis: [string, KpiDefinition["valueType"], string, string][];
}[];

export type Template = (typeof templates)[number];

type SuggestedKpi = Template["kpis"][number];

export function suggestedKpis(
  { kpis }: Template,
  nameOf: (key: SuggestedKpi[0]) => string,
  currency: string,
): KpiDefinition[] {
  return kpis.map(([key, valueType, yellowTarget, greenTarget]) => ({
    name: nameOf(key),
    valueType,
    currency: valueType === "amount" ? currency : null,
    yellowTarget,
    greenTarget,
    higherIsBetter: Number(greenTarget) > Number(yellowTarget),
  }));
}
