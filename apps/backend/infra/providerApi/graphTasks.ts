import type { TodoTask, TodoTaskList } from "@microsoft/microsoft-graph-types";
import type { TaskFields } from "@minutewell/domain/taskList/taskRule";
import { cleanLine } from "@minutewell/domain/text/cleanText";

import type {
  ConnectedAccount,
  Task,
  TaskList,
  TaskLists,
} from "../../port/providerApi";
import type { GraphClient } from "./graphClient";
import { required } from "./providerReplies";

const LONGEST_TITLE = 255;
// Without a page size, To Do may cut a list short and give no next link.
const PAGED = { $top: "100" };
const APPLICATION = "Minutewell";

function fitTitle(title: string): string {
  if (title.length <= LONGEST_TITLE) return title;
  return `${cleanLine(title.slice(0, LONGEST_TITLE - 1))}…`;
}

function toTask({ id, status, linkedResources }: TodoTask): Task {
  const link = linkedResources?.find(
    ({ applicationName }) => applicationName === APPLICATION,
  );
  const reference = link?.externalId ?? null;
  return { id: required(id), done: status === "completed", reference };
}

function toBody(
  { title, dueDate, done }: Partial<TaskFields>,
  timeZone: string,
): TodoTask {
  return {
    title: title && fitTitle(title),
    // To Do stores an instant, so midnight in any other zone may show as another day.
    ...(dueDate && {
      dueDateTime: { dateTime: `${dueDate}T00:00:00`, timeZone },
    }),
    ...(done !== undefined && { status: done ? "completed" : "notStarted" }),
  };
}

function openList(
  { list, send }: GraphClient,
  listId: string,
  timeZone: string,
): TaskList {
  const path = `todo/lists/${encodeURIComponent(listId)}/tasks`;
  const pathOf = (id: string): string => `${path}/${encodeURIComponent(id)}`;
  return {
    async read(which) {
      const listed = await list<TodoTask>(path, {
        ...PAGED,
        $expand: "linkedResources",
        ...(which === "open" && { $filter: "status ne 'completed'" }),
      });
      return listed.map(toTask);
    },
    find: async (id) => toTask(await send("GET", pathOf(id))),
    async create(fields, { reference, url }) {
      const link = {
        applicationName: APPLICATION,
        displayName: APPLICATION,
        externalId: reference,
        webUrl: url,
      };
      const task = { ...toBody(fields, timeZone), linkedResources: [link] };
      return required((await send<TodoTask>("POST", path, task)).id);
    },
    update: (id, fields) => send("PATCH", pathOf(id), toBody(fields, timeZone)),
    remove: (id) => send("DELETE", pathOf(id)),
  };
}

export function openGraphTasks(
  graph: GraphClient,
  { timeZone }: ConnectedAccount,
): TaskLists {
  return {
    async read() {
      const lists = await graph.list<TodoTaskList>("todo/lists", PAGED);
      // A colleague's list of the same name may be shared with this user.
      return lists.flatMap(({ id, displayName, isOwner }) =>
        isOwner === false ? [] : { id: required(id), name: displayName ?? "" },
      );
    },
    async create(displayName) {
      const created: TodoTaskList = await graph.send("POST", "todo/lists", {
        displayName,
      });
      return required(created.id);
    },
    open: (listId) => openList(graph, listId, timeZone),
  };
}
