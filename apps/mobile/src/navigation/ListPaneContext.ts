import {
  CommonActions,
  type Route,
  useNavigation,
} from "@react-navigation/native";
import { createContext, useContext } from "react";

import type { Routes } from "./routes";

/** Inside a list that stands beside its detail: the route that is open there. */
export const ListPaneContext = createContext<Route<string> | null>(null);

/** Opens a row's screen: over the list on a phone, in place of the last one beside it. */
export function useOpenDetail(): <Name extends keyof Routes>(
  name: Name,
  params: Routes[Name],
) => void {
  const navigation = useNavigation();
  const beside = useContext(ListPaneContext);
  // With no detail open, the state below would be that of the tabs, not the stack.
  const replaces = beside !== null && beside.name !== "Tabs";
  return (name, params) =>
    navigation.dispatch((state) =>
      replaces
        ? CommonActions.reset({
            index: 1,
            routes: [
              ...state.routes.slice(0, 1),
              { name, params },
            ] as Route<string>[],
          })
        : CommonActions.navigate(name, params),
    );
}
