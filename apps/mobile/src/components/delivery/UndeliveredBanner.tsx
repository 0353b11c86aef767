import { readLatestUndelivered } from "@minutewell/domain/minutes/undelivered";
import MailWarning from "lucide-react-native/icons/mail-warning";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { usePreference } from "../../hooks/usePreference";
import { useRecords } from "../../hooks/useRecords";
import { useOpenDetail } from "../../navigation/ListPaneContext";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Banner } from "../common/Banner";

/** Mail can fail long after its organiser has left the minutes. */
export function UndeliveredBanner(): ReactNode {
  const { t } = useTranslation("meetings");
  const { personId, clock } = useWorkspace();
  const { today } = useFormats();
  const open = useOpenDetail();
  const [dismissedId, dismiss] = usePreference("dismissedUndelivered", "");
  const { data: meeting } = useRecords(["undelivered", today], (reader) =>
    readLatestUndelivered(reader, personId, clock.now()),
  );
  if (!meeting || dismissedId === undefined || dismissedId === meeting.id)
    return null;

  return (
    <Banner
      icon={MailWarning}
      tone="red"
      className="mx-4 mt-2"
      message={t("undelivered.message", { title: meeting.title })}
      action={{
        label: t("undelivered.review"),
        onPress: () => open("Minutes", { meetingId: meeting.id }),
      }}
      dismiss={{
        label: t("undelivered.dismiss"),
        onPress: () => dismiss(meeting.id),
      }}
    />
  );
}
