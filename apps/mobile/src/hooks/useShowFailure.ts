import { useCallback } from "react";

import { showError } from "../toast/toast";
import { useDescribeFailure } from "./useDescribeFailure";

/** Tells the user why something was not saved. */
export function useShowFailure(): (error: unknown) => void {
  const describe = useDescribeFailure();
  return useCallback((error) => showError(describe(error)), [describe]);
}
