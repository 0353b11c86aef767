import { useWindowDimensions } from "react-native";

import { useTextScale } from "./useTextScale";

/** Whether text is so large for the window that a line holds only a few words. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 280;
}
