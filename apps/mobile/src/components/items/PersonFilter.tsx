import { distinctPeople, identityOf } from "@minutewell/domain/people/identity";
import {
  type Guests,
  matchPeople,
} from "@minutewell/domain/people/knownPeople";
import type { Person } from "@minutewell/domain/people/personSchema";
import Users from "lucide-react-native/icons/users";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useRecords } from "../../hooks/useRecords";
import { countOpenByPerson } from "../../repositories/itemRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Icon } from "../common/Icon";
import { TextField } from "../common/TextField";
import { useHiddenGuests } from "../people/useHiddenGuests";
import { useIsMe } from "../people/useIsMe";
import { useKnownPeople } from "../people/useKnownPeople";
import { usePerson } from "../people/usePerson";
import { ChoiceRow, PersonChoices } from "./PersonChoices";
import type { ItemsView } from "./useItemsPage";

const FEW_PEOPLE = 8;

/** Those with the most open items come first. */
export function PersonFilter({ filter, refine }: ItemsView): ReactNode {
  const { t } = useTranslation("items");
  const [text, setText] = useState("");
  const isMe = useIsMe();
  const current = usePerson(filter.otherId ?? null);
  const [guests, setGuests] = useState<Guests>("some");
  const known = useKnownPeople(guests);
  const hidden = useHiddenGuests();

  const { personId } = useWorkspace();
  const { data: counts } = useRecords(
    ["openByPerson", filter.side],
    (reader) => countOpenByPerson(reader, personId, filter.side),
    { keepPrevious: true },
  );
  if (!counts) return null;

  const countOf = (person: Person): number =>
    counts[identityOf(person)]?.count ?? 0;
  const counted = Object.values(counts).map(({ person }) => person);
  const others = distinctPeople([...known, ...counted])
    .filter(({ id }) => !isMe(id))
    .filter((person) => !hidden.has(person) || countOf(person) > 0)
    .sort((a, b) => countOf(b) - countOf(a));

  return (
    <>
      {others.length > FEW_PEOPLE && (
        <TextField
          labelInside
          label={t("people.search")}
          className="pt-1.5"
          value={text}
          autoCorrect={false}
          onFocus={() => setGuests("all")}
          onChangeText={setText}
        />
      )}
      <View
        role="radiogroup"
        aria-label={t("people.filter")}
        className="-mx-3.5"
      >
        <ChoiceRow
          title={t("people.everyone")}
          selected={!filter.otherId}
          leading={
            <View className="w-7 items-center">
              <Icon icon={Users} tone="muted" />
            </View>
          }
          onPress={() => refine({ otherId: undefined })}
        />
        <PersonChoices
          people={matchPeople(others, text)}
          current={current}
          describe={(person) =>
            countOf(person) > 0
              ? t("people.open", { count: countOf(person) })
              : person.email
          }
          onPick={({ id }) => refine({ otherId: id })}
        />
      </View>
    </>
  );
}
