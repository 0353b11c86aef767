import {
  distinctPeople,
  isFormerMember,
} from "@minutewell/domain/people/identity";
import {
  type Guests,
  matchPeople,
} from "@minutewell/domain/people/knownPeople";
import { parseAddressList } from "@minutewell/domain/people/parseAddressList";
import { recognise } from "@minutewell/domain/people/personChoices";
import type { PersonChoice } from "@minutewell/domain/people/personCommands";
import type { Person } from "@minutewell/domain/people/personSchema";
import { type RefObject, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { useWorkspace } from "../../session/WorkspaceContext";
import { useHiddenGuests } from "./useHiddenGuests";
import { useKnownPeople } from "./useKnownPeople";
import { usePeople } from "./usePerson";

const MOST_SUGGESTIONS = 4;

export type InviteeEntry = {
  inputRef: RefObject<TextInput | null>;
  text: string;
  error: string | undefined;
  /** Whom the text names as it stands. */
  typed: PersonChoice[];
  suggestions: Person[];
  /** Reads all guests, so that they are at hand by the first letter. */
  prepare(): void;
  change(text: string): void;
  pick(person: Person): Promise<unknown>;
  /** False if something stays in the field to be corrected. */
  addTyped(): Promise<boolean>;
};

/** The state of an "Invitees" field. `onAdd` says whether it took the people. */
export function useInviteeEntry(
  invitedIds: readonly (string | undefined)[],
  onAdd: (choices: PersonChoice[]) => boolean | Promise<boolean>,
): InviteeEntry {
  const { t } = useTranslation("people");
  const { personId } = useWorkspace();
  const [guests, setGuests] = useState<Guests>("some");
  const everyone = useKnownPeople(guests);
  const invited = usePeople(invitedIds);
  // Someone who is several people goes by the one that is invited.
  const known = useMemo(
    () =>
      distinctPeople([...invited, ...everyone]).filter(
        (person) => person.id === personId || !isFormerMember(person),
      ),
    [invited, everyone, personId],
  );
  const hidden = useHiddenGuests();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();

  // The field empties at once, so that the next name can follow; a failure puts the text back.
  async function add(
    choices: PersonChoice[],
    from: string,
    rest = "",
  ): Promise<boolean> {
    setText(rest);
    const added = choices.length === 0 || (await onAdd(choices));
    if (added) hidden.restore(choices);
    else setText((since) => (since === rest ? from : `${from}\n${since}`));
    return added;
  }

  async function addList(list: string): Promise<boolean> {
    const { entries, invalid } = parseAddressList(list);
    const [unread] = invalid;
    if (!unread) setError(undefined);
    else
      setError(
        unread.includes("@")
          ? t("field.unread", { text: unread })
          : "nameTooLong",
      );
    const added = await add(
      recognise(entries, known),
      list,
      invalid.join("; "),
    );
    return added && !unread;
  }

  const typed: PersonChoice[] =
    text === "" ? [] : recognise(parseAddressList(text).entries, known);
  const suggestions = text.trim() === "" ? [] : matchPeople(known, text);
  return {
    inputRef,
    text,
    error,
    typed,
    suggestions: suggestions
      .filter(({ id }) => !invitedIds.includes(id))
      .filter((person) => !hidden.has(person) || typed.includes(person))
      .slice(0, MOST_SUGGESTIONS),
    prepare: () => setGuests("all"),
    change(next) {
      const isPastedList =
        text === "" && parseAddressList(next).entries.length > 1;
      setError(undefined);
      if (isPastedList) void addList(next);
      else setText(next);
    },
    pick(person) {
      setError(undefined);
      inputRef.current?.focus();
      return add([person], text);
    },
    addTyped: () => addList(text),
  };
}
