import { DEFAULT_TOPIC_MINUTES } from "@minutewell/domain/agenda/agenda";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import {
  type ParsedAgenda,
  parseAgenda,
} from "@minutewell/domain/agenda/parseAgenda";
import { parseDuration } from "@minutewell/domain/time/parseDuration";
import { useState } from "react";

import { useCommand } from "../../hooks/useCommand";

type Draft = {
  text: string;
  minutes: string;
  problem?: ParsedAgenda["problem"];
};

const BLANK: Draft = { text: "", minutes: String(DEFAULT_TOPIC_MINUTES) };

export function useAddTopic(
  meetingId: string,
  repeats?: boolean,
): Draft & {
  change(part: Partial<Draft>): void;
  /** False if the draft needs correcting. */
  add(): boolean;
} {
  const run = useCommand();
  const [draft, setDraft] = useState(BLANK);

  function putBack({ text }: Draft): Draft {
    return { ...draft, text: [draft.text, text].filter(Boolean).join("\n") };
  }

  return {
    ...draft,
    change: (part) =>
      setDraft((old) => ({ ...old, ...part, problem: undefined })),
    add() {
      const { topics, problem } = parseAgenda(
        draft.text,
        parseDuration(draft.minutes) ?? 0,
      );
      // The field empties at once, so that the next topic can follow; a failure puts the text back.
      setDraft(problem ? { ...draft, problem } : BLANK);
      if (problem) return false;
      void run((editor) => addTopics(editor, meetingId, topics, repeats)).then(
        (stored) => stored ?? setDraft(putBack),
      );
      return true;
    },
  };
}
