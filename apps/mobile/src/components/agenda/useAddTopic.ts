import { DEFAULT_TOPIC_MINUTES } from "@minutewell/domain/agenda/agenda";
import { addTopics } from "@minutewell/domain/agenda/agendaCommands";
import {
  type ParsedAgenda,
  parseAgenda,
} from "@minutewell/domain/agenda/parseAgenda";
import { parseDuration } from "@minutewell/domain/time/parseDuration";
import { useStore } from "zustand";

import { useCommand } from "../../hooks/useCommand";
import { useKeptStore } from "../../hooks/useKeptStore";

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
  const store = useKeptStore(`topicDraft/${meetingId}`, BLANK);
  const draft = useStore(store);

  function putBack({ text }: Draft): Draft {
    return { ...draft, text: [draft.text, text].filter(Boolean).join("\n") };
  }

  return {
    ...draft,
    change: (part) => store.setState({ ...part, problem: undefined }),
    add() {
      const { topics, problem } = parseAgenda(
        draft.text,
        parseDuration(draft.minutes) ?? 0,
      );
      // The field empties at once, so that the next topic can follow; a failure puts the text back.
      store.setState(problem ? { ...draft, problem } : BLANK, true);
      if (problem) return false;
      void run((editor) => addTopics(editor, meetingId, topics, repeats)).then(
        (stored) => stored ?? store.setState(putBack),
      );
      return true;
    },
  };
}
