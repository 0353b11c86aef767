import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useConfirmDiscard } from "./ConfirmProvider";

/** Asks before a form with unsaved input is left. Call the result once it is saved. */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const saved = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    saved.current = true;
  };
}
