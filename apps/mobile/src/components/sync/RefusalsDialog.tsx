import type { Refusal } from "@minutewell/sync/ledger/refusals";
import { useQuery } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";
import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useShowFailure } from "../../hooks/useShowFailure";
import { useAccount } from "../../session/WorkspaceContext";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { IconButton } from "../common/IconButton";
import { Loaded } from "../common/Loaded";
import { Text } from "../common/Text";

const SHOWN_AT_ONCE = 50;

/** Changes that the server would not take, with their text to copy. */
export function RefusalsDialog({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation("sync");
  const { sync } = useAccount();
  const showFailure = useShowFailure();
  const refusals = useQuery({
    queryKey: ["refusals"],
    queryFn: () => sync.readRefusals(SHOWN_AT_ONCE),
    gcTime: 0,
  });
  const dismiss = (): Promise<void> =>
    sync
      .dismissRefusals(refusals.data?.map(({ id }) => id) ?? [])
      .then(onClose, showFailure);

  return (
    <Dialog
      title={t("refused.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          className="grow"
          label={t("refused.dismiss")}
          onPress={dismiss}
        />
      }
    >
      <Text tone="muted">{t("refused.body")}</Text>
      <Loaded query={refusals}>
        {(shown) => (
          <ListCard>
            {shown.map((refusal) => (
              <RefusalRow key={refusal.id} {...refusal} />
            ))}
          </ListCard>
        )}
      </Loaded>
    </Dialog>
  );
}

function RefusalRow({ code, texts }: Refusal): ReactNode {
  const { t } = useTranslation(["sync", "rules"]);
  const text = texts.join("\n");
  const [copied, setCopied] = useState(false);

  return (
    <View className="flex-row items-center gap-1 py-2.5 pl-3.5 pr-1">
      <View className="flex-1 gap-0.5">
        <Text selectable>{text || t("refused.noText")}</Text>
        <Text variant="caption" tone="muted">
          {t(`rules:${code}`)}
        </Text>
      </View>
      {text !== "" && (
        <IconButton
          icon={copied ? Check : Copy}
          tone="muted"
          label={t(copied ? "refused.copied" : "refused.copy")}
          onPress={() => setStringAsync(text).then(setCopied)}
        />
      )}
    </View>
  );
}
