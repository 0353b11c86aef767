import { addDays, weekdayOf } from "../time/calendarDate";

export type DueGroup = "overdue" | "today" | "thisWeek" | "later";

/** `firstWeekday` is 0 where weeks begin on Sunday. */
export function dueGroupsOn(
  today: string,
  firstWeekday: number,
): (dueDate: string) => DueGroup {
  const weekEnd = addDays(today, (firstWeekday + 6 - weekdayOf(today)) % 7);
  return (dueDate) => {
    if (dueDate < today) return "overdue";
    if (dueDate === today) return "today";
    return dueDate <= weekEnd ? "thisWeek" : "later";
  };
}
