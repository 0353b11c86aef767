import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";

import type { Routes } from "./routes";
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
    </Stack.Navigator>
  );
}
