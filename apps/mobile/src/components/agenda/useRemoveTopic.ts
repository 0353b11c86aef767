import {
  removeTopic,
  restoreTopic,
} from "@minutewell/domain/agenda/agendaCommands";
import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import { setTopicRepeats } from "@minutewell/domain/series/standingAgenda";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { readSeriesView } from "../../repositories/seriesRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useAskScope } from "../series/useAskScope";
import { topicRepeats } from "../series/useSeriesView";

/** For a repeating topic, asks first whether later meetings lose it too. */
export function useRemoveTopic(): (topic: AgendaTopic) => Promise<void> {
  const { t } = useTranslation(["agenda", "series"]);
  const { replica, personId } = useWorkspace();
  const askScope = useAskScope();
  const run = useCommand();

  return async (topic) => {
    const { id, title, meetingId } = topic;
    const view = await readSeriesView(replica.reader, meetingId, personId);
    const scope =
      view?.reachesFollowing && topicRepeats(topic, view)
        ? await askScope({
            title: t("series:scope.removeTopic", { title }),
            body: t("series:scope.removeTopicBody"),
          })
        : "this";
    if (!scope) return;

    await run(
      async (editor) => {
        await removeTopic(editor, id);
        if (scope === "following") await setTopicRepeats(editor, id, false);
      },
      {
        message: t("topic.removed", { title }),
        undo: () => async (editor) => {
          await restoreTopic(editor, id);
          if (scope === "following") await setTopicRepeats(editor, id, true);
        },
      },
    );
  };
}
