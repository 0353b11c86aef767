import {
  readProfileEndpoint,
  setTwoFactorEndpoint,
} from "@minutewell/protocol/account/accountEndpoints";
import KeyRound from "lucide-react-native/icons/key-round";
import Mail from "lucide-react-native/icons/mail";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useServerData } from "../../hooks/useServerData";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useAccount } from "../../session/WorkspaceContext";
import { ListCard } from "../common/Card";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { SwitchRow } from "../common/SwitchRow";
import { OwnNameRow } from "../people/OwnName";
import { ChangePasswordDialog } from "./ChangePasswordDialog";
import { TwoFactorOffDialog } from "./TwoFactorOffDialog";

export function OwnAccountSection(): ReactNode {
  const { t } = useTranslation("account");
  const { email, hasPassword } = useAccount().signIn.user;
  const [changing, setChanging] = useState(false);
  return (
    <Section title={t("heading")}>
      <ListCard>
        <OwnNameRow />
        <ListRow icon={Mail} title={email} caption={t("email")} />
        <TwoFactorRow />
        {hasPassword && (
          <ListRow
            icon={KeyRound}
            title={t("password.change")}
            onPress={() => setChanging(true)}
          />
        )}
      </ListCard>
      {changing && <ChangePasswordDialog onClose={() => setChanging(false)} />}
    </Section>
  );
}

function TwoFactorRow(): ReactNode {
  const { t } = useTranslation("account");
  const { api } = useAccount();
  const showFailure = useShowFailure();
  const {
    data: profile,
    isError,
    refetch,
  } = useServerData(readProfileEndpoint);
  const [confirming, setConfirming] = useState(false);

  async function set(enabled: boolean, password?: string): Promise<void> {
    await api.call(setTwoFactorEndpoint, { body: { enabled, password } });
    await refetch();
  }

  const row = { icon: ShieldCheck, title: t("twoFactor.label") };
  // Another device may have switched it, so no state is shown until the server has said.
  if (!profile) {
    return (
      <ListRow
        {...row}
        caption={t(isError ? "twoFactor.unknown" : "twoFactor.hint")}
      />
    );
  }
  return (
    <>
      <SwitchRow
        {...row}
        caption={t("twoFactor.hint")}
        value={profile.twoFactor}
        onChange={(enabled) =>
          enabled || !profile.hasPassword
            ? set(enabled).catch(showFailure)
            : setConfirming(true)
        }
      />
      {confirming && (
        <TwoFactorOffDialog
          onConfirm={(password) => set(false, password)}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}
