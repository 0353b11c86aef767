import { DAY, HOUR } from "@minutewell/domain/time/duration";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

import type { MailboxEvent } from "./mailbox";

const WEEK = 7 * DAY;

const guests = [
  { name: "Ana Ruiz", email: "ana@example.com" },
  { name: "Ben Okafor", email: "ben@example.com" },
  { name: "Priya Raman", email: "priya@partner.example.com" },
  { name: "Harbour room", email: "harbour@example.com", isRoom: true },
];

const samples = {
  google: { weekday: 2, series: "Customer success weekly", one: "Vendor demo" },
  microsoft: { weekday: 4, series: "Operations weekly", one: "Budget review" },
};

export function weekly(first: MailboxEvent, count: number): MailboxEvent[] {
  return Array.from({ length: count }, (_, week) => {
    const startAt = first.startAt + week * WEEK;
    const series = { id: first.id, originalStartAt: startAt };
    return { ...first, id: `${first.id}_${startAt}`, series, startAt };
  });
}

/** A series, a single event, one that both calendars hold, and three that an import leaves out. */
export function sampleEvents(provider: ProviderName): MailboxEvent[] {
  const { weekday, series, one } = samples[provider];
  const today = new Date();
  const sunday = today.setHours(0, 0, 0, 0) - today.getDay() * DAY;

  function event(title: string, day: number, hour: number): MailboxEvent {
    const startAt = sunday + day * DAY + hour * HOUR;
    return {
      id: title.replace(/\W/g, ""),
      title,
      startAt,
      minutes: 45,
      guests,
    };
  }
  return [
    ...weekly(event(series, weekday - 7, 11), 8),
    event(one, weekday + 7, 15),
    event("Quarterly planning", 10, 13),
    { ...event("Company offsite", 12, 0), mark: "allDay", minutes: 24 * 60 },
    { ...event("Optional training", 8, 16), mark: "declined" },
    { ...event("Dentist", 8, 8), mark: "private", guests: [] },
  ];
}
