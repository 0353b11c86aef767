import { TRIAL_DAYS } from "@minutewell/domain/company/trial";
import { dateAt } from "@minutewell/domain/time/wallClock";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogIn from "lucide-react-native/icons/log-in";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useFormats } from "../../contexts/FormatsContext";
import { useSession } from "../../session/SessionProvider";
import { useAccount, useWorkspace } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { Card, ListCard } from "../common/Card";
import { useConfirm } from "../common/ConfirmProvider";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { useTransferLabel } from "./useTransferLabel";

export function SyncSection(): ReactNode {
  const { t } = useTranslation("sync");
  const { account } = useWorkspace();
  return (
    <Section title={t("heading")}>
      {account ? <StatusCard /> : <LocalCard />}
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

function LocalCard(): ReactNode {
  const { t } = useTranslation("sync");
  const { promptSignIn } = useSession();
  const confirm = useConfirm();

  async function explainTrial(): Promise<void> {
    const agreed = await confirm({
      title: t("local.createAccount"),
      body: t("local.trial", { days: TRIAL_DAYS }),
      confirmLabel: t("local.continue"),
    });
    if (agreed) promptSignIn("createAccount");
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon={CloudUpload}
          tone="accent"
          title={t("local.createAccount")}
          onPress={explainTrial}
        />
        <ListRow
          icon={LogIn}
          title={t("local.signIn")}
          onPress={() => promptSignIn("signIn")}
        />
      </ListCard>
      <Text variant="caption" tone="muted" className="px-1 pt-2">
        {t("local.hint")}
      </Text>
    </>
  );
}
