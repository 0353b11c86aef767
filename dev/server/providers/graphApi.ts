import type {
  DateTimeTimeZone,
  Event as GraphEvent,
  TodoTask,
  TodoTaskList,
} from "@microsoft/microsoft-graph-types";
import { type Context, Hono } from "hono";

import type { ConsentBook } from "./consentBook";
import {
  addList,
  addTask,
  endOf,
  eventsBetween,
  listIn,
  type MailboxContext,
  type MailboxEvent,
  type MailboxList,
  type MailboxTask,
  pageOf,
  patchTask,
  taskIn,
} from "./mailbox";

function toTime(instant: number): DateTimeTimeZone {
  const dateTime = new Date(instant).toISOString().replace("Z", "0000");
  return { dateTime, timeZone: "UTC" };
}

function toEvent(event: MailboxEvent, own: string): GraphEvent {
  const { id, series, mark, guests = [] } = event;
  return {
    id: `${own}/${id}`,
    iCalUId: id,
    seriesMasterId: series?.id ?? null,
    subject: event.title,
    start: toTime(event.startAt),
    end: toTime(endOf(event)),
    isAllDay: mark === "allDay",
    isCancelled: mark === "cancelled",
    isOrganizer: true,
    responseStatus: { response: mark === "declined" ? mark : "organizer" },
    sensitivity: mark === "private" ? mark : "normal",
    organizer: { emailAddress: { address: own } },
    attendees: guests.map(({ name, email, isRoom }) => ({
      type: isRoom ? "resource" : "required",
      emailAddress: { name, address: email },
    })),
  };
}

function toList({ id, name }: MailboxList): object {
  return { id, displayName: name, isOwner: true } satisfies TodoTaskList;
}

function toTask({ id, title, done, extras }: MailboxTask): object {
  const status = done ? "completed" : "notStarted";
  return { ...extras, id, title, status } satisfies TodoTask;
}

async function write(c: Context, task: MailboxTask): Promise<Response> {
  const { title, status, ...extras } = await c.req.json();
  const due = extras.dueDateTime?.dateTime.slice(0, 10);
  const done = status && status === "completed";
  patchTask(task, { title, due, done, extras });
  return c.json(toTask(task), c.req.method === "POST" ? 201 : 200);
}

function paged(c: Context, all: object[]): Response {
  const { items, next } = pageOf(all, c.req.query("$skiptoken"));
  const link = new URL(c.req.url);
  link.searchParams.set("$skiptoken", next ?? "");
  return c.json({ value: items, "@odata.nextLink": next && link.href });
}

/** The parts of Microsoft Graph that Minutewell uses. */
export function createGraphApi({
  requireScope,
}: ConsentBook): Hono<MailboxContext> {
  const lists = "/v1.0/me/todo/lists";
  const tasks = `${lists}/:list/tasks`;
  return new Hono<MailboxContext>()
    .use("/v1.0/me/todo/*", requireScope("Tasks.ReadWrite"))
    .get("/v1.0/me/calendarView", requireScope("Calendars.ReadBasic"), (c) => {
      const { mailbox } = c.var;
      const { startDateTime, endDateTime } = c.req.query();
      const events = eventsBetween(mailbox, startDateTime, endDateTime).map(
        (event) => toEvent(event, mailbox.email),
      );
      return paged(c, events);
    })
    .get(lists, (c) => paged(c, c.var.mailbox.lists.map(toList)))
    .post(lists, async (c) => {
      const { displayName } = await c.req.json();
      return c.json(toList(addList(c.var.mailbox, displayName)), 201);
    })
    .get(tasks, (c) => {
      const showsDone = c.req.query("$filter") !== "status ne 'completed'";
      const shown = listIn(c).tasks.filter(
        ({ deleted, done }) => !deleted && (showsDone || !done),
      );
      return paged(c, shown.map(toTask));
    })
    .post(tasks, (c) => write(c, addTask(listIn(c))))
    .get(`${tasks}/:task`, (c) => c.json(toTask(taskIn(c))))
    .patch(`${tasks}/:task`, (c) => write(c, taskIn(c)))
    .delete(`${tasks}/:task`, (c) => {
      taskIn(c).deleted = true;
      return c.body(null, 204);
    });
}
