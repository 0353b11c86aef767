import {
  type AgendaContent,
  fillAgenda,
  undoFillAgenda,
} from "@minutewell/domain/agendaSources/fillAgenda";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import Copy from "lucide-react-native/icons/copy";
import LayoutTemplate from "lucide-react-native/icons/layout-template";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { useCommand } from "../../../hooks/useCommand";
import { Chip } from "../../common/Chip";
import { CopyAgendaDialog } from "./CopyAgendaDialog";
import { PasteAgendaDialog } from "./PasteAgendaDialog";
import { TemplateDialog } from "./TemplateDialog";

const sources = [
  { name: "template", icon: LayoutTemplate },
  { name: "copy", icon: Copy },
  { name: "paste", icon: ClipboardPaste },
] as const;

type Props = { meeting: Meeting; freeMinutes: number };

/** The three ways to add many topics at once. */
export function AgendaSources({ meeting, freeMinutes }: Props): ReactNode {
  const { t } = useTranslation("agenda");
  const [open, setOpen] = useState<(typeof sources)[number]["name"]>();
  const run = useCommand();
  const onClose = (): void => setOpen(undefined);

  async function onAdd(content: AgendaContent): Promise<void> {
    const filled = await run(
      (editor) => fillAgenda(editor, meeting.id, content),
      {
        message: t("preview.added", { count: content.topics.length }),
        undo: (result) => (editor) => undoFillAgenda(editor, result),
      },
    );
    if (filled) onClose();
  }

  const actions = { onAdd, onClose };
  return (
    <View className="flex-row flex-wrap gap-x-1.5 pt-1.5">
      {sources.map(({ name, icon }) => (
        <Chip
          key={name}
          icon={icon}
          label={t(`${name}.open`)}
          onPress={() => {
            Keyboard.dismiss();
            setOpen(name);
          }}
        />
      ))}
      {open === "template" && (
        <TemplateDialog
          meeting={meeting}
          freeMinutes={freeMinutes}
          {...actions}
        />
      )}
      {open === "copy" && <CopyAgendaDialog meeting={meeting} {...actions} />}
      {open === "paste" && <PasteAgendaDialog {...actions} />}
    </View>
  );
}
