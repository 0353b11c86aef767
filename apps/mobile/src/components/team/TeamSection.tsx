import { isTrialEnding, trialDaysLeft } from "@minutewell/domain/company/trial";
import { MINUTE } from "@minutewell/domain/time/duration";
import { renameCompanyEndpoint } from "@minutewell/protocol/account/companyEndpoints";
import type { CompanySummary } from "@minutewell/protocol/account/credentials";
import Building from "lucide-react-native/icons/building";
import Hourglass from "lucide-react-native/icons/hourglass";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { useTick } from "../../hooks/useTick";
import { readTeam } from "../../repositories/teamRepository";
import { useAccount, useWorkspace } from "../../session/WorkspaceContext";
import { ListCard } from "../common/Card";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { NameDialog } from "../common/NameDialog";
import { Section } from "../common/Section";
import { MemberList } from "./MemberList";
import { SentInvitations } from "./SentInvitations";

export function TeamSection(): ReactNode {
  const { t } = useTranslation("account");
  const { api, companyId, userId, signIn } = useAccount();
  const [renaming, setRenaming] = useState(false);
  const { data: team, isPending } = useRecords(["team", companyId], (reader) =>
    readTeam(reader, companyId),
  );
  if (isPending) return null;
  const { company, members } = team ?? {
    company: signIn.company,
    members: [signIn.user],
  };
  const isAdmin = company.adminId === userId;

  return (
    <Section title={t("team.heading")}>
      <View className="gap-3">
        <ListCard>
          <ListRow
            icon={Building}
            title={company.name}
            caption={t("team.companyName")}
            trailing={isAdmin && <Icon icon={Pencil} tone="muted" size={18} />}
            onPress={isAdmin ? () => setRenaming(true) : undefined}
          />
          <TrialRow company={company} />
        </ListCard>
        <MemberList company={company} members={members} />
        <SentInvitations isAdmin={isAdmin} memberCount={members.length} />
      </View>
      {renaming && (
        <NameDialog
          title={t("team.rename")}
          label={t("team.companyName")}
          hint={t("team.companyHint")}
          name={company.name}
          onSave={(body) => api.call(renameCompanyEndpoint, { body })}
          onClose={() => setRenaming(false)}
        />
      )}
    </Section>
  );
}

function TrialRow({ company }: { company: CompanySummary }): ReactNode {
  const { t } = useTranslation("account");
  // The agreed clock may trail the server's by a moment, which must not add a day to a new trial.
  const now = useTick(useWorkspace().clock, MINUTE) + MINUTE;
  const count = trialDaysLeft(company, now);
  const date = useFormats().longDate(company.trialEndsAt);
  if (count === 0) {
    return (
      <ListRow
        icon={Hourglass}
        tone="red"
        title={t("trial.ended")}
        caption={t("trial.endedHint", { date })}
      />
    );
  }
  return (
    <ListRow
      icon={Hourglass}
      tone={isTrialEnding(company, now) ? "amber" : undefined}
      title={t("trial.daysLeft", { count })}
      caption={t("trial.until", { date })}
    />
  );
}
