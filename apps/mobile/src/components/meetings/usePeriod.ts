import { create } from "zustand";

import { useWorkspace } from "../../session/WorkspaceContext";

export const periods = ["upcoming", "past"] as const;

export type Period = (typeof periods)[number];

// Outside the list, which is built anew when a tablet turns or a screen fills the window.
const usePeriods = create<Record<string, Period>>(() => ({}));

export function usePeriod(): [Period, (period: Period) => void] {
  const { personId } = useWorkspace();
  return [
    usePeriods((chosen) => chosen[personId] ?? "upcoming"),
    (period) => usePeriods.setState({ [personId]: period }),
  ];
}
