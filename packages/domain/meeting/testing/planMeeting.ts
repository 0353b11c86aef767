import { actingOn, openTestDevice } from "@minutewell/dev/testing/testDevice";

import { MINUTE } from "../../time/duration";
import { createMeeting } from "../meetingCommands";

/** A device with one half-hour meeting. `run(command, ...input)` edits; `plan` adds more meetings. */
export async function planMeeting(fields = {}) {
  const device = await openTestDevice();
  const run = actingOn(device);
  const plan = ({ startAt = device.clock.now(), ...rest }) =>
    run(createMeeting, {
      title: "Weekly",
      startAt,
      endAt: startAt + 30 * MINUTE,
      ...rest,
    });
  return { ...device, run, plan, meetingId: await plan(fields) };
}
