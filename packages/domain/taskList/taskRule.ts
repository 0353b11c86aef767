import type { ActionItem } from "../actionItem/actionItemSchema";
import { DAY } from "../time/duration";

// For so long, unticking a task reopens its item.
const FOLLOWED_WHEN_DONE = 90 * DAY;

export type TaskFields = { title: string; dueDate: string; done: boolean };

/** An item as it was when its task last matched it. */
export type TaskPairing = TaskFields & {
  /** Null once the user has deleted the task. */
  taskId: string | null;
  statusEditedAt: number;
};

/** One action item, as Minutewell and the user's task list have it. */
export type TaskMatch = {
  /** Missing if it was removed or is someone else's. */
  item: ActionItem | undefined;
  task: { id: string; done: boolean } | undefined;
  pairing: TaskPairing | undefined;
};

export type TaskStep =
  | { action: "create"; fields: TaskFields }
  | { action: "update"; taskId: string; fields: Partial<TaskFields> }
  | { action: "remove"; taskId: string };

function fieldsOf({ title, dueDate, status }: ActionItem): TaskFields {
  return { title, dueDate, done: status === "done" };
}

/** The task was ticked or unticked in the list, and the item's status left alone here. */
export function wasToggledThere({ item, task, pairing }: TaskMatch): boolean {
  if (!item || !task) return false;
  const { done } = fieldsOf(item);
  return (
    task.done !== done &&
    done === (pairing?.done ?? false) &&
    (item.editTimes.status ?? 0) === (pairing?.statusEditedAt ?? 0)
  );
}

/**
 * What the list needs. A task that the user has reworded, redated or deleted
 * there stays so until the item changes here.
 */
export function stepFor({ item, task, pairing }: TaskMatch): TaskStep | null {
  if (!item) {
    const isHistory = task?.done && !pairing;
    return task && !isHistory ? { action: "remove", taskId: task.id } : null;
  }
  const wanted = fieldsOf(item);
  const { title, dueDate, done } = wanted;
  if (done && (!task || (task.done && !pairing))) return null;

  const fields = {
    ...(title !== pairing?.title && { title }),
    ...(dueDate !== pairing?.dueDate && { dueDate }),
    ...(done !== (task ?? pairing)?.done && { done }),
  };
  if (Object.keys(fields).length === 0) return null;
  return task
    ? { action: "update", taskId: task.id, fields }
    : { action: "create", fields: wanted };
}

/** What to remember once the step is taken. */
export function pairingOf(
  item: ActionItem,
  taskId: string | null,
  now: number,
): TaskPairing | undefined {
  if ((item.doneAt ?? now) < now - FOLLOWED_WHEN_DONE) return undefined;
  const statusEditedAt = item.editTimes.status ?? 0;
  return { ...fieldsOf(item), taskId, statusEditedAt };
}
