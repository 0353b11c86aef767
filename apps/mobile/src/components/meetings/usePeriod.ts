import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs";
import { useEffect, useLayoutEffect } from "react";
import { create } from "zustand";

import type { TabRoutes } from "../../navigation/routes";

export const periods = ["upcoming", "past"] as const;

export type Period = (typeof periods)[number];

export type MeetingsPageProps = BottomTabScreenProps<TabRoutes, "Meetings">;

// In a wide window the list stands outside the tab, so the tab's route cannot hold this alone.
const useChosen = create<Period>(() => "upcoming");

export function usePeriod(): [Period, (period: Period) => void] {
  return [useChosen(), useChosen.setState];
}

export function usePeriodInUrl({ route, navigation }: MeetingsPageProps): void {
  const inUrl = route.params?.period === "past" ? "past" : "upcoming";
  useLayoutEffect(() => useChosen.setState(inUrl), [inUrl]);
  useEffect(
    () =>
      useChosen.subscribe((period) =>
        navigation.replaceParams(period === "past" ? { period } : {}),
      ),
    [navigation],
  );
}
