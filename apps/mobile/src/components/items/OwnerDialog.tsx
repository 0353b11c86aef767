import { mayOwn } from "@minutewell/domain/actionItem/mayOwn";
import {
  type Guests,
  matchPeople,
} from "@minutewell/domain/people/knownPeople";
import { parseAddressList } from "@minutewell/domain/people/parseAddressList";
import { findOrCreatePerson } from "@minutewell/domain/people/personCommands";
import type { Person } from "@minutewell/domain/people/personSchema";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { useRecords } from "../../hooks/useRecords";
import { readPossibleOwners } from "../../repositories/ownerRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Dialog } from "../common/Dialog";
import { ListRow } from "../common/ListRow";
import { Loaded } from "../common/Loaded";
import { TextField } from "../common/TextField";
import { useHiddenGuests } from "../people/useHiddenGuests";
import { PersonChoices } from "./PersonChoices";

type Props = {
  title: string;
  meetingId: string;
  current: Person | null;
  onPick(person: Person): unknown;
  onClose(): void;
};

export function OwnerDialog({
  title,
  meetingId,
  current,
  onPick,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const run = useCommand();
  const [text, setText] = useState("");
  const [error, setError] = useState<string>();
  const [guests, setGuests] = useState<Guests>("some");
  const owners = useRecords(
    ["possibleOwners", meetingId, guests],
    (reader) => readPossibleOwners(reader, meetingId, personId, guests),
    { keepPrevious: true },
  );

  const hidden = useHiddenGuests();
  const matches = matchPeople(owners.data ?? [], text).filter(
    (person) => !hidden.has(person),
  );

  function pick(person: Person): void {
    hidden.restore([person]);
    onClose();
    onPick(person);
  }

  async function addTyped(): Promise<void> {
    const { entries, invalid } = parseAddressList(text);
    const [entry] = entries;
    if (!entry || entries.length + invalid.length > 1) {
      return setError(t("owner.onePerson"));
    }
    const added = await run(async (editor) => {
      const person = await findOrCreatePerson(editor, entry);
      return (await mayOwn(editor, person, personId)) && person;
    });
    if (added?.result) pick(added.result);
    else if (added) setError("ownerHasLeft");
  }

  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        labelInside
        label={t("owner.search")}
        value={text}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        onFocus={() => setGuests("all")}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmit={() => {
          const [match] = matches;
          if (text.trim()) return match ? pick(match) : addTyped();
        }}
      />
      <View className="-mx-3.5">
        <Loaded query={owners}>
          {() => (
            <PersonChoices people={matches} current={current} onPick={pick} />
          )}
        </Loaded>
        {text.trim() !== "" && (
          <ListRow
            icon={UserPlus}
            tone="accent"
            title={t("owner.add", { name: text.trim() })}
            onPress={addTyped}
          />
        )}
      </View>
    </Dialog>
  );
}
