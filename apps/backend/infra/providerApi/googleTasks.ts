import { tasks as openTasksApi, type tasks_v1 } from "@googleapis/tasks";
import type { TaskFields } from "@minutewell/domain/taskList/taskRule";

import {
  type ConnectedAccount,
  ProviderError,
  type Task,
  type TaskList,
  type TaskLists,
} from "../../port/providerApi";
import { askGoogle, type GoogleOptions, listFromGoogle } from "./googleClient";
import { required } from "./providerReplies";

type GoogleTask = tasks_v1.Schema$Task;

const LARGEST_PAGE = 100;

function toTask({ id, status, notes }: GoogleTask): Task {
  // A task has no field for an outside id, so the link in its notes carries it.
  const reference = /\/items#([\w-]+)/.exec(notes ?? "")?.[1] ?? null;
  return { id: required(id), done: status === "completed", reference };
}

function toBody({ title, dueDate, done }: Partial<TaskFields>): GoogleTask {
  return {
    title,
    // Google keeps only the date.
    due: dueDate && `${dueDate}T00:00:00.000Z`,
    ...(done === true && { status: "completed" }),
    ...(done === false && { status: "needsAction", completed: null }),
  };
}

function openList(
  { tasks }: tasks_v1.Tasks,
  account: ConnectedAccount,
  tasklist: string,
): TaskList {
  return {
    async read(which) {
      const query = {
        tasklist,
        maxResults: LARGEST_PAGE,
        // What is ticked in Google's own apps is also hidden.
        showCompleted: which === "all",
        showHidden: true,
      };
      const listed = await listFromGoogle<GoogleTask>(
        account,
        (bearer, pageToken) => tasks.list({ ...query, pageToken }, bearer),
      );
      return listed.map(toTask);
    },
    async find(task) {
      const found = await askGoogle(account, (bearer) =>
        tasks.get({ tasklist, task }, bearer),
      );
      if (found.deleted) throw new ProviderError("gone", "Task deleted");
      return toTask(found);
    },
    async create(fields, { url }) {
      const requestBody = { ...toBody(fields), notes: url };
      const { id } = await askGoogle(account, (bearer) =>
        tasks.insert({ tasklist, requestBody }, bearer),
      );
      return required(id);
    },
    async update(task, fields) {
      await askGoogle(account, (bearer) =>
        tasks.patch({ tasklist, task, requestBody: toBody(fields) }, bearer),
      );
    },
    remove: (task) =>
      askGoogle(account, (bearer) => tasks.delete({ tasklist, task }, bearer)),
  };
}

export function openGoogleTasks(
  options: GoogleOptions,
  account: ConnectedAccount,
): TaskLists {
  const api = openTasksApi({ ...options, version: "v1" });
  return {
    async read() {
      const lists = await listFromGoogle<tasks_v1.Schema$TaskList>(
        account,
        (bearer, pageToken) =>
          api.tasklists.list({ maxResults: LARGEST_PAGE, pageToken }, bearer),
      );
      return lists.map(({ id, title }) => ({
        id: required(id),
        name: title ?? "",
      }));
    },
    async create(title) {
      const { id } = await askGoogle(account, (bearer) =>
        api.tasklists.insert({ requestBody: { title } }, bearer),
      );
      return required(id);
    },
    open: (listId) => openList(api, account, listId),
  };
}
