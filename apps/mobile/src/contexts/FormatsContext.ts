import type { Formats } from "@minutewell/i18n/formats";
import type { RegionSettings } from "@minutewell/ports/region";
import { createContext } from "react";

import { useRequiredContext } from "./useRequiredContext";

type DeviceFormats = Formats & RegionSettings & { today: string };

export const FormatsContext = createContext<DeviceFormats | null>(null);

export function useFormats(): DeviceFormats {
  return useRequiredContext(FormatsContext);
}
