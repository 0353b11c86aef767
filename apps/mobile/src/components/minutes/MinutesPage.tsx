import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../navigation/routes";
import { showNotice } from "../../toast/toast";
import { IconButton } from "../common/IconButton";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { Composer } from "../composer/Composer";
import { ComposerDock } from "../composer/ComposerDock";
import { ExportMinutesButton } from "../exporting/ExportMinutesButton";
import { MeetingAbsent } from "../meeting/MeetingAbsent";
import { MeetingMenu } from "../meeting/MeetingMenu";
import { NoteDialogs } from "../notes/NoteDialogs";
import { MinutesList } from "./MinutesList";
import { useMinutesPage } from "./useMinutesPage";

export function MinutesPage(props: PageProps<"Minutes">): ReactNode {
  const { t } = useTranslation("minutes");
  const { query, minutes, composing, asked, toggleComposer } =
    useMinutesPage(props);
  if (!minutes) return <MeetingAbsent query={query} />;
  const { meeting, topics } = minutes;

  return (
    <Screen
      key={meeting.id}
      scrolls={false}
      header={
        <BackHeader title={t("title")} pageTitle={meeting.title}>
          <IconButton
            icon={composing ? X : Plus}
            label={t(composing ? "closeComposer" : "add")}
            onPress={toggleComposer}
          />
          <ExportMinutesButton minutes={minutes} />
          <MeetingMenu meeting={meeting} />
        </BackHeader>
      }
    >
      <NoteDialogs topics={topics}>
        <MinutesList minutes={minutes} />
      </NoteDialogs>
      {composing && (
        <ComposerDock>
          <Composer
            meeting={meeting}
            topics={topics}
            currentTopicId={meeting.timer?.topicId ?? null}
            autoFocus={asked}
            onAdded={() => {
              toggleComposer();
              showNotice(t("added"));
            }}
          />
        </ComposerDock>
      )}
    </Screen>
  );
}
