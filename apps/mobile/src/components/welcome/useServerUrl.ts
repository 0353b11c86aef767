import { usePorts } from "../../contexts/PortsContext";
import { usePreference } from "../../hooks/usePreference";

/** The server to sign in to: null if none is known, and undefined until that has been read. */
export function useServerUrl(): [
  string | null | undefined,
  (url: string) => void,
] {
  const { preset } = usePorts().serverAddress;
  const [chosen, choose] = usePreference<string | null>("serverUrl", null);
  return [
    chosen === null ? preset : chosen,
    (url) => choose(url === preset ? null : url),
  ];
}
