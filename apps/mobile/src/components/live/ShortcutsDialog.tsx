import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { RowBody } from "../common/RowBody";
import { SwitchRow } from "../common/SwitchRow";
import { Text } from "../common/Text";
import { fieldKeys, shortcuts } from "./shortcutList";

type Props = {
  enabled: boolean;
  onEnable(enabled: boolean): void;
  onClose(): void;
};

export function ShortcutsDialog({
  enabled,
  onEnable,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("live");
  return (
    <Dialog title={t("shortcuts.title")} onClose={onClose}>
      <KeyList entries={shortcuts} />
      <Text variant="label" tone="muted" level={3} className="pt-1">
        {t("shortcuts.inField")}
      </Text>
      <KeyList entries={fieldKeys} />
      <Card>
        <SwitchRow
          title={t("shortcuts.enabled")}
          caption={t("shortcuts.hint")}
          value={enabled}
          onChange={onEnable}
        />
      </Card>
    </Dialog>
  );
}

function KeyList({
  entries,
}: {
  entries: typeof shortcuts | typeof fieldKeys;
}): ReactNode {
  const { t } = useTranslation("live");
  return entries.map(({ action, keys }) => (
    <View
      key={action}
      className="flex-row flex-wrap items-center justify-end gap-1"
    >
      <RowBody>
        <Text>{t(`shortcuts.${action}`)}</Text>
      </RowBody>
      {keys.map((key) => (
        <View
          key={key}
          className="min-w-7 items-center rounded-[7px] border border-edge bg-sunken px-1.5 py-0.5"
        >
          <Text variant="label">{key}</Text>
        </View>
      ))}
    </View>
  ));
}
