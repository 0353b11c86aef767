import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import { definitionOf } from "@minutewell/domain/record/entityRegistry";
import { recordIndexes } from "@minutewell/domain/record/recordIndexes";
import type { RecordStore } from "@minutewell/ports/recordStore";

import { rowOf, walkEntity } from "./storeSource";

const LAYOUT_KEY = "meta/layout";

function layoutOf(entity: EntityName): string {
  return JSON.stringify([
    Object.entries(recordIndexes).filter(([, on]) => on.entity === entity),
    definitionOf(entity).defaults,
  ]);
}

/** Rewrites the records of each entity that has gained an index or a defaulted field. */
export async function refreshIndexes(store: RecordStore): Promise<void> {
  const [stored = {}] = (await store.get([LAYOUT_KEY])) as [
    Record<string, string>?,
  ];
  const outdated = entityNames.filter(
    (entity) => stored[entity] !== layoutOf(entity),
  );
  if (outdated.length === 0) return;

  for (const entity of outdated) {
    const { defaults } = definitionOf(entity);
    await walkEntity(store, entity, (records) =>
      store.write(
        records.map((record) => rowOf(entity, { ...defaults, ...record })),
      ),
    );
  }
  const layout = entityNames.map((entity) => [entity, layoutOf(entity)]);
  await store.write([
    { key: LAYOUT_KEY, value: Object.fromEntries(layout), indexKeys: [] },
  ]);
}
