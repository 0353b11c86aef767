import { hasRule } from "@minutewell/domain/series/occurrence";
import { dateAt, instantAt } from "@minutewell/domain/time/wallClock";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { useFormats } from "../../contexts/FormatsContext";
import type { MeetingDetail } from "../../repositories/meetingRepository";
import { useIsMe } from "../people/useIsMe";
import { RepeatFields } from "../series/RepeatFields";
import type { MeetingControl } from "./useMeetingForm";

function maySetRepeat(
  { meeting, seriesView }: MeetingDetail,
  isMe: (personId: string) => boolean,
): boolean {
  return seriesView
    ? seriesView.reachesFollowing && hasRule(seriesView.series)
    : !meeting.externalEventId && isMe(meeting.creatorId);
}

type Props = { control: MeetingControl; saved?: MeetingDetail };

export function MeetingRepeat({ control, saved }: Props): ReactNode {
  const { timeZone, today } = useFormats();
  const isMe = useIsMe();
  const { field } = useController({ control, name: "repeat" });
  const [date, start] = useWatch({ control, name: ["date", "start"] });
  if (saved && !maySetRepeat(saved, isMe)) return null;

  const startAt = instantAt(`${date ?? today}T${start ?? "12:00"}`, timeZone);
  return (
    <RepeatFields
      value={field.value}
      date={dateAt(startAt, saved?.seriesView?.series.timeZone ?? timeZone)}
      onChange={field.onChange}
    />
  );
}
