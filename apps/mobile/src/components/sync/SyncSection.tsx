import { dateAt } from "@minutewell/domain/time/wallClock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useFormats } from "../../contexts/FormatsContext";
import { useAccount } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { useTransferLabel } from "./useTransferLabel";

export function SyncSection(): ReactNode {
  const { t } = useTranslation("sync");

  return (
    <Section title={t("heading")}>
      <StatusCard />
    </Section>
  );
}

function StatusCard(): ReactNode {
  const { t } = useTranslation("sync");
  const { sync } = useAccount();
  const { time, shortDate, timeZone, today } = useFormats();
  const { problem, step, unsent, syncedAt } = useStore(sync.status);
  const transferLabel = useTransferLabel();

  function describe(): string {
    if (problem) return t(`problem.${problem}`);
    if (step) return step === "offer" ? t("restore.paused") : transferLabel;
    return t(unsent > 0 ? "sending" : "upToDate");
  }

  function detail(): string | undefined {
    if (unsent > 0) return t("waiting", { count: unsent });
    if (syncedAt === null) return undefined;
    const isToday = dateAt(syncedAt, timeZone) === today;
    return t("syncedAt", { time: (isToday ? time : shortDate)(syncedAt) });
  }

  const busyIcon = step || unsent > 0 ? RefreshCw : CloudCheck;
  return (
    <Card>
      <ListRow
        icon={problem ? CloudOff : busyIcon}
        title={describe()}
        caption={detail()}
        trailing={
          problem !== "signedOut" && (
            <Button
              variant="link"
              label={t("syncNow")}
              onPress={sync.syncNow}
            />
          )
        }
      />
    </Card>
  );
}
