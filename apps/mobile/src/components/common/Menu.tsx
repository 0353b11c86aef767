import type { LucideIcon } from "lucide-react-native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { Card } from "./Card";
import { CloseButton } from "./CloseButton";
import { IconButton } from "./IconButton";
import { ListRow } from "./ListRow";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

export type MenuItem = {
  label: string;
  icon: LucideIcon;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): unknown;
};

type Props = {
  /** What the items act on. */
  title: string;
  /** False stands for an item that does not apply now. */
  items: readonly (MenuItem | false)[];
};

export function Menu({
  title,
  items,
  onClose,
  children,
}: Props & { onClose(): void; children?: ReactNode }): ReactNode {
  const place = useIsWide() ? "justify-center" : "justify-end";
  return (
    <Overlay
      label={title}
      onClose={onClose}
      className={`items-center p-3 ${place}`}
    >
      <Card className="max-h-full w-full max-w-[400px] shrink">
        <View className="flex-row items-center gap-2 border-b border-line py-1 pl-3.5 pr-1">
          <Text
            variant="label"
            tone="muted"
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </Text>
          <CloseButton onPress={onClose} />
        </View>
        <ScrollView
          className="shrink grow-0"
          keyboardShouldPersistTaps="handled"
        >
          {items
            .filter((item) => item !== false)
            .map(({ label, icon, destructive, disabled, onPress }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                tone={destructive ? "red" : undefined}
                disabled={disabled}
                onPress={() => {
                  onClose();
                  onPress();
                }}
              />
            ))}
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

/** The three dots of a row or a screen, named "Options for …". */
export function MenuButton(props: Props): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Ellipsis}
        tone="muted"
        label={t("optionsFor", { name: props.title })}
        onPress={() => setOpen(true)}
      />
      {open && <Menu {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
