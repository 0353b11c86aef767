import { TRIAL_DAYS } from "@minutewell/domain/company/trial";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import LogIn from "lucide-react-native/icons/log-in";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/SessionContext";
import { ListCard } from "../common/Card";
import { useConfirm } from "../common/ConfirmProvider";
import { ListRow } from "../common/ListRow";
import { Section } from "../common/Section";
import { Text } from "../common/Text";
import { OwnNameRow } from "../people/OwnName";

export function NoAccountSection(): ReactNode {
  const { t } = useTranslation(["sync", "account"]);
  const { promptSignIn } = useSession();
  const confirm = useConfirm();

  async function explainTrial(): Promise<void> {
    const agreed = await confirm({
      title: t("local.createAccount"),
      body: t("local.trial", { days: TRIAL_DAYS }),
      confirmLabel: t("local.continue"),
    });
    if (agreed) promptSignIn("createAccount");
  }

  return (
    <Section title={t("account:heading")}>
      <ListCard>
        <OwnNameRow />
        <ListRow
          icon={CloudUpload}
          tone="accent"
          title={t("local.createAccount")}
          onPress={explainTrial}
        />
        <ListRow
          icon={LogIn}
          title={t("local.signIn")}
          onPress={() => promptSignIn("signIn")}
        />
      </ListCard>
      <Text variant="caption" tone="muted" className="px-1 pt-2">
        {t("local.hint")}
      </Text>
    </Section>
  );
}
