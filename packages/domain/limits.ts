export const limits = {
  titleLength: 300,
  noteLength: 20_000,
  emailLength: 254,
  topicMinutes: 240,
  topicsPerMeeting: 200,
  participantsPerMeeting: 500,
  repeatCount: 999,
  kpisPerSeries: 100,
  attachmentBytes: 25 * 1024 * 1024,
  changesPerPush: 1_000,
  bytesPerPush: 4 * 1024 * 1024,
} as const;
