import LogOut from "lucide-react-native/icons/log-out";
import Trash from "lucide-react-native/icons/trash";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ActionRow } from "../common/ActionRow";
import { ListCard } from "../common/Card";
import { DeletionCodeDialog } from "./DeletionCodeDialog";
import { useLeaveActions } from "./useLeaveActions";

export function LeaveAccountCard(): ReactNode {
  const { t } = useTranslation(["sync", "settings"]);
  const { signOut, deleteLocalData, deleteAccount, deletion } =
    useLeaveActions();
  return (
    <>
      <ListCard>
        <ActionRow icon={LogOut} title={t("signOut.action")} action={signOut} />
        <ActionRow
          icon={Trash}
          tone="red"
          title={t("settings:data.delete")}
          action={deleteLocalData}
        />
        <ActionRow
          icon={UserX}
          tone="red"
          title={t("deleteAccount.action")}
          action={deleteAccount}
        />
      </ListCard>
      {deletion && <DeletionCodeDialog {...deletion} />}
    </>
  );
}
