import { handOnAdminEndpoint } from "@minutewell/protocol/account/companyEndpoints";
import Crown from "lucide-react-native/icons/crown";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useShowFailure } from "../../hooks/useShowFailure";
import type { SyncedTeam } from "../../repositories/teamRepository";
import { useAccount } from "../../session/WorkspaceContext";
import { Avatar } from "../common/Avatar";
import { Badge } from "../common/Badge";
import { useConfirm } from "../common/ConfirmProvider";
import { ListRow } from "../common/ListRow";
import { MenuButton } from "../common/Menu";
import { ShortListCard } from "./ShortListCard";
import { useRemoveMember } from "./useRemoveMember";

export function MemberList({ company, members }: SyncedTeam): ReactNode {
  const { t } = useTranslation("account");
  const isAdmin = useAccount().userId === company.adminId;
  return (
    <ShortListCard>
      {members.map((member) => (
        <ListRow
          key={member.id}
          leading={<Avatar name={member.name} />}
          title={member.name}
          caption={member.email}
          trailing={
            member.id === company.adminId ? (
              <Badge tone="accent" label={t("team.admin")} />
            ) : (
              isAdmin && <MemberMenu {...member} />
            )
          }
        />
      ))}
    </ShortListCard>
  );
}

function MemberMenu({ id, name }: { id: string; name: string }): ReactNode {
  const { t } = useTranslation(["account", "sync"]);
  const { api } = useAccount();
  const confirm = useConfirm();
  const showFailure = useShowFailure();
  const removeMember = useRemoveMember();

  async function handOn(): Promise<void> {
    const confirmed = await confirm({
      title: t("team.handOnTitle", { name }),
      body: t("team.handOnBody"),
      confirmLabel: t("team.handOn"),
    });
    if (!confirmed) return;
    await api
      .call(handOnAdminEndpoint, { body: { userId: id } })
      .catch(showFailure);
  }

  return (
    <MenuButton
      title={name}
      items={[
        { label: t("team.handOn"), icon: Crown, onPress: handOn },
        {
          label: t("sync:removeMember.confirm"),
          icon: UserMinus,
          destructive: true,
          onPress: () => removeMember({ id, name }),
        },
      ]}
    />
  );
}
