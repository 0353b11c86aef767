import type { LinkingOptions } from "@react-navigation/native";

import type { Routes } from "./routes";

const prefixes = ["minutewell://"];

export const welcomeLinking: LinkingOptions<Routes> = {
  prefixes,
  config: {
    initialRouteName: "Welcome",
    screens: { Welcome: { path: "", alias: ["invitation"] } },
  },
};

export const workspaceLinking: LinkingOptions<Routes> = {
  prefixes,
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: {
        screens: {
          Meetings: "meetings",
          Items: "items",
          Kpis: "kpis",
          Settings: { path: "settings", alias: ["invitation"] },
        },
      },
      Search: "search",
      Meeting: "meetings/:meetingId",
      MeetingForm: "plan/:meetingId?",
      Live: "meetings/:meetingId/live",
      Minutes: "meetings/:meetingId/minutes",
      SeriesKpis: "series/:seriesId",
      NewKpi: "series/:seriesId/new-kpi",
      Kpi: "kpis/:kpiId",
      EditKpi: "kpis/:kpiId/edit",
    },
  },
};
