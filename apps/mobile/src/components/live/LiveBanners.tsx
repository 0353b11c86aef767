import type { TimerPosition } from "@minutewell/domain/timer/timerPosition";
import FileText from "lucide-react-native/icons/file-text";
import Moon from "lucide-react-native/icons/moon";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useIsCramped } from "../../hooks/useIsCramped";
import { useReadOnly } from "../../session/useSyncStatus";
import { Banner } from "../common/Banner";
import { useAnnouncement } from "../common/useAnnouncement";
import { useShowMinutes } from "../minutes/useShowMinutes";
import { useForgottenSince } from "../timer/useForgottenSince";

type ForgottenProps = { position: TimerPosition; onEnd(): void };

export function ForgottenBanner({
  position,
  onEnd,
}: ForgottenProps): ReactNode {
  const { t } = useTranslation("live");
  const since = useForgottenSince(position);
  const readOnly = useReadOnly();
  // With large text it would leave no room for the notes, and the End sheet makes the same offer.
  const cramped = useIsCramped();
  if (!since || readOnly || cramped) return null;
  return (
    <Banner
      icon={Moon}
      tone="accent"
      message={t("forgotten.message", { time: since.time })}
      action={{ label: t("forgotten.end"), onPress: onEnd }}
    />
  );
}

export function EndedBanner({ meetingId }: { meetingId: string }): ReactNode {
  const { t } = useTranslation("live");
  const showMinutes = useShowMinutes(meetingId);
  useAnnouncement(t("ended.message"));
  return (
    <Banner
      icon={FileText}
      tone="accent"
      message={t("ended.message")}
      action={{ label: t("ended.open"), onPress: showMinutes }}
    />
  );
}
