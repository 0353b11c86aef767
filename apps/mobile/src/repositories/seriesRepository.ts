import type { RecordReader } from "@minutewell/domain/record/recordReader";
import { hasRule, placeOf } from "@minutewell/domain/series/occurrence";
import type { Repeat } from "@minutewell/domain/series/repeat";
import { toRepeat } from "@minutewell/domain/series/repeatRule";
import type { Series } from "@minutewell/domain/series/seriesSchema";
import {
  isStandingInvitee,
  readStanding,
} from "@minutewell/domain/series/standing";
import { topicsRepeatByDefault } from "@minutewell/domain/series/standingAgenda";

/** A series as one person sees it from one of its meetings. */
export type SeriesView = {
  series: Series;
  repeat: Repeat | null;
  /** Whether their edits of this meeting can hold for the following ones. */
  reachesFollowing: boolean;
  standingTopicIds: string[];
  topicsRepeat: boolean;
};

export async function readSeriesView(
  reader: RecordReader,
  meetingId: string,
  personId: string,
): Promise<SeriesView | null> {
  const meeting = await reader.get("meeting", meetingId);
  const series =
    meeting?.seriesId && (await reader.get("series", meeting.seriesId));
  if (!series) return null;
  const [isStanding, { topics }, topicsRepeat] = await Promise.all([
    isStandingInvitee(reader, series.id, personId),
    readStanding(reader, series.id),
    topicsRepeatByDefault(reader, series.id),
  ]);
  return {
    series,
    repeat: hasRule(series) ? toRepeat(series, placeOf(meeting, series)) : null,
    reachesFollowing: isStanding && meeting.status === "scheduled",
    standingTopicIds: topics.map(({ id }) => id),
    topicsRepeat,
  };
}
