import {
  countContents,
  type MeetingContents,
} from "@minutewell/domain/meeting/countContents";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { deleteFollowing } from "@minutewell/domain/series/deleteFollowing";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { readSeriesView } from "../../repositories/seriesRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";
import { useAskScope } from "../series/useAskScope";
import { countDrafts, discardDrafts } from "../sync/keptDrafts";

const WHAT_GOES = ["topics", "notes", "files", "values", "drafts"] as const;

export function useDeleteMeeting({
  id,
  title,
  externalEventId,
  deviceOnly,
}: Meeting): () => Promise<void> {
  const { t } = useTranslation(["meetings", "series", "calendars"]);
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const { account, personId } = workspace;
  const askScope = useAskScope();
  const confirm = useConfirm();
  const run = useCommand();

  function describe(contents: MeetingContents & { drafts: number }): string {
    const lost = WHAT_GOES.filter((kind) => contents[kind] > 0).map(
      (kind) => `•  ${t(`delete.${kind}`, { count: contents[kind] })}`,
    );
    return [
      lost.length > 0 && [t("delete.goes"), ...lost].join("\n"),
      contents.items > 0 && t("delete.items", { count: contents.items }),
      t(account && !deviceOnly ? "delete.forEveryone" : "delete.final"),
      externalEventId && t("calendars:staysInCalendar"),
    ]
      .filter(Boolean)
      .join("\n\n");
  }

  return async () => {
    const read = await run((editor) =>
      Promise.all([
        countContents(editor, id),
        readSeriesView(editor, id, personId),
        countDrafts(workspace, id),
      ]),
    );
    if (!read) return;
    const [contents, view, drafts] = read.result;
    const body = describe({ ...contents, drafts });
    const question = {
      title: t("delete.question", { title }),
      body,
      destructive: true,
    };
    const scope =
      view?.reachesFollowing && view.repeat
        ? await askScope({
            ...question,
            body: `${body}\n\n${t("series:scope.deleteBody")}`,
          })
        : await confirm({ ...question, confirmLabel: t("delete.action") });
    if (!scope) return;
    const remove = scope === "following" ? deleteFollowing : deleteMeeting;
    const deleted = await run(async (editor) => {
      await remove(editor, id);
      await discardDrafts(workspace, id);
    });
    if (deleted) {
      navigation.navigate("Tabs", undefined, { pop: true });
      showNotice(t("delete.done"));
    }
  };
}
