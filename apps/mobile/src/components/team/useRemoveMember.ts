import { removeMemberEndpoint } from "@minutewell/protocol/account/departureEndpoints";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";

type Member = { id: string; name: string };

/** Asks first. Gives true if the member was removed. */
export function useRemoveMember(): (member: Member) => Promise<boolean> {
  const { t } = useTranslation("sync");
  const { api } = useAccount();
  const confirm = useConfirm();
  const showFailure = useShowFailure();

  return async ({ id, name }) => {
    const confirmed = await confirm({
      title: t("removeMember.title", { name }),
      body: t("removeMember.body"),
      confirmLabel: t("removeMember.confirm"),
      destructive: true,
    });
    if (!confirmed) return false;
    try {
      await api.call(removeMemberEndpoint, { params: { userId: id } });
      showNotice(t("removeMember.done", { name }));
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    }
  };
}
