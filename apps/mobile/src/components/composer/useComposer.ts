import {
  addItem,
  itemInputSchema,
} from "@minutewell/domain/actionItem/itemCommands";
import type { Command } from "@minutewell/domain/change/editor";
import { typedNoteSchema } from "@minutewell/domain/note/noteBlockSchema";
import { addNote } from "@minutewell/domain/note/noteCommands";
import { useState } from "react";
import { z } from "zod";
import { useStore } from "zustand";

import { useCommand } from "../../hooks/useCommand";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { useWorkspace } from "../../session/WorkspaceContext";
import { blankDraft, type Draft, useDraft } from "./useDraft";

type Errors = { text?: string; ownerId?: string; dueDate?: string };
type Entry = Draft & { meetingId: string; topicId: string | null };

function check(entry: Entry): { command?: Command<string>; errors?: Errors } {
  const { kind, text, ownerId, dueDate, meetingId, topicId } = entry;
  if (kind !== "item") {
    const { data: body, error } = typedNoteSchema.safeParse(text);
    if (error) return { errors: { text: error.issues[0]?.message } };
    return {
      command: (editor) => addNote(editor, { meetingId, topicId, kind, body }),
    };
  }
  const { data, error } = itemInputSchema.safeParse({
    title: text,
    ownerId,
    dueDate,
  });
  if (!error)
    return {
      command: (editor) => addItem(editor, { ...data, meetingId, topicId }),
    };
  const found = z.flattenError(error).fieldErrors;
  return {
    errors: {
      text: found.title?.[0],
      ownerId: found.ownerId?.[0],
      dueDate: found.dueDate?.[0],
    },
  };
}

export function useComposer(
  meetingId: string,
  currentTopicId: string | null,
  onAdded?: () => void,
): {
  entry: Entry;
  errors: Errors;
  /** The text that was added last. */
  added: string | undefined;
  change(fields: Partial<Draft>): void;
  type(text: string): void;
  add(): Promise<void>;
} {
  const { personId } = useWorkspace();
  const run = useCommand();
  const store = useDraft(meetingId);
  const [refusedKind, setRefusedKind] = useState<Draft["kind"] | null>(null);
  const [added, setAdded] = useState<string>();

  function entryOf(draft: Draft): Entry {
    const topicId = draft.under ? draft.under.topicId : currentTopicId;
    return { ...draft, meetingId, topicId, ownerId: draft.ownerId ?? personId };
  }

  function type(text: string): void {
    setAdded(undefined);
    if (text === "") setRefusedKind(null);
    store.setState(({ under }) => ({
      text,
      under: text === "" ? null : (under ?? { topicId: currentTopicId }),
    }));
  }

  async function add(): Promise<void> {
    const draft = store.getState();
    const { command } = check(entryOf(draft));
    setRefusedKind(command ? null : draft.kind);
    if (!command || !(await run(command))) return;
    // A fast typist has already begun the next entry.
    const { kind, text } = store.getState();
    store.setState(kind === draft.kind ? blankDraft : { ...blankDraft, kind });
    type(text.startsWith(draft.text) ? text.slice(draft.text.length) : text);
    setAdded(draft.text);
    onAdded?.();
  }

  const adding = useSingleFlight(add);
  const entry = entryOf(useStore(store));
  const errors = (refusedKind === entry.kind && check(entry).errors) || {};
  return {
    entry,
    errors,
    added,
    change: store.setState,
    type,
    add: adding.run,
  };
}
