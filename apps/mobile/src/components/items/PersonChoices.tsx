import { identityOf } from "@minutewell/domain/people/identity";
import type { Person } from "@minutewell/domain/people/personSchema";
import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "../common/Avatar";
import { Icon } from "../common/Icon";
import { ListRow, type ListRowProps } from "../common/ListRow";
import { Text } from "../common/Text";

const MOST_ROWS = 30;

type Props = {
  people: readonly Person[];
  current: Person | null;
  /** The line under a name. By default, the address. */
  describe?(person: Person): string | null;
  onPick(person: Person): unknown;
};

export function ChoiceRow(props: ListRowProps): ReactNode {
  return (
    <ListRow
      role="radio"
      trailing={props.selected && <Icon icon={Check} tone="accent" />}
      {...props}
    />
  );
}

export function PersonChoices({
  people,
  current,
  describe = ({ email }) => email,
  onPick,
}: Props): ReactNode {
  const { t } = useTranslation("items");
  const chosen = current && identityOf(current);
  return (
    <>
      {people.slice(0, MOST_ROWS).map((person) => (
        <ChoiceRow
          key={person.id}
          selected={identityOf(person) === chosen}
          title={person.name}
          caption={describe(person) ?? undefined}
          leading={<Avatar name={person.name} />}
          onPress={() => onPick(person)}
        />
      ))}
      {people.length > MOST_ROWS && (
        <Text variant="caption" tone="muted" className="px-3.5 py-2">
          {t("people.more")}
        </Text>
      )}
    </>
  );
}
