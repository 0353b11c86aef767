import { addDays, weekdayOf } from "../time/calendarDate";

export type DueGroup = "overdue" | "today" | "thisWeek" | "later";

/** `firstWeekday` is 0 where weeks begin on Sunday. */
export function dueGroupOf(
  dueDate: string,
  today: string,
  firstWeekday: number,
): DueGroup {
  if (dueDate < today) return "overdue";
  if (dueDate === today) return "today";
  const daysLeft = (firstWeekday + 6 - weekdayOf(today)) % 7;
  return dueDate <= addDays(today, daysLeft) ? "thisWeek" : "later";
}
