import {
  type EntityName,
  entityNames,
} from "@minutewell/domain/record/entityDefinition";
import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";

import {
  actionItems,
  attachments,
  kpiValues,
  noteBlocks,
} from "./schema/meetingContentSchema";
import { agendaTopics, meetings, participants } from "./schema/meetingSchema";
import { companyRecords, people, taskLinks } from "./schema/peopleSchema";
import {
  kpis,
  series,
  seriesInvitees,
  seriesTopics,
} from "./schema/seriesSchema";

export const recordTables: Record<EntityName, PgTable> = {
  company: companyRecords,
  person: people,
  series,
  seriesInvitee: seriesInvitees,
  seriesTopic: seriesTopics,
  kpi: kpis,
  meeting: meetings,
  participant: participants,
  agendaTopic: agendaTopics,
  noteBlock: noteBlocks,
  actionItem: actionItems,
  attachment: attachments,
  kpiValue: kpiValues,
  taskLink: taskLinks,
};

type ColumnLayout = { field: string; name: string; type: string };

/** An entity's table as pieces of SQL, in which the table is called `t`. */
export type TableLayout = {
  table: string;
  /** All but the company's id. */
  columns: ColumnLayout[];
  column(field: string): ColumnLayout;
  /** The columns under their fields' names, as a record has them on the wire. */
  fields: string;
};

function describe(table: PgTable): TableLayout {
  const columns = Object.entries(getTableColumns(table))
    .filter(([field]) => field !== "companyId")
    .map(([field, column]) => ({
      field,
      name: `"${toSnakeCase(field)}"`,
      type: column.getSQLType(),
    }));
  return {
    table: getTableName(table),
    columns,
    column(field) {
      const found = columns.find((column) => column.field === field);
      if (!found) throw new Error(`${getTableName(table)} has no ${field}`);
      return found;
    },
    fields: columns.map(({ name, field }) => `t.${name} as "${field}"`).join(),
  };
}

export const tableLayouts = Object.fromEntries(
  entityNames.map((entity) => [entity, describe(recordTables[entity])]),
) as Record<EntityName, TableLayout>;
