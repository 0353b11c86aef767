import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Names the screen in a browser's tab, history and bookmarks. */
export function usePageTitle(title: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (title) navigation.setOptions({ title });
  }, [navigation, title]);
}
