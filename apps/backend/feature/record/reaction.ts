import type { WorkingSet } from "@minutewell/domain/change/workingSet";
import type { EntityName } from "@minutewell/domain/record/entityDefinition";

import type { Repositories } from "../../port/database";

export type SavedEdits = {
  tx: Repositories;
  companyId: string;
  /** As they now are, consequences included, and `editsOf` each entity. */
  records: Pick<WorkingSet, "get" | "require" | "getMany" | "list" | "editsOf">;
  /** The user who edited a record by hand: not by upload, generation or consequence. */
  editorOf(entity: EntityName, id: string): string | undefined;
};

/** Runs inside every transaction that edits the entity that it follows. */
export type Reaction = (saved: SavedEdits) => Promise<void>;
