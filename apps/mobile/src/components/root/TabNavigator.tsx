import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { useKeyboardOpen } from "../../hooks/useKeyboardOpen";
import type { TabName, TabRoutes } from "../../navigation/routes";
import { ItemsPage } from "../items/ItemsPage";
import { KpisPage } from "../kpis/KpisPage";
import { MeetingsPage } from "../meetings/MeetingsPage";
import { SettingsPage } from "../settings/SettingsPage";
import { ReturnBar } from "../timer/ReturnBar";
import { TabList } from "./TabList";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <BottomBar {...props} />}
    >
      <Tab.Screen
        name="Meetings"
        component={MeetingsPage}
        options={{ title: t("tabs.meetings") }}
      />
      <Tab.Screen
        name="Items"
        component={ItemsPage}
        options={{ title: t("tabs.items") }}
      />
      <Tab.Screen
        name="Kpis"
        component={KpisPage}
        options={{ title: t("tabs.kpis") }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsPage}
        options={{ title: t("tabs.settings") }}
      />
    </Tab.Navigator>
  );
}

function BottomBar({ state, navigation }: BottomTabBarProps): ReactNode {
  const wide = useIsWide();
  const typing = useKeyboardOpen();
  // Under another screen, the return bar would tick unseen.
  const shown = useIsFocused();
  if (wide || typing) return null;
  return (
    <>
      {shown && <ReturnBar />}
      <TabList
        current={state.routeNames[state.index] as TabName}
        onOpen={(name) => navigation.navigate(name)}
      />
    </>
  );
}

function TabScene({ children }: { children: ReactNode }): ReactNode {
  // In a browser, a tab that is merely covered would still take the keyboard's focus.
  const hidden = !useIsFocused() && Platform.OS === "web";
  return (
    <View style={{ flex: 1, display: hidden ? "none" : "flex" }}>
      {children}
    </View>
  );
}
