import type { SavedSignIn } from "@minutewell/ports/credentialStore";
import { useTranslation } from "react-i18next";

import { useConfirm } from "../components/common/ConfirmProvider";
import { showNotice } from "../components/common/toast";
import type { Account } from "./WorkspaceContext";

/** What the session has to say to the user, or ask them. */
export type SessionDialogs = {
  localName: string;
  unreadableText: string;
  confirmUpload(signIn: SavedSignIn): Promise<boolean>;
  /** Asks only if the account that is being replaced has unsent changes. */
  confirmSwitch(replaced: Account): Promise<boolean>;
  tellMembershipEnded(): void;
};

export function useSessionDialogs(): SessionDialogs {
  const { t } = useTranslation(["sync", "welcome"]);
  const confirm = useConfirm();
  return {
    localName: t("welcome:defaultName"),
    unreadableText: t("unreadable"),
    confirmUpload: ({ company }) =>
      confirm({
        title: t("upload.title"),
        body: t("upload.body", { company: company.name }),
        confirmLabel: t("upload.confirm"),
        cancelLabel: t("upload.decline"),
      }),
    async confirmSwitch({ signIn, sync }) {
      const count = sync.status.getState().unsent;
      if (count === 0) return true;
      return confirm({
        title: t("signOut.unsentTitle", { count }),
        body: t("switch.body", { email: signIn.user.email }),
        confirmLabel: t("switch.confirm"),
        destructive: true,
      });
    },
    tellMembershipEnded: () => showNotice(t("membershipEnded")),
  };
}
