import type { z } from "zod";

import { actionItemEntity } from "../actionItem/actionItemSchema";
import { agendaTopicEntity } from "../agenda/agendaTopicSchema";
import { attachmentEntity } from "../attachment/attachmentSchema";
import { companyEntity } from "../company/companySchema";
import { kpiEntity, kpiValueEntity } from "../kpi/kpiSchema";
import { meetingEntity } from "../meeting/meetingSchema";
import { noteBlockEntity } from "../note/noteBlockSchema";
import { participantEntity } from "../people/participantSchema";
import { personEntity } from "../people/personSchema";
import {
  seriesEntity,
  seriesInviteeEntity,
  seriesTopicEntity,
} from "../series/seriesSchema";
import { taskLinkEntity } from "../taskList/taskLinkSchema";
import type {
  EntityName,
  EntityRules,
  RecordMeta,
  Stored,
} from "./entityDefinition";

const entities = {
  company: companyEntity,
  person: personEntity,
  series: seriesEntity,
  seriesInvitee: seriesInviteeEntity,
  seriesTopic: seriesTopicEntity,
  kpi: kpiEntity,
  meeting: meetingEntity,
  participant: participantEntity,
  agendaTopic: agendaTopicEntity,
  noteBlock: noteBlockEntity,
  actionItem: actionItemEntity,
  attachment: attachmentEntity,
  kpiValue: kpiValueEntity,
  taskLink: taskLinkEntity,
} satisfies Record<EntityName, unknown>;

type Entities = typeof entities;
type AllFields = { [E in EntityName]: z.output<Entities[E]["fields"]> };
type AllRecords = { [E in EntityName]: Stored<Entities[E]> };

export type FieldsOf<E extends EntityName> = AllFields[E];
export type RecordOf<E extends EntityName> = AllRecords[E];

/** The fields of a new record; those with a default may be left out. */
export type NewFieldsOf<E extends EntityName> = Partial<FieldsOf<E>> &
  Omit<FieldsOf<E>, keyof Entities[E]["defaults"]>;

/** The view of code that treats all entities alike. */
export type AnyFields = Record<string, unknown>;
export type AnyRecord = RecordMeta & AnyFields;
export type AnyDefinition = EntityRules<AnyFields> & {
  fields: z.ZodObject;
  defaults: AnyFields;
};

export function definitionOf(entity: EntityName): AnyDefinition {
  return entities[entity] as AnyDefinition;
}

export function recordKey(entity: EntityName, id: string): string {
  return [entity, id].join("/");
}
