import { useFocusKeeper } from "./components/root/useFocusKeeper";
import "../global.css";

import { createI18n } from "@minutewell/i18n/i18n";
import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { type ReactNode, useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ConfirmProvider } from "./components/common/ConfirmProvider";
import { ToastHost } from "./components/common/ToastHost";
import { CrashBoundary } from "./components/root/CrashBoundary";
import { FormatsProvider } from "./components/root/FormatsProvider";
import { RootNavigator } from "./components/root/RootNavigator";
import { SessionProvider } from "./components/root/SessionProvider";
import { UpdateNotice } from "./components/root/UpdateNotice";
import { PortsContext } from "./contexts/PortsContext";
import { ThemeProvider } from "./theme/ThemeProvider";
import { ThemeScope } from "./theme/ThemeScope";

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // By default both would wait for a network that most of them never use.
      queries: { networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
}

export function App({ ports }: { ports: DevicePorts }): ReactNode {
  const [i18n] = useState(createI18n);
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  return (
    <PortsContext value={ports}>
      <I18nextProvider i18n={i18n}>
        <QueryClientProvider client={queryClient}>
          <FormatsProvider>
            <ThemeProvider>
              <AppSurface />
            </ThemeProvider>
          </FormatsProvider>
        </QueryClientProvider>
      </I18nextProvider>
    </PortsContext>
  );
}

function AppSurface(): ReactNode {
  useFocusKeeper();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeScope>
          <CrashBoundary>
            <ConfirmProvider>
              <SessionProvider>
                <RootNavigator />
              </SessionProvider>
            </ConfirmProvider>
          </CrashBoundary>
          <ToastHost />
          <UpdateNotice />
        </ThemeScope>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
