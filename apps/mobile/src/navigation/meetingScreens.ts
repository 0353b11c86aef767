/** Where a meeting of each status opens. */
export const meetingScreens = {
  scheduled: "Meeting",
  live: "Live",
  ended: "Minutes",
} as const;
