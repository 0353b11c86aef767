import type { AgendaTopic } from "../agenda/agendaTopicSchema";
import type { Meeting, Timer } from "../meeting/meetingSchema";
import type { RecordReader } from "../record/recordReader";
import { SECOND } from "../time/duration";

/** Where a meeting's timer stands in its agenda. */
export type TimerPosition = {
  meeting: Meeting;
  /** All topics, parked and removed ones too. */
  topics: AgendaTopic[];
  /** The topics that the timer can be on. */
  agenda: AgendaTopic[];
  timer: Timer;
  /** Null while the meeting's scheduled length is counted down. */
  topic: AgendaTopic | null;
  /** The topic's index in `agenda`; -1 without one. */
  place: number;
};

export function isOnAgenda({ parked, removed }: AgendaTopic): boolean {
  return !parked && !removed;
}

export function elapsedSeconds(timer: Timer, now: number): number {
  const running = timer.paused ? 0 : Math.max(0, now - timer.startedAt);
  return timer.bankedSeconds + Math.floor(running / SECOND);
}

/** A running timer that picks up the time of this topic, or of the whole meeting. */
export function timerOn(
  meeting: Meeting,
  topic: AgendaTopic | null,
  now: number,
): Timer {
  const sinceStart = Math.max(0, now - (meeting.startedAt ?? now));
  return {
    topicId: topic?.id ?? null,
    startedAt: now,
    bankedSeconds: topic?.actualSeconds ?? Math.floor(sinceStart / SECOND),
    paused: false,
  };
}

/** Who takes over when a topic leaves the agenda: the next one, or else the one before. */
export function successorOf(
  topics: AgendaTopic[],
  topicId: string,
): AgendaTopic | null {
  const place = topics.findIndex(({ id }) => id === topicId);
  return (
    topics.slice(place + 1).find(isOnAgenda) ??
    topics.slice(0, place).filter(isOnAgenda).at(-1) ??
    null
  );
}

// A topic can leave the agenda with no timer move, or with one that was dropped.
// Its successor has then run since that edit, which every device works out alike.
function followAgenda(meeting: Meeting, topics: AgendaTopic[]): Timer {
  const timer = meeting.timer ?? {
    ...timerOn(meeting, null, meeting.startedAt ?? meeting.startAt),
    paused: meeting.startedAt === null,
  };
  const left = topics.find(({ id }) => id === timer.topicId);
  if (!left || isOnAgenda(left)) return timer;

  const successor = successorOf(topics, left.id);
  const ends = [left, successor ?? left].map((each) => topics.indexOf(each));
  const leftAt = topics
    .slice(Math.min(...ends), Math.max(...ends) + 1)
    .filter((each) => !isOnAgenda(each))
    .map(
      ({ parked, editTimes }) => editTimes[parked ? "parked" : "removed"] ?? 0,
    );
  const since = Math.max(timer.startedAt, ...leftAt);
  return { ...timerOn(meeting, successor, since), paused: timer.paused };
}

export async function readTimerPosition(
  reader: RecordReader,
  meeting: Meeting,
): Promise<TimerPosition> {
  const topics = await reader.list("topicsOfMeeting", { key: meeting.id });
  const agenda = topics.filter(isOnAgenda);
  const timer = followAgenda(meeting, topics);
  const place = agenda.findIndex(({ id }) => id === timer.topicId);
  return {
    meeting,
    topics,
    agenda,
    timer,
    place,
    topic: agenda[place] ?? null,
  };
}

/** The time that a topic has had, up to now or to the meeting's end. */
export function spentSeconds(
  { meeting, timer }: TimerPosition,
  topic: AgendaTopic,
  now: number,
): number {
  if (topic.id === timer.topicId) {
    return elapsedSeconds(timer, meeting.endedAt ?? now);
  }
  return topic.id === meeting.timer?.topicId
    ? elapsedSeconds(meeting.timer, timer.startedAt)
    : topic.actualSeconds;
}
