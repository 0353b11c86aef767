import { SECOND } from "@minutewell/domain/time/duration";
import {
  deleteAccountEndpoint,
  requestDeletionEndpoint,
} from "@minutewell/protocol/account/departureEndpoints";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionContext";
import {
  countUnsent,
  useAccount,
  useWorkspace,
} from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { useConfirm } from "../common/ConfirmProvider";
import { OutboxContext } from "../delivery/OutboxProvider";
import { countDrafts } from "./keptDrafts";

const LONGEST_WAIT = 8 * SECOND;

/** A deletion of the account that waits for the mailed code. */
export type PendingDeletion = {
  confirm(code: string): Promise<void>;
  sendCode(): Promise<void>;
  cancel(): void;
};

type LeaveActions = Record<
  "signOut" | "deleteLocalData" | "deleteAccount",
  () => Promise<void>
> & { deletion: PendingDeletion | null };

/** The ways out of an account. Each says what is lost before anything is. */
export function useLeaveActions(): LeaveActions {
  const { t } = useTranslation(["sync", "settings"]);
  const { api, sync } = useAccount();
  const workspace = useWorkspace();
  const session = useSession();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const outbox = useRequiredContext(OutboxContext);
  const [challenge, setChallenge] = useState("");

  const countQueued = (): number =>
    countUnsent(workspace) + Object.keys(outbox.waiting.getState()).length;

  /** Sends what is queued, and returns how many changes the server still lacks. */
  async function sendQueued(): Promise<number> {
    if (countQueued() > 0) {
      await new Promise((resolve) => {
        const timeout = setTimeout(resolve, LONGEST_WAIT);
        void sync
          .syncNow()
          .then((synced) => synced && outbox.flush())
          .then(workspace.files.sendWaiting)
          .then(resolve)
          .finally(() => clearTimeout(timeout));
      });
    }
    return countQueued() + sync.status.getState().refused;
  }

  async function confirmSignOut(): Promise<boolean> {
    if (sync.status.getState().bringing) {
      return confirm({
        title: t("signOut.uploadingTitle"),
        body: t("signOut.uploadingBody"),
        confirmLabel: t("signOut.anyway"),
      });
    }
    const count = await sendQueued();
    const drafts = await countDrafts(workspace);
    if (count + drafts === 0) return true;
    return confirm({
      title:
        count > 0
          ? t("signOut.unsentTitle", { count })
          : t("signOut.draftsTitle", { count: drafts }),
      body: t("signOut.unsentBody"),
      confirmLabel: t("signOut.anyway"),
      destructive: true,
    });
  }

  const deletion: PendingDeletion = {
    async confirm(code) {
      await sendQueued();
      await api.call(deleteAccountEndpoint, { body: { challenge, code } });
      await session.deleteLocalData();
      showNotice(t("deleteAccount.done"));
    },
    async sendCode() {
      setChallenge((await api.call(requestDeletionEndpoint, {})).challenge);
    },
    cancel: () => setChallenge(""),
  };

  return {
    deletion: challenge ? deletion : null,
    async signOut() {
      if (await confirmSignOut()) await session.signOut().catch(showFailure);
    },
    async deleteLocalData() {
      const count = await sendQueued();
      const sentences = [
        t("deleteData.body"),
        count > 0 && t("deleteData.unsent", { count }),
        sync.status.getState().bringing && t("deleteData.uploading"),
      ];
      const confirmed = await confirm({
        title: t("settings:data.confirmTitle"),
        body: sentences.filter(Boolean).join(" "),
        confirmLabel: t("deleteData.confirm"),
        destructive: true,
      });
      if (confirmed) await session.deleteLocalData().catch(showFailure);
    },
    async deleteAccount() {
      const confirmed = await confirm({
        title: t("deleteAccount.title"),
        body: t("deleteAccount.body"),
        confirmLabel: t("deleteAccount.sendCode"),
        destructive: true,
      });
      if (confirmed) await deletion.sendCode().catch(showFailure);
    },
  };
}
