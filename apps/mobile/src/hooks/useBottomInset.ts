import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useKeyboardOpen } from "./useKeyboardOpen";

/** The room to leave for the home bar, which an open keyboard covers. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useKeyboardOpen() ? 0 : bottom;
}
