import type { ReceivedInvitation } from "@minutewell/protocol/account/invitationEndpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

type Props = {
  invitation: ReceivedInvitation;
  onAccept(): unknown;
  onDecline?(): unknown;
};

export function InvitationCard({
  invitation,
  onAccept,
  onDecline,
}: Props): ReactNode {
  const { t } = useTranslation("account");
  return (
    <Card className="gap-1 p-4">
      <Text variant="heading">{invitation.companyName}</Text>
      <Text>{t("received.from", invitation)}</Text>
      <Text variant="caption" tone="muted">
        {t("received.terms")}
      </Text>
      <View className="flex-row flex-wrap gap-2.5 pt-3">
        {onDecline && (
          <Button
            variant="secondary"
            className="grow"
            label={t("received.decline")}
            onPress={onDecline}
          />
        )}
        <Button
          className="grow"
          label={t("received.accept")}
          onPress={onAccept}
        />
      </View>
    </Card>
  );
}
