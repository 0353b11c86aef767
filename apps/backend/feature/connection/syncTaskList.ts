import { isDeepStrictEqual } from "node:util";

import { setItemDone } from "@minutewell/domain/actionItem/itemCommands";
import { readOwnPersonIds } from "@minutewell/domain/people/identity";
import type { RecordReader } from "@minutewell/domain/record/recordReader";
import {
  pairingOf,
  stepFor,
  type TaskMatch,
  wasToggledThere,
} from "@minutewell/domain/taskList/taskRule";

import type { BackendPorts } from "../../port/backendPorts";
import { isFault, type TaskList } from "../../port/providerApi";
import type { CompanyRecords } from "../record/companyRecords";
import type { ConnectionRun } from "./connectionRun";
import {
  readTaskList,
  referenceTo,
  sortTasks,
  type TaskMemory,
  unlessGone,
} from "./readTaskList";

type Match = TaskMatch & { itemId: string };
type Known = Pick<TaskMemory, "pairings"> & {
  tasks: Map<string, TaskMatch["task"]>;
};

/** The user's open items, and every item that has or had a task. */
async function readMatches(
  reader: RecordReader,
  personId: string,
  { tasks, pairings }: Known,
): Promise<Match[]> {
  const ownIds = await readOwnPersonIds(reader, personId);
  const knownIds = [...tasks.keys(), ...Object.keys(pairings)];
  const items = await reader.getMany("actionItem", knownIds);
  for (const key of ownIds) {
    for (const item of await reader.list("openItemsOfOwner", { key })) {
      items.set(item.id, item);
    }
  }
  return [...new Set([...knownIds, ...items.keys()])].map((itemId) => {
    const item = items.get(itemId);
    const isOwed = item && !item.removed && ownIds.includes(item.ownerId);
    return {
      itemId,
      item: isOwed ? item : undefined,
      task: tasks.get(itemId),
      pairing: pairings[itemId],
    };
  });
}

/** A remembered task that is not among the open ones is either ticked or deleted. */
async function findUnlisted(
  list: TaskList,
  { item, pairing }: Match,
): Promise<TaskMatch["task"]> {
  if (!pairing?.taskId) return undefined;
  const isSettled = pairing.done && item?.status !== "open";
  return isSettled
    ? { id: pairing.taskId, done: true }
    : unlessGone(list.find(pairing.taskId));
}

/** Takes the user's ticks from their list, then writes their items to it. */
export async function syncTaskList(
  { clock, database }: BackendPorts,
  records: CompanyRecords,
  { api, account, member, isRetry, remember, ...run }: ConnectionRun,
  appUrl: string,
): Promise<void> {
  const { companyId, userId, personId } = member;
  const earlier = run.memory as TaskMemory | null;
  const reading = await readTaskList(api.taskLists(account), earlier, isRetry);
  const { list, memory } = reading;
  const { tasks, twins } = sortTasks(reading, userId);
  const known: Known = { tasks, pairings: memory.pairings };

  let matches = await readMatches(records.reader(companyId), personId, known);
  for (const match of matches.filter(({ task }) => !task)) {
    match.task = await findUnlisted(list, match);
    known.tasks.set(match.itemId, match.task);
  }
  if (matches.some(wasToggledThere)) {
    await database.transaction((tx) =>
      records.run(tx, member, async (editor) => {
        // Someone who has just changed company sees nothing here, and their ticks must wait.
        await editor.require("person", personId);
        // Read again, now that nobody else can write.
        const current = await readMatches(editor, personId, known);
        for (const { itemId, task } of current.filter(wasToggledThere)) {
          await setItemDone(editor, itemId, task?.done ? editor.now : null);
        }
      }),
    );
    matches = await readMatches(records.reader(companyId), personId, known);
  }

  async function write(match: Match): Promise<void> {
    const { itemId, item } = match;
    const step = stepFor(match);
    let taskId = match.task?.id ?? null;
    if (step?.action === "create") {
      const reference = referenceTo(userId, itemId);
      const url = `${appUrl}/items#${reference}`;
      taskId = await list.create(step.fields, { reference, url });
    } else if (step?.action === "update") {
      await unlessGone(list.update(step.taskId, step.fields));
    } else if (step) {
      await unlessGone(list.remove(step.taskId));
    }
    const pairing = item && pairingOf(item, taskId, clock.now());
    if (pairing) memory.pairings[itemId] = pairing;
    else delete memory.pairings[itemId];
  }

  // A task that the provider refuses must not hold up the rest.
  const refusals: unknown[] = [];
  try {
    for (const match of matches) {
      await write(match).catch((error: unknown) => {
        if (!isFault(error, "invalid")) throw error;
        refusals.push(error);
      });
    }
    for (const { id } of twins) await unlessGone(list.remove(id));
  } finally {
    if (!isDeepStrictEqual(memory, earlier)) await remember(database, memory);
  }
  if (refusals.length > 0) throw refusals[0];
}
