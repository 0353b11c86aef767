import type { ApiClient } from "@minutewell/sync/api/apiClient";
import { createApiClient } from "@minutewell/sync/api/apiClient";
import { useEffect, useRef } from "react";

import { usePorts } from "../../contexts/PortsContext";

type Attempts = {
  /** Calls back only while no later attempt has begun and the user has not moved on. */
  attempt<Result>(
    request: (api: ApiClient) => Promise<Result>,
    onResult: (result: Result, serverUrl: string) => unknown,
    onFailure: (error: unknown) => void,
  ): Promise<void>;
  abandon(): void;
};

export function useAttempt(
  serverUrl: string | null,
  askForServer: () => void,
): Attempts {
  const { transport } = usePorts().network;
  const latest = useRef(0);
  useEffect(() => () => void latest.current++, []);

  return {
    async attempt(request, onResult, onFailure) {
      if (!serverUrl) return askForServer();
      const mine = ++latest.current;
      try {
        const result = await request(createApiClient({ serverUrl, transport }));
        if (mine === latest.current) await onResult(result, serverUrl);
      } catch (error) {
        if (mine === latest.current) onFailure(error);
      }
    },
    abandon: () => void latest.current++,
  };
}
