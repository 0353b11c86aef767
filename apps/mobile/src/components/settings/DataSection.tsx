import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionContext";
import { ListCard } from "../common/Card";
import { useConfirm } from "../common/ConfirmProvider";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { LeaveAccountCard } from "../sync/LeaveAccountCard";

export function DataSection(): ReactNode {
  const { t } = useTranslation(["settings", "sync"]);
  const { deleteLocalData, workspace } = useSession();
  const confirm = useConfirm();
  const showFailure = useShowFailure();

  async function askToDelete(): Promise<void> {
    const confirmed = await confirm({
      title: t("data.confirmTitle"),
      body: t("data.confirmBody"),
      confirmLabel: t("data.confirm"),
      destructive: true,
    });
    if (confirmed) await deleteLocalData().catch(showFailure);
  }

  return (
    <Section
      title={t(workspace?.account ? "sync:signOut.heading" : "data.heading")}
    >
      {workspace?.account ? (
        <LeaveAccountCard />
      ) : (
        <ListCard>
          <ListRow
            icon={Trash}
            tone="red"
            title={t("data.delete")}
            onPress={askToDelete}
          />
        </ListCard>
      )}
    </Section>
  );
}
