import { identityOf } from "@minutewell/domain/people/identity";
import type { Person } from "@minutewell/domain/people/personSchema";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";
import { Text } from "../common/Text";

const MOST_ROWS = 30;

type Props = {
  people: readonly Person[];
  current: Person | null;
  onPick(person: Person): unknown;
};

export function matchPeople(people: readonly Person[], text: string): Person[] {
  const wanted = text.trim().toLowerCase();
  return people.filter(({ name, email }) =>
    `${name} ${email ?? ""}`.toLowerCase().includes(wanted),
  );
}

export function PersonChoices({ people, current, onPick }: Props): ReactNode {
  const { t } = useTranslation("items");
  const chosen = current && identityOf(current);
  return (
    <>
      {people.slice(0, MOST_ROWS).map((person) => (
        <ListRow
          key={person.id}
          role="radio"
          aria-label={person.name}
          selected={identityOf(person) === chosen}
          title={person.name}
          caption={person.email ?? undefined}
          leading={<Avatar name={person.name} />}
          trailing={
            identityOf(person) === chosen && <Icon icon={Check} tone="accent" />
          }
          onPress={() => onPick(person)}
        />
      ))}
      {people.length > MOST_ROWS && (
        <Text variant="caption" tone="muted" className="px-3.5 pt-2">
          {t("people.more", { count: people.length - MOST_ROWS })}
        </Text>
      )}
    </>
  );
}
