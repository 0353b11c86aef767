import {
  startHuddle,
  startMeeting,
} from "@minutewell/domain/timer/startMeeting";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useCommand } from "../../hooks/useCommand";

/** Each starts a meeting, unless it is already running, and opens it. */
export function useStartMeeting(): {
  start(meetingId: string): Promise<void>;
  startHuddle(): Promise<void>;
} {
  const { t } = useTranslation("live");
  const navigation = useNavigation();
  const formats = useFormats();
  const run = useCommand();

  return {
    async start(meetingId) {
      const started = await run((editor) => startMeeting(editor, meetingId));
      if (started) navigation.navigate("Live", { meetingId });
    },
    async startHuddle() {
      const started = await run((editor) =>
        startHuddle(editor, {
          title: t("huddle.title", { date: formats.shortDate(editor.now) }),
          topicTitle: t("huddle.topic"),
        }),
      );
      if (started) navigation.navigate("Live", { meetingId: started.result });
    },
  };
}
