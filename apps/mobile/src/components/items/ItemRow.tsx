import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { mayReassign } from "@minutewell/domain/actionItem/mayReassign";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "../common/Avatar";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { showNotice } from "../common/toast";
import { DueButton } from "./DueButton";
import { EditItemDialog } from "./EditItemDialog";
import { ReassignDialog } from "./ReassignDialog";
import { RedateDialog } from "./RedateDialog";
import { useIsMe } from "./useIsMe";
import { useItemActions } from "./useItemActions";
import { usePerson } from "./usePerson";

type Props = {
  item: ActionItem;
  /** Follows the owner's name. */
  caption?: string;
};

// The item is kept with its dialog, because a long list hands a row to other items.
type OpenDialog = { Dialog: typeof EditItemDialog; item: ActionItem };

export function ItemRow({ item, caption }: Props): ReactNode {
  const { t } = useTranslation(["items", "rules"]);
  const { toggleDone } = useItemActions(item);
  const isMe = useIsMe();
  const name = usePerson(item.ownerId)?.name ?? "";
  const [open, setOpen] = useState<OpenDialog | null>(null);
  const { title } = item;
  const done = item.status === "done";

  function reassign(): void {
    if (mayReassign(item, isMe)) setOpen({ Dialog: ReassignDialog, item });
    else showNotice(t("rules:reassignNotAllowed"));
  }

  return (
    <View className="flex-row items-center pl-0.5 pr-3">
      <IconButton
        role="checkbox"
        selected={done}
        icon={done ? CircleCheck : Circle}
        tone={done ? "accent" : "muted"}
        label={t("row.complete", { title })}
        onPress={toggleDone}
      />
      <View className="flex-1 flex-row flex-wrap items-center">
        <Touchable
          aria-label={t("row.edit", { title })}
          className="min-h-11 shrink grow basis-28 justify-center py-2.5"
          onPress={() => setOpen({ Dialog: EditItemDialog, item })}
        >
          <Text
            tone={done ? "muted" : "ink"}
            className={done ? "line-through" : "no-underline"}
          >
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {[name, caption].filter(Boolean).join(" · ") || " "}
          </Text>
        </Touchable>
        <View className="max-w-full flex-row items-center">
          <Touchable
            aria-label={t("row.reassign", { title, name })}
            className="h-11 w-11 items-center justify-center"
            onPress={reassign}
          >
            <Avatar name={name} />
          </Touchable>
          <DueButton
            item={item}
            onPress={() => setOpen({ Dialog: RedateDialog, item })}
          />
        </View>
      </View>
      {open && <open.Dialog item={open.item} onClose={() => setOpen(null)} />}
    </View>
  );
}
