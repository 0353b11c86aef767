import { randomUUID } from "node:crypto";

import { MINUTE } from "@minutewell/domain/time/duration";
import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";

export type MailboxEvent = {
  /** Of this occurrence. */
  id: string;
  series?: { id: string; originalStartAt: number };
  title: string;
  startAt: number;
  minutes: number;
  guests?: { name: string; email: string; isRoom?: boolean }[];
  mark?: "allDay" | "cancelled" | "declined" | "private";
};

export type MailboxTask = {
  id: string;
  title: string;
  due?: string;
  done: boolean;
  deleted?: boolean;
  /** What the provider stores beside these, in its own shape. */
  extras?: object;
};

export type MailboxList = { id: string; name: string; tasks: MailboxTask[] };

/** What one account holds at one stand-in. */
export type Mailbox = {
  email: string;
  events: MailboxEvent[];
  lists: MailboxList[];
};

export type MailboxContext = { Variables: { mailbox: Mailbox } };

const PAGE_SIZE = 5;

/** Small pages, of which every second one is empty, as either provider's may be. */
export function pageOf<Item>(
  all: Item[],
  token = "0",
): { items: Item[]; next: string | undefined } {
  const page = Number(token);
  const start = Math.ceil(page / 2) * PAGE_SIZE;
  const end = start + (page % 2 === 0 ? PAGE_SIZE : 0);
  return {
    items: all.slice(start, end),
    next: end < all.length ? String(page + 1) : undefined,
  };
}

export function endOf({ startAt, minutes }: MailboxEvent): number {
  return startAt + minutes * MINUTE;
}

export function eventsBetween(
  { events }: Mailbox,
  from = "",
  before = "",
): MailboxEvent[] {
  return events.filter(
    (event) =>
      endOf(event) > Date.parse(from) && event.startAt < Date.parse(before),
  );
}

function orNotFound<Found>(found: Found | undefined): Found {
  if (found) return found;
  throw new HTTPException(404);
}

export function listIn(c: Context<MailboxContext>): MailboxList {
  const { lists } = c.var.mailbox;
  return orNotFound(lists.find(({ id }) => id === c.req.param("list")));
}

export function taskIn(
  c: Context<MailboxContext>,
  { evenDeleted = false } = {},
): MailboxTask {
  const task = listIn(c).tasks.find(({ id }) => id === c.req.param("task"));
  return orNotFound(evenDeleted || !task?.deleted ? task : undefined);
}

/** Fields that a request leaves out keep their value. */
export function patchTask(
  task: MailboxTask,
  { title, due, done, extras }: Partial<MailboxTask>,
): MailboxTask {
  task.title = title ?? task.title;
  task.due = due ?? task.due;
  task.done = done ?? task.done;
  task.extras = { ...task.extras, ...extras };
  return task;
}

export function addTask(list: MailboxList): MailboxTask {
  const task = { id: randomUUID(), title: "", done: false };
  list.tasks.push(task);
  return task;
}

export function addList({ lists }: Mailbox, name: string): MailboxList {
  const list = { id: randomUUID(), name, tasks: [] };
  lists.push(list);
  return list;
}
