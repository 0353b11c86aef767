import type { AgendaTopic } from "@minutewell/domain/agenda/agendaTopicSchema";
import type { NoteBlock } from "@minutewell/domain/note/noteBlockSchema";
import { moveNote } from "@minutewell/domain/note/noteCommands";
import { createContext, type ReactNode, useState } from "react";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { useCommand } from "../../hooks/useCommand";
import { NewItemDialog } from "../items/NewItemDialog";
import { EditNoteDialog } from "./EditNoteDialog";
import { type NoteDialogName, NoteMenu } from "./NoteMenu";
import { TopicMenu } from "./TopicMenu";

type Opened = { name: NoteDialogName; note: NoteBlock };

const OpenContext = createContext<((opened: Opened) => void) | null>(null);

export function useOpenNote(): (opened: Opened) => void {
  return useRequiredContext(OpenContext);
}

type Props = { topics: AgendaTopic[]; children: ReactNode };

/** Holds a note's dialogs above the list, so that an edit outlives its row scrolling away or being removed. */
export function NoteDialogs({ topics, children }: Props): ReactNode {
  const run = useCommand();
  const [opened, setOpened] = useState<Opened | null>(null);
  const close = (): void => setOpened(null);

  function dialogFor({ name, note }: Opened): ReactNode {
    switch (name) {
      case "menu":
        return (
          <NoteMenu
            note={note}
            movable={topics.length > 0}
            onOpen={(next) => setOpened({ name: next, note })}
            onClose={close}
          />
        );
      case "edit":
        return <EditNoteDialog note={note} onClose={close} />;
      case "item":
        return (
          <NewItemDialog
            meetingId={note.meetingId}
            note={note}
            onClose={close}
          />
        );
      case "move":
        return (
          <TopicMenu
            topics={topics}
            topicId={note.topicId}
            onPick={(topicId) =>
              run((editor) => moveNote(editor, note.id, topicId))
            }
            onClose={close}
          />
        );
    }
  }

  return (
    <OpenContext value={setOpened}>
      {children}
      {opened && dialogFor(opened)}
    </OpenContext>
  );
}
