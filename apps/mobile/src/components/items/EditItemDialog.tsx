import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import {
  editItem,
  type ItemInput,
} from "@minutewell/domain/actionItem/itemCommands";
import { mayReassign } from "@minutewell/domain/actionItem/mayReassign";
import { changedFields } from "@minutewell/domain/change/changedFields";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { ListRow } from "../common/ListRow";
import { useIsMe } from "../people/useIsMe";
import { ItemForm } from "./ItemForm";
import { useItemActions } from "./useItemActions";

type Props = { item: ActionItem; onClose(): void };

export function EditItemDialog({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation("items");
  const run = useCommand();
  const isMe = useIsMe();
  const { remove } = useItemActions(item);
  const { title, ownerId, dueDate } = item;

  async function save(input: ItemInput): Promise<boolean> {
    const fields = changedFields(item, input);
    if (!fields) return true;
    return (await run((editor) => editItem(editor, item.id, fields))) !== null;
  }

  return (
    <ItemForm
      title={t("form.edit")}
      meetingId={item.meetingId}
      initial={{ title, ownerId, dueDate }}
      ownerLocked={!mayReassign(item, isMe)}
      onSave={save}
      onClose={onClose}
    >
      <View className="-mx-3.5 -mb-3">
        <ListRow
          icon={Trash}
          tone="red"
          title={t("form.remove")}
          onPress={() => {
            onClose();
            return remove();
          }}
        />
      </View>
    </ItemForm>
  );
}
