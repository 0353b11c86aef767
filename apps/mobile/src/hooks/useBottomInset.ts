import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsWide } from "./useIsWide";
import { useKeyboardOpen } from "./useKeyboardOpen";

/** The room to leave for the home bar, unless the keyboard or the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const aboveTabBar = !useIsWide() && inTab;
  return useKeyboardOpen() || aboveTabBar ? 0 : bottom;
}
