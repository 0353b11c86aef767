import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import type { SessionDialogs } from "../../session/sessionDialogs";
import { countUnsent } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";

export function useSessionDialogs(): SessionDialogs {
  const { t } = useTranslation(["sync", "attachments", "welcome"]);
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  return {
    localName: t("welcome:defaultName"),
    confirmUpload: ({ company }) =>
      confirm({
        title: t("upload.title"),
        body: t("upload.body", { company: company.name }),
        confirmLabel: t("upload.confirm"),
        cancelLabel: t("upload.decline"),
      }),
    async confirmSwitch(replaced) {
      const count = countUnsent(replaced);
      if (count === 0) return true;
      return confirm({
        title: t("signOut.unsentTitle", { count }),
        body: t("switch.body", { email: replaced.account?.signIn.user.email }),
        confirmLabel: t("switch.confirm"),
        destructive: true,
      });
    },
    nameRecording: (number) => t("attachments:recording.name", { number }),
    tellRecordingSaved: () => showNotice(t("attachments:recording.saved")),
    tellRecordingFailed: showFailure,
    tellMembershipEnded: () => showNotice(t("membershipEnded")),
  };
}
