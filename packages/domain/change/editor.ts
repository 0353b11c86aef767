import { groupIds } from "../record/groupIds";
import type { RecordReader } from "../record/recordReader";
import { applyChange, type ChangeOutcome } from "./applyChange";
import type { Change, Write } from "./change";
import type { WorkingSet } from "./workingSet";
import { parseWrite } from "./writeSchemas";

export type Author = {
  personId: string;
  now: number;
  newId(): string;
};

/** What a command acts through. Its reads see the changes it has made. */
export type Editor = RecordReader &
  Author & {
    /** Something the user did. */
    change(writes: Write[]): Promise<ChangeOutcome>;
    /** Something the app derived, which yields to any user's edit. */
    generate(writes: Write[]): Promise<ChangeOutcome>;
  };

export type Command<Result = void> = (editor: Editor) => Promise<Result>;

/** Runs a command on the working set and returns the changes that it made. */
export async function performCommand<Result>(
  records: WorkingSet,
  author: Author,
  command: Command<Result>,
): Promise<{ result: Result; changes: Change[] }> {
  const changes: Change[] = [];

  async function apply(
    writes: Write[],
    editedAt: number,
  ): Promise<ChangeOutcome> {
    if (writes.length === 0) return "applied";
    const change: Change = {
      id: author.newId(),
      editedAt,
      writes: writes.map(parseWrite),
    };
    // One read for each entity, instead of one for each write.
    for (const group of groupIds(writes)) await records.getMany(...group);
    const outcome = await applyChange(records, change, author.personId);
    if (outcome === "applied") changes.push(change);
    return outcome;
  }

  const result = await command({
    ...author,
    get: records.get,
    require: records.require,
    getMany: records.getMany,
    list: records.list,
    change: async (writes) =>
      apply(writes, await editTimeFor(records, writes, author.now)),
    generate: (writes) => apply(writes, 0),
  });
  return { result, changes };
}

// An edit is later than the version it was made on, whatever the clock says.
async function editTimeFor(
  reader: RecordReader,
  writes: Write[],
  now: number,
): Promise<number> {
  let editedAt = now;
  for (const { action, entity, id, fields } of writes) {
    if (action === "create") continue;
    const record = await reader.get(entity, id);
    for (const field of Object.keys(fields)) {
      editedAt = Math.max(editedAt, (record?.editTimes[field] ?? 0) + 1);
    }
  }
  return editedAt;
}
