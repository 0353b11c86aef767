import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import {
  editNote,
  removeNote,
  setNoteParked,
  switchNoteKind,
} from "@minutewell/domain/note/noteCommands";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleParking from "lucide-react-native/icons/circle-parking";
import CornerDownRight from "lucide-react-native/icons/corner-down-right";
import Gavel from "lucide-react-native/icons/gavel";
import Pencil from "lucide-react-native/icons/pencil";
import StickyNote from "lucide-react-native/icons/sticky-note";
import Trash from "lucide-react-native/icons/trash";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { Menu } from "../common/Menu";
import { excerptOf } from "./excerptOf";

export type NoteDialogName = "menu" | "edit" | "item" | "move";

type Props = {
  note: NoteBlock;
  movable: boolean;
  onOpen(name: NoteDialogName): void;
  onClose(): void;
};

export function NoteMenu({ note, movable, onOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation(["live", "common"]);
  const run = useCommand();
  const { id, kind, parked } = note;
  return (
    <Menu
      title={excerptOf(note)}
      onClose={onClose}
      items={[
        {
          label: t("common:edit"),
          icon: Pencil,
          onPress: () => onOpen("edit"),
        },
        {
          label: t(`notes.convert.${kind}`),
          icon: kind === "note" ? Gavel : StickyNote,
          onPress: () =>
            run((editor) =>
              switchNoteKind(editor, id, kind === "note" ? "decision" : "note"),
            ),
        },
        {
          label: t("notes.toItem"),
          icon: CircleCheck,
          onPress: () => onOpen("item"),
        },
        movable &&
          !parked && {
            label: t("notes.move"),
            icon: CornerDownRight,
            onPress: () => onOpen("move"),
          },
        parked && {
          label: t("parking.bringBack"),
          icon: Undo2,
          onPress: () => run((editor) => setNoteParked(editor, id, false)),
        },
        !parked && {
          label: t("parking.park"),
          icon: CircleParking,
          onPress: () =>
            run((editor) => setNoteParked(editor, id, true), {
              message: t("parking.parked"),
              undo: () => (editor) => setNoteParked(editor, id, false),
            }),
        },
        {
          label: t("common:remove"),
          icon: Trash,
          destructive: true,
          onPress: () =>
            run((editor) => removeNote(editor, note), {
              message: t(`notes.removed.${kind}`),
              undo: (removed) => (editor) => editNote(editor, removed, note),
            }),
        },
      ]}
    />
  );
}
