import { hasLeft } from "../people/identity";
import type { Person } from "../people/personSchema";
import type { RecordReader } from "../record/recordReader";

/** The server would pass a former member's item on. Without an account there is no company to leave. */
export async function mayOwn(
  reader: RecordReader,
  person: Person,
  selfId: string,
): Promise<boolean> {
  const self = await reader.get("person", selfId);
  return !self?.userId || !(await hasLeft(reader, person));
}
