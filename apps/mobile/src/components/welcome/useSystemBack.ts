import { useEffect } from "react";
import { BackHandler, Platform } from "react-native";

/** Welcome's steps are not routes, so Android's Back would otherwise close the app. */
export function useSystemBack(goBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!goBack || Platform.OS !== "android") return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, [goBack]);
}
