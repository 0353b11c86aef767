import { groupBy } from "@minutewell/domain/groupBy";
import { idSchema } from "@minutewell/domain/record/fieldSchemas";
import type { TaskPairing } from "@minutewell/domain/taskList/taskRule";

import {
  isFault,
  type Task,
  type TaskList,
  type TaskLists,
} from "../../port/providerApi";

const LIST_NAME = "Minutewell";

export type TaskMemory = {
  listId: string;
  /** By item id. */
  pairings: Record<string, TaskPairing>;
};

type Reading = { memory: TaskMemory; list: TaskList; listed: Task[] };

export function unlessGone<Result>(
  request: Promise<Result>,
): Promise<Result | undefined> {
  return request.catch((error: unknown) => {
    if (isFault(error, "gone")) return undefined;
    throw error;
  });
}

/** Names the user too, so that two who connect one account leave each other's tasks alone. */
export function referenceTo(userId: string, itemId: string): string {
  return `${userId.slice(-8)}-${itemId}`;
}

/**
 * Finds or makes the list. Completed tasks pile up for years, so they are read
 * only when one of ours may be among them unremembered.
 */
export async function readTaskList(
  lists: TaskLists,
  earlier: TaskMemory | null,
  isRetry: boolean,
): Promise<Reading> {
  if (earlier) {
    const list = lists.open(earlier.listId);
    const listed = await unlessGone(list.read(isRetry ? "all" : "open"));
    if (listed) return { memory: structuredClone(earlier), list, listed };
  }
  const named = (await lists.read()).find(({ name }) => name === LIST_NAME);
  const listId = named?.id ?? (await lists.create(LIST_NAME));
  const list = lists.open(listId);
  const listed = named ? await list.read("all") : [];
  return { memory: { listId, pairings: {} }, list, listed };
}

/** The user's tasks by item id. `twins` come from a write that timed out and arrived after its retry. */
export function sortTasks(
  { memory: { pairings }, listed }: Reading,
  userId: string,
): { tasks: Map<string, Task>; twins: Task[] } {
  const prefix = referenceTo(userId, "");
  const pairedItems = new Map(
    Object.entries(pairings).map(([itemId, { taskId }]) => [taskId, itemId]),
  );
  function itemIdOf({ id, reference }: Task): string | undefined {
    const named =
      reference?.startsWith(prefix) && reference.slice(prefix.length);
    return pairedItems.get(id) ?? idSchema.safeParse(named).data;
  }

  const tasks = new Map<string, Task>();
  const twins: Task[] = [];
  for (const [itemId, group] of groupBy(listed, itemIdOf)) {
    if (!itemId) continue;
    const open = group.filter(({ done }) => !done);
    const task =
      group.find(({ id }) => pairedItems.has(id)) ?? open[0] ?? group[0];
    tasks.set(itemId, task);
    twins.push(...open.filter(({ id }) => id !== task.id));
  }
  return { tasks, twins };
}
