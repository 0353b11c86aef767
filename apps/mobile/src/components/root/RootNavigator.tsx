import { joinFacts } from "@minutewell/i18n/joinFacts";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { welcomeLinking, workspaceLinking } from "../../navigation/linking";
import type { Routes } from "../../navigation/routes";
import { useSession } from "../../session/SessionContext";
import { useTheme } from "../../theme/ThemeProvider";
import { OutboxProvider } from "../delivery/OutboxProvider";
import { RemindersProvider } from "../reminders/RemindersProvider";
import { WelcomePage } from "../welcome/WelcomePage";
import { WorkspaceNavigator } from "./WorkspaceNavigator";

const Stack = createNativeStackNavigator<Routes>();

export function RootNavigator(): ReactNode {
  const { t } = useTranslation();
  const { workspace } = useSession();
  const { background } = useTheme().colors;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: background }}
    >
      <SafeAreaView
        role="main"
        edges={["top", "left", "right"]}
        style={{ flex: 1 }}
      >
        <NavigationContainer
          // Nothing of one user's screens may outlive them.
          key={workspace?.personId}
          linking={workspace ? workspaceLinking : welcomeLinking}
          theme={{
            ...DefaultTheme,
            colors: { ...DefaultTheme.colors, background },
          }}
          documentTitle={{
            formatter: (options) => joinFacts(options?.title, t("appName")),
          }}
        >
          {workspace ? (
            <RemindersProvider>
              <OutboxProvider>
                <WorkspaceNavigator />
              </OutboxProvider>
            </RemindersProvider>
          ) : (
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Welcome" component={WelcomePage} />
            </Stack.Navigator>
          )}
        </NavigationContainer>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}
