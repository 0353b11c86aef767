import type { KpiDefinition } from "@minutewell/domain/kpi/kpiSchema";

export type Colleague = "ana" | "ben" | "cleo";

export const topics = [
  { title: "Scorecard", plannedMinutes: 5 },
  { title: "Sales pipeline", plannedMinutes: 10 },
  { title: "Hiring", plannedMinutes: 10 },
  { title: "Customer support", plannedMinutes: 10 },
  { title: "Wrap-up", plannedMinutes: 5 },
] as const;

type Topic = (typeof topics)[number]["title"];

/** A value for each week, the oldest first. */
export const kpis: (KpiDefinition & { values: number[] })[] = [
  {
    name: "New revenue",
    valueType: "amount",
    currency: "USD",
    yellowTarget: "30000",
    greenTarget: "40000",
    higherIsBetter: true,
    values: [
      26400, 28900, 31200, 29500, 33800, 36100, 34700, 38900, 41300, 39200,
      42800, 44100, 46500,
    ],
  },
  {
    name: "Qualified leads",
    valueType: "number",
    currency: null,
    yellowTarget: "40",
    greenTarget: "60",
    higherIsBetter: true,
    values: [52, 58, 63, 61, 66, 59, 48, 37, 44, 51, 62, 57, 54],
  },
  {
    name: "Replies within a day",
    valueType: "percent",
    currency: null,
    yellowTarget: "50",
    greenTarget: "80",
    higherIsBetter: true,
    values: [38, 41, 45, 40, 42, 48, 55, 53, 62, 65, 74, 71, 85],
  },
  {
    name: "Open support tickets",
    valueType: "number",
    currency: null,
    yellowTarget: "60",
    greenTarget: "35",
    higherIsBetter: false,
    values: [31, 34, 39, 45, 52, 61, 74, 82, 79, 73, 70, 66, 63],
  },
];

/** `week` counts from 1 to 13; the last was a week ago. */
export const notes: [
  week: number,
  topic: Topic,
  by: Colleague,
  body: string,
  kind?: "decision",
][] = [
  [
    1,
    "Scorecard",
    "ana",
    "We track these four numbers every week.",
    "decision",
  ],
  [2, "Sales pipeline", "ben", "Fabrikam asked for a pilot with 40 seats."],
  [3, "Hiring", "cleo", "Two strong candidates for the design role."],
  [
    4,
    "Sales pipeline",
    "ben",
    "Contoso slipped to next quarter: budget freeze.",
  ],
  [
    5,
    "Customer support",
    "cleo",
    "Most new tickets are about the invoice export.",
  ],
  [
    6,
    "Customer support",
    "ana",
    "Fix the invoice export before any new feature.",
    "decision",
  ],
  [
    7,
    "Sales pipeline",
    "ben",
    "The webinar brought fewer leads than the last one.",
  ],
  [8, "Hiring", "ana", "Offer the design role to Mira.", "decision"],
  [9, "Sales pipeline", "ben", "Fabrikam signed. First week above target."],
  [
    10,
    "Customer support",
    "cleo",
    "Saved replies cut the first response to nine hours.",
  ],
  [
    11,
    "Sales pipeline",
    "ben",
    "Contoso is back, and wants a three-year price.",
  ],
  [
    12,
    "Sales pipeline",
    "ana",
    "No discount above 12% without a two-year term.",
    "decision",
  ],
  [13, "Scorecard", "ben", "Best revenue week so far, mostly from upgrades."],
  [13, "Customer support", "cleo", "The backlog has doubled in three months."],
  [13, "Hiring", "ana", "Hire two support engineers first.", "decision"],
];

type Item = {
  week: number;
  topic: Topic;
  owner: Colleague;
  title: string;
  /** Days from today. An item without it was done in time. */
  dueIn?: number;
};

export const items: Item[] = [
  {
    week: 2,
    topic: "Sales pipeline",
    owner: "ben",
    title: "Scope the Fabrikam pilot",
  },
  {
    week: 6,
    topic: "Customer support",
    owner: "cleo",
    title: "List the invoice export faults",
  },
  { week: 8, topic: "Hiring", owner: "ana", title: "Send Mira the offer" },
  {
    week: 11,
    topic: "Sales pipeline",
    owner: "ben",
    title: "Send Contoso the revised quote",
    dueIn: -3,
  },
  {
    week: 13,
    topic: "Hiring",
    owner: "ana",
    title: "Approve the hiring budget",
    dueIn: 0,
  },
  {
    week: 13,
    topic: "Hiring",
    owner: "cleo",
    title: "Post both support roles",
    dueIn: 4,
  },
];
