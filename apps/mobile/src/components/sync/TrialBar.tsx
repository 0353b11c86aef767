import { isTrialEnding, trialDaysLeft } from "@minutewell/domain/company/trial";
import { MINUTE } from "@minutewell/domain/time/duration";
import Hourglass from "lucide-react-native/icons/hourglass";
import Lock from "lucide-react-native/icons/lock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useTick } from "../../hooks/useTick";
import { useReadOnly, useSyncStatus } from "../../session/useSyncStatus";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Banner } from "../common/Banner";

export function TrialBar(): ReactNode {
  const { t } = useTranslation("sync");
  const now = useTick(useWorkspace().clock, MINUTE);
  const trialEndsAt = useSyncStatus((status) => status.trialEndsAt);
  if (useReadOnly()) {
    return (
      <Banner
        strip
        tone="red"
        icon={Lock}
        message={t("problem.trialExpired")}
      />
    );
  }
  if (!trialEndsAt || !isTrialEnding({ trialEndsAt }, now)) return null;
  const count = Math.max(1, trialDaysLeft({ trialEndsAt }, now));
  return (
    <Banner
      strip
      tone="amber"
      icon={Hourglass}
      message={t("trialEnding", { count })}
    />
  );
}
