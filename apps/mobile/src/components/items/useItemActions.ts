import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import {
  editItem,
  setItemRemoved,
} from "@minutewell/domain/actionItem/itemCommands";
import { mayReassign } from "@minutewell/domain/actionItem/mayReassign";
import type { Person } from "@minutewell/domain/people/personSchema";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useCommand } from "../../hooks/useCommand";
import { showNotice } from "../../toast/toast";
import { useIsMe } from "../people/useIsMe";

type ItemActions = {
  redate(dueDate: string): Promise<unknown>;
  reassign(owner: Person): Promise<unknown>;
  remove(): Promise<unknown>;
};

export function useItemActions(item: ActionItem): ItemActions {
  const { t } = useTranslation("items");
  const { weekdayDate } = useFormats();
  const run = useCommand();
  const isMe = useIsMe();
  const { id } = item;

  return {
    async redate(dueDate) {
      if (dueDate === item.dueDate) return;
      await run((editor) => editItem(editor, id, { dueDate }), {
        message: t("notice.redated", { date: weekdayDate(dueDate) }),
        undo: () => (editor) => editItem(editor, id, { dueDate: item.dueDate }),
      });
    },

    async reassign({ id: ownerId, name }) {
      if (ownerId === item.ownerId) return;
      const message = t("notice.reassigned", { name });
      // An owner who hands on someone else's item has no right to take it back.
      const canUndo = mayReassign({ ...item, ownerId }, isMe);
      const saved = await run(
        (editor) => editItem(editor, id, { ownerId }),
        canUndo
          ? {
              message,
              undo: () => (editor) =>
                editItem(editor, id, { ownerId: item.ownerId }),
            }
          : undefined,
      );
      if (saved && !canUndo) showNotice(message);
    },

    remove: () =>
      run((editor) => setItemRemoved(editor, id, true), {
        message: t("notice.removed"),
        undo: () => (editor) => setItemRemoved(editor, id, false),
      }),
  };
}
