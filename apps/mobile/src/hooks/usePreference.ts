import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useCallback } from "react";

import { usePorts } from "../contexts/PortsContext";
import { useShowFailure } from "./useShowFailure";

/** A setting of this device; `undefined` until it has been read. */
export function usePreference<Value>(
  name: string,
  fallback: Value,
): [Value | undefined, (value: Value) => void] {
  const { keyValues } = usePorts();
  const queryClient = useQueryClient();
  const showFailure = useShowFailure();
  const key = `preference/${name}`;

  const { data, isError } = useQuery({
    queryKey: [key],
    queryFn: async (): Promise<Value> => {
      const stored = await keyValues.getItem(key);
      return stored === null ? fallback : JSON.parse(stored);
    },
    staleTime: Infinity,
  });

  const save = useCallback(
    (value: Value) => {
      queryClient.setQueryData([key], value);
      keyValues.setItem(key, JSON.stringify(value)).catch(showFailure);
    },
    [key, keyValues, queryClient, showFailure],
  );

  return [isError ? fallback : data, save];
}
