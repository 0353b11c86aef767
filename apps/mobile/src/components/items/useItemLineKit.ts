import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import { setItemDone } from "@minutewell/domain/actionItem/itemCommands";
import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { useIsWide } from "../../hooks/useIsWide";
import { useTextScale } from "../../hooks/useTextScale";
import { useIsMe } from "../people/useIsMe";

/** What the lines of all items need alike. A list asks once, which spares each row a dozen subscriptions. */
export type ItemLineKit = {
  t: TFunction<["items", "common", "rules"]>;
  isMe(personId: string): boolean;
  wide: boolean;
  textScale: number;
  toggleDone(item: ActionItem): Promise<unknown>;
};

export function useItemLineKit(): ItemLineKit {
  const { t } = useTranslation(["items", "common", "rules"]);
  const run = useCommand();
  const isMe = useIsMe();
  const wide = useIsWide();
  const textScale = useTextScale();

  return useMemo(() => {
    function toggleDone({ id, status, doneAt }: ActionItem): Promise<unknown> {
      const open = status === "open";
      return run(
        (editor) => setItemDone(editor, id, open ? editor.now : null),
        {
          message: t(open ? "notice.done" : "notice.reopened"),
          undo: () => (editor) => setItemDone(editor, id, doneAt),
        },
      );
    }
    return { t, isMe, wide, textScale, toggleDone };
  }, [t, isMe, wide, textScale, run]);
}
