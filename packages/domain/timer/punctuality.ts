import type { Meeting } from "../meeting/meetingSchema";

export function endedOnTime({
  endedAt,
  endAt,
}: Pick<Meeting, "endedAt" | "endAt">): boolean {
  return endedAt !== null && endedAt <= endAt;
}
