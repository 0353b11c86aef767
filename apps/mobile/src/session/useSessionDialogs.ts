import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import type { RecorderVoice } from "@minutewell/sync/files/meetingRecorder";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../components/common/ConfirmProvider";
import { showNotice } from "../components/common/toast";
import { useShowFailure } from "../hooks/useShowFailure";
import { countUnsent, type Workspace } from "./WorkspaceContext";

/** What the session has to say to the user, or ask them. */
export type SessionDialogs = RecorderVoice & {
  localName: string;
  confirmUpload(signIn: SavedSignIn): Promise<boolean>;
  /** Asks only if the account that is being replaced has unsent changes. */
  confirmSwitch(replaced: Workspace): Promise<boolean>;
  tellMembershipEnded(): void;
};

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
