import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

export function useOpenOwed(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.navigate(
        "Tabs",
        { screen: "Items", params: { side: "iOwe" } },
        { pop: true },
      ),
    [navigation],
  );
}
