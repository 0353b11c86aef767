import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import type { Routes } from "../../navigation/routes";
import { KpiPage } from "../kpis/detail/KpiPage";
import { EditKpiPage } from "../kpis/form/EditKpiPage";
import { NewKpiPage } from "../kpis/form/NewKpiPage";
import { SeriesKpisPage } from "../kpis/SeriesKpisPage";
import { LivePage } from "../live/LivePage";
import { MeetingPage } from "../meeting/MeetingPage";
import { MeetingFormPage } from "../meetingForm/MeetingFormPage";
import { MinutesPage } from "../minutes/MinutesPage";
import { SearchPage } from "../search/SearchPage";
import { TabNavigator } from "./TabNavigator";
import { WorkspaceFrame } from "./WorkspaceFrame";

const Stack = createNativeStackNavigator<Routes>();

export function WorkspaceNavigator(): ReactNode {
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      layout={({ state, children }) => (
        <WorkspaceFrame routes={state.routes}>{children}</WorkspaceFrame>
      )}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Search" component={SearchPage} />
      <Stack.Screen name="Meeting" component={MeetingPage} />
      <Stack.Screen name="MeetingForm" component={MeetingFormPage} />
      <Stack.Screen
        name="Live"
        component={LivePage}
        options={{ animation: "slide_from_bottom" }}
      />
      <Stack.Screen name="Minutes" component={MinutesPage} />
      <Stack.Screen name="SeriesKpis" component={SeriesKpisPage} />
      <Stack.Screen name="NewKpi" component={NewKpiPage} />
      <Stack.Screen name="Kpi" component={KpiPage} />
      <Stack.Screen name="EditKpi" component={EditKpiPage} />
    </Stack.Navigator>
  );
}
