import type { DeviceCalendar } from "@minutewell/ports/deviceCalendar";

export function createDeviceCalendar(): DeviceCalendar | null {
  return null;
}
