import { useWindowDimensions } from "react-native";

/** Whether there is room for the side rail and a list beside its detail. */
export function useIsWide(): boolean {
  return useWindowDimensions().width >= 768;
}
