import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "../../navigation/routes";
import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { showNotice } from "../common/toast";
import { Composer } from "../composer/Composer";
import { MeetingGone } from "../live/MeetingGone";
import { NoteDialogs } from "../notes/NoteDialogs";
import { MinutesList } from "./MinutesList";
import { useMinutesPage } from "./useMinutesPage";

export function MinutesPage(props: PageProps<"Minutes">): ReactNode {
  const { t } = useTranslation("minutes");
  const { query, minutes, composing, asked, toggleComposer } =
    useMinutesPage(props);

  return (
    <Screen
      scrolls={false}
      header={
        <BackHeader title={t("title")}>
          {minutes && (
            <IconButton
              icon={composing ? X : Plus}
              label={t(composing ? "closeComposer" : "add")}
              onPress={toggleComposer}
            />
          )}
        </BackHeader>
      }
      footer={
        minutes &&
        composing && (
          <Composer
            meeting={minutes.meeting}
            topics={minutes.topics}
            currentTopicId={minutes.meeting.timer?.topicId ?? null}
            autoFocus={asked}
          />
        )
      }
    >
      {minutes ? (
        <NoteDialogs topics={minutes.topics}>
          <MinutesList key={minutes.meeting.id} minutes={minutes} />
        </NoteDialogs>
      ) : (
        <Loaded query={query}>{(found) => !found && <MeetingGone />}</Loaded>
      )}
    </Screen>
  );
}
