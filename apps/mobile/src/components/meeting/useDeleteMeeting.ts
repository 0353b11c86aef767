import {
  countContents,
  type MeetingContents,
} from "@minutewell/domain/meeting/countContents";
import { deleteMeeting } from "@minutewell/domain/meeting/meetingCommands";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useWorkspace } from "../../session/WorkspaceContext";
import { useConfirm } from "../common/ConfirmProvider";
import { showNotice } from "../common/toast";

const WHAT_GOES = ["topics", "notes", "files", "values"] as const;

export function useDeleteMeeting({ id, title }: Meeting): () => Promise<void> {
  const { t } = useTranslation("meetings");
  const navigation = useNavigation();
  const { account } = useWorkspace();
  const confirm = useConfirm();
  const run = useCommand();

  function describe(contents: MeetingContents): string {
    const lost = WHAT_GOES.filter((kind) => contents[kind] > 0).map(
      (kind) => `•  ${t(`delete.${kind}`, { count: contents[kind] })}`,
    );
    return [
      lost.length > 0 && [t("delete.goes"), ...lost].join("\n"),
      contents.items > 0 && t("delete.items", { count: contents.items }),
      t(account ? "delete.forEveryone" : "delete.final"),
    ]
      .filter(Boolean)
      .join("\n\n");
  }

  return async () => {
    const contents = await run((editor) => countContents(editor, id));
    if (!contents) return;
    const confirmed = await confirm({
      title: t("delete.question", { title }),
      body: describe(contents.result),
      confirmLabel: t("delete.action"),
      destructive: true,
    });
    if (confirmed && (await run((editor) => deleteMeeting(editor, id)))) {
      navigation.navigate("Tabs", undefined, { pop: true });
      showNotice(t("delete.done"));
    }
  };
}
