import {
  getFocusedRouteNameFromRoute,
  type Route,
} from "@react-navigation/native";

import type { Routes, TabName } from "./routes";

/** The tab that a screen belongs to in a wide window. Other screens fill the window. */
const sections: Partial<Record<keyof Routes, TabName>> = {
  Search: "Meetings",
  Meeting: "Meetings",
  MeetingForm: "Meetings",
  Minutes: "Meetings",
  SeriesKpis: "Kpis",
  NewKpi: "Kpis",
  Kpi: "Kpis",
  EditKpi: "Kpis",
};

export function sectionOf(route: Route<string>): TabName | undefined {
  if (route.name !== "Tabs") return sections[route.name as keyof Routes];
  return (getFocusedRouteNameFromRoute(route) ?? "Meetings") as TabName;
}
