import { createRecordReader } from "@minutewell/domain/record/recordReader";

import { finishStep } from "../ledger/finishStep";
import { creationOf } from "../replica/sendableFields";
import { readBaseSlice } from "./baseSlices";
import {
  isMissing,
  isOwnMissingWork,
  isSelf,
  type OwnIds,
  readOwnIds,
} from "./ownWork";
import type { Exchange } from "./pushChanges";
import { recreate } from "./recreate";
import { sendWrites } from "./sendWrites";

/**
 * Sends the next records that the server lacks. Creating what exists does
 * nothing, so a slice whose answer was lost is simply sent again.
 */
export async function uploadSlice(exchange: Exchange): Promise<void> {
  const { ledger } = exchange;
  const { upload } = ledger.state.getState();
  const ownIds = await readOwnIds(ledger);
  if (!upload.last) return uploadSelf(exchange, ownIds);

  const { store } = ledger;
  const slice = await store.exclusive(() => readBaseSlice(store, upload.last));
  if (!slice) return finishStep(ledger, "upload");

  const { entity } = slice;
  const records = slice.records.filter(
    (record) => isOwnMissingWork(record, ownIds) && !isSelf(record, ownIds),
  );
  const reader = createRecordReader(store.source);
  const work = await recreate(reader, entity, records, ownIds);
  await sendWrites(exchange, work, (count) => {
    const id = count < records.length && records[count - 1]?.id;
    return id ? { entity, id } : slice.last;
  });
}

// The user goes first, linked to their account: everything else names them.
async function uploadSelf(exchange: Exchange, ownIds: OwnIds): Promise<void> {
  const { store, userId } = exchange.ledger;
  const people = await store.source.getMany("person", [...ownIds].map(String));
  const work = people.flatMap((person) =>
    person && isMissing(person) && isSelf(person, ownIds)
      ? creationOf("person", person)
      : [],
  );
  for (const { write } of work) write.fields.userId = userId;
  await sendWrites(exchange, work, () => ({ entity: "person", id: "" }));
}
