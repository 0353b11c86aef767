import type { NewTopic } from "../agenda/agenda";
import { addTopics, removeTopic } from "../agenda/agendaCommands";
import type { Editor } from "../change/editor";
import { addKpis, setKpiArchived } from "../kpi/kpiCommands";
import type { KpiDefinition } from "../kpi/kpiSchema";
import { requireMeeting } from "../meeting/requireMeeting";
import { requireOwnSeries } from "../series/standing";
import { setTopicRepeats } from "../series/standingAgenda";

/** What a template, a copy or a paste brings. */
export type AgendaContent = {
  topics: readonly NewTopic[];
  kpis?: readonly KpiDefinition[];
};

type Filled = { topicIds: string[]; kpiIds: string[] };

export async function fillAgenda(
  editor: Editor,
  meetingId: string,
  { topics, kpis = [] }: AgendaContent,
): Promise<Filled> {
  const meeting = await requireMeeting(editor, meetingId);
  const topicIds = await addTopics(editor, meetingId, topics);
  if (kpis.length === 0) return { topicIds, kpiIds: [] };
  const series = await requireOwnSeries(editor, meeting);
  return { topicIds, kpiIds: await addKpis(editor, series.id, kpis) };
}

/** Also takes the topics off the later meetings that they were passed on to. */
export async function undoFillAgenda(
  editor: Editor,
  { topicIds, kpiIds }: Filled,
): Promise<void> {
  for (const id of topicIds) {
    const { seriesTopicId } = await editor.require("agendaTopic", id);
    if (seriesTopicId) await setTopicRepeats(editor, id, false);
    await removeTopic(editor, id);
  }
  for (const id of kpiIds) await setKpiArchived(editor, id, true);
}
