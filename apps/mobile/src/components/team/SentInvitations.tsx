import { readTeamEndpoint } from "@minutewell/protocol/account/companyEndpoints";
import {
  inviteEndpoint,
  withdrawInvitationEndpoint,
} from "@minutewell/protocol/account/invitationEndpoints";
import MailX from "lucide-react-native/icons/mail-x";
import Send from "lucide-react-native/icons/send";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useServerData } from "../../hooks/useServerData";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useReadOnly } from "../../session/useSyncStatus";
import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { ListRow } from "../common/ListRow";
import { MenuButton } from "../common/Menu";
import { InviteField } from "./InviteField";
import { ShortListCard } from "./ShortListCard";

type Props = { isAdmin: boolean; memberCount: number };

export function SentInvitations({ isAdmin, memberCount }: Props): ReactNode {
  const { t } = useTranslation("account");
  const { api } = useAccount();
  const { shortDate } = useFormats();
  const readOnly = useReadOnly();
  const showFailure = useShowFailure();
  const { data: team, refetch } = useServerData(readTeamEndpoint, memberCount);

  async function invite(emails: string[]): Promise<void> {
    const { invited, alreadyMembers } = await api.call(inviteEndpoint, {
      body: { emails },
    });
    showNotice(
      invited.length > 0
        ? t("invite.sent", { count: invited.length, email: invited[0] })
        : t("invite.members", {
            count: alreadyMembers.length,
            email: alreadyMembers[0],
          }),
    );
    void refetch();
  }

  async function withdraw(id: string): Promise<void> {
    await api.call(withdrawInvitationEndpoint, { params: { id } });
    await refetch();
  }

  return (
    <>
      {!readOnly && <InviteField onInvite={invite} />}
      <ShortListCard>
        {(team?.invitations ?? []).map(({ id, email, expiresAt }) => (
          <ListRow
            key={id}
            icon={Send}
            title={email}
            caption={t("invite.openUntil", { date: shortDate(expiresAt) })}
            trailing={
              <MenuButton
                title={email}
                items={[
                  {
                    label: t("invite.again"),
                    icon: Send,
                    onPress: () => invite([email]).catch(showFailure),
                  },
                  isAdmin && {
                    label: t("invite.withdraw"),
                    icon: MailX,
                    destructive: true,
                    onPress: () => withdraw(id).catch(showFailure),
                  },
                ]}
              />
            }
          />
        ))}
      </ShortListCard>
    </>
  );
}
