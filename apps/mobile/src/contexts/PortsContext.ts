import type { DevicePorts } from "@minutewell/ports/devicePorts";
import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

export const PortsContext = createContext<DevicePorts | null>(null);

export function usePorts(): DevicePorts {
  return useRequiredContext(PortsContext);
}
