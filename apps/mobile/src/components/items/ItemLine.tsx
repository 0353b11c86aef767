import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { mayReassign } from "@minutewell/domain/actionItem/mayReassign";
import type { Person } from "@minutewell/domain/people/personSchema";
import { joinFacts } from "@minutewell/i18n/joinFacts";
import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Pencil from "lucide-react-native/icons/pencil";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { showNotice } from "../../toast/toast";
import { Avatar } from "../common/Avatar";
import { FoundMark } from "../common/FoundMark";
import { IconButton } from "../common/IconButton";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { shortName } from "../people/shortName";
import { DueButton } from "./DueButton";
import { EditItemDialog } from "./EditItemDialog";
import { ReassignDialog } from "./ReassignDialog";
import { RedateDialog } from "./RedateDialog";
import type { ItemLineKit } from "./useItemLineKit";

type Props = {
  item: ActionItem;
  owner: Person | undefined;
  kit: ItemLineKit;
  /** Follows the owner's name. */
  caption?: string;
  /** Outside its meeting, the row leads there, and a long press edits it. */
  onOpen?(): void;
};

// The item is kept with its dialog, because a long list hands a row to other items.
type OpenDialog = { Dialog: typeof EditItemDialog; item: ActionItem };

export function ItemLine({
  item,
  owner,
  kit,
  caption,
  onOpen,
}: Props): ReactNode {
  const { t, isMe, wide, textScale, toggleDone } = kit;
  const name = owner?.name ?? "";
  const [open, setOpen] = useState<OpenDialog | null>(null);
  const { title } = item;

  // Beside a meeting's title, a phone has room for a first name only.
  function ownerCaption(): string {
    if (!onOpen || !owner) return name;
    if (isMe(owner.id)) return "";
    return wide ? name : shortName(owner);
  }
  const done = item.status === "done";

  const edit = (): void => setOpen({ Dialog: EditItemDialog, item });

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
        onPress={() => toggleDone(item)}
      />
      <View className="flex-1 flex-row flex-wrap items-center">
        <Touchable
          role={onOpen ? "link" : "button"}
          aria-label={onOpen ? undefined : t("row.edit", { title })}
          className="min-h-11 shrink grow justify-center py-2.5"
          style={{ flexBasis: 112 * textScale }}
          onPress={onOpen ?? edit}
          onLongPress={edit}
        >
          <Text
            tone={done ? "muted" : "ink"}
            className={done ? "line-through" : "no-underline"}
          >
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {joinFacts(ownerCaption(), caption) || " "}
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
            t={t}
            item={item}
            onPress={() => setOpen({ Dialog: RedateDialog, item })}
          />
        </View>
      </View>
      {onOpen && wide && (
        <IconButton
          small
          icon={Pencil}
          tone="muted"
          label={t("row.edit", { title })}
          className="-mr-3"
          onPress={edit}
        />
      )}
      <FoundMark id={item.id} />
      {open && <open.Dialog item={open.item} onClose={() => setOpen(null)} />}
    </View>
  );
}
