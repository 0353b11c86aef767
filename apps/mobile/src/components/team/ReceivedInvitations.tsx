import {
  acceptInvitationEndpoint,
  declineInvitationEndpoint,
  receivedInvitationsEndpoint,
} from "@minutewell/protocol/account/invitationEndpoints";
import { ApiError } from "@minutewell/protocol/apiError";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServerData } from "../../hooks/useServerData";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionContext";
import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { Section } from "../common/Section";
import { InvitationCard } from "./InvitationCard";

export function ReceivedInvitations(): ReactNode {
  const { t } = useTranslation("account");
  const { signIn } = useSession();
  const account = useAccount();
  const showFailure = useShowFailure();
  const { data: invitations = [], refetch } = useServerData(
    receivedInvitationsEndpoint,
  );
  if (invitations.length === 0) return null;

  async function accept(id: string): Promise<void> {
    // Only what this device holds comes along. Edits that an ended trial
    // holds back go out after the move.
    await account.sync.syncNow();
    const { step, problem } = account.sync.status.getState();
    if (step || (problem && problem !== "trialExpired")) {
      throw new ApiError("unreachable");
    }
    const joined = await account.api.call(acceptInvitationEndpoint, {
      params: { id },
    });
    await signIn({ ...joined, serverUrl: account.signIn.serverUrl });
    showNotice(t("received.joined", { company: joined.company.name }));
  }

  async function decline(id: string): Promise<void> {
    await account.api.call(declineInvitationEndpoint, { params: { id } });
    await refetch();
  }

  return (
    <Section title={t("received.heading")} tone="accent">
      <View className="gap-3">
        {invitations.map((invitation) => (
          <InvitationCard
            key={invitation.id}
            invitation={invitation}
            onAccept={() => accept(invitation.id).catch(showFailure)}
            onDecline={() => decline(invitation.id).catch(showFailure)}
          />
        ))}
      </View>
    </Section>
  );
}
