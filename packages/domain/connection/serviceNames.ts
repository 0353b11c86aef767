import { taskProviders } from "../taskList/taskLinkSchema";

/** What a user can connect: two calendars, named as their meetings' source, and two task lists. */
export const serviceNames = ["google", "m365", ...taskProviders] as const;

export type ServiceName = (typeof serviceNames)[number];
