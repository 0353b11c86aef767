import type { calendar_v3 } from "@googleapis/calendar";
import type { tasks_v1 } from "@googleapis/tasks";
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

const SCOPES = "https://www.googleapis.com/auth";

function toEvent(event: MailboxEvent, own: string): calendar_v3.Schema$Event {
  const { id, series, mark, guests = [] } = event;
  const self = { email: own, self: true };
  function toTime(instant: number): calendar_v3.Schema$EventDateTime {
    const dateTime = new Date(instant).toISOString();
    return mark === "allDay" ? { date: dateTime.slice(0, 10) } : { dateTime };
  }
  if (mark === "cancelled") return { id, status: mark };
  return {
    id,
    iCalUID: `${series?.id ?? id}@google.com`,
    recurringEventId: series?.id,
    originalStartTime: series && toTime(series.originalStartAt),
    status: "confirmed",
    summary: event.title,
    start: toTime(event.startAt),
    end: toTime(endOf(event)),
    visibility: mark === "private" ? mark : undefined,
    organizer: self,
    attendees: [
      { ...self, responseStatus: mark === "declined" ? mark : "accepted" },
      ...guests.map(({ name, email, isRoom }) => ({
        displayName: name,
        email,
        resource: isRoom,
      })),
    ],
  };
}

function toList({ id, name }: MailboxList): tasks_v1.Schema$TaskList {
  return { id, title: name };
}

function toTask({ done, due, extras, ...task }: MailboxTask): object {
  return {
    ...extras,
    ...task,
    due: due && `${due}T00:00:00.000Z`,
    status: done ? "completed" : "needsAction",
  } satisfies tasks_v1.Schema$Task;
}

async function write(c: Context, task: MailboxTask): Promise<Response> {
  const { title, due, status, ...extras } = await c.req.json();
  const done = status && status === "completed";
  patchTask(task, { title, due: due?.slice(0, 10), done, extras });
  return c.json(toTask(task));
}

function paged(c: Context, kind: string, all: object[]): Response {
  const { items, next } = pageOf(all, c.req.query("pageToken"));
  return c.json({ kind, nextPageToken: next, ...(items[0] && { items }) });
}

/** The parts of Calendar v3 and Tasks v1 that Minutewell uses. */
export function createGoogleApi({
  requireScope,
}: ConsentBook): Hono<MailboxContext> {
  const lists = "/tasks/v1/users/@me/lists";
  const tasks = "/tasks/v1/lists/:list/tasks";
  const findTask = (c: Context): MailboxTask =>
    taskIn(c, { evenDeleted: true });
  return new Hono<MailboxContext>()
    .use(
      "/calendar/*",
      requireScope(`${SCOPES}/calendar.events.owned.readonly`),
    )
    .use("/tasks/*", requireScope(`${SCOPES}/tasks`))
    .get("/calendar/v3/calendars/primary/events", (c) => {
      const { mailbox } = c.var;
      const { timeMin, timeMax } = c.req.query();
      const events = eventsBetween(mailbox, timeMin, timeMax).map((event) =>
        toEvent(event, mailbox.email),
      );
      return paged(c, "calendar#events", events);
    })
    .get(lists, (c) =>
      paged(c, "tasks#taskLists", c.var.mailbox.lists.map(toList)),
    )
    .post(lists, async (c) =>
      c.json(toList(addList(c.var.mailbox, (await c.req.json()).title))),
    )
    .get(tasks, (c) => {
      const { showCompleted, showHidden } = c.req.query();
      const showsDone = showCompleted !== "false" && showHidden === "true";
      const shown = listIn(c).tasks.filter(
        ({ deleted, done }) => !deleted && (showsDone || !done),
      );
      return paged(c, "tasks#tasks", shown.map(toTask));
    })
    .post(tasks, (c) => write(c, addTask(listIn(c))))
    .get(`${tasks}/:task`, (c) => c.json(toTask(findTask(c))))
    .patch(`${tasks}/:task`, (c) => write(c, findTask(c)))
    .delete(`${tasks}/:task`, (c) => {
      findTask(c).deleted = true;
      return c.body(null, 204);
    });
}
