import {
  sampleEvent,
  sampleInvitees,
  weekly,
} from "@minutewell/dev/app/sampleCalendars";
import { openTestDevice } from "@minutewell/dev/testing/testDevice";

import { connectCalendar, driveMeetings } from "./driveCalendar";

export const pipeline = sampleEvent("Pipeline", "2027-02-03T11:00Z", {
  invitees: sampleInvitees("Ben Okafor"),
});

/** 1, 8, 15 and 22 February. */
export const mondays = weekly(
  sampleEvent("Planning", "2027-02-01T10:00Z", {
    id: "42",
    invitees: sampleInvitees("Ben Okafor"),
  }),
  4,
);

/** Ana's device on 1 February. `cloud` imports as a server job would, into ordinary records. */
export async function openCalendarDevice() {
  const device = await openTestDevice("2027-02-01T08:00Z");
  return {
    ...device,
    ...driveMeetings(device),
    phone: connectCalendar(device.mirror),
    cloud: connectCalendar(device.edit, { source: "google" }),
  };
}
