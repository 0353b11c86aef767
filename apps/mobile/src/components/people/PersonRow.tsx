import type { PersonChoice } from "@minutewell/domain/people/personCommands";
import type { ReactNode } from "react";

import { useIsCramped } from "../../hooks/useIsCramped";
import { Avatar } from "../common/Avatar";
import { ListRow, type ListRowProps } from "../common/ListRow";

export function nameOf({ name, email }: PersonChoice): string {
  return name ?? email ?? "";
}

type Props = Omit<ListRowProps, "title"> & { person: PersonChoice };

export function PersonRow({ person, ...props }: Props): ReactNode {
  const name = nameOf(person);
  const cramped = useIsCramped();
  return (
    <ListRow
      title={name}
      caption={person.email ?? undefined}
      leading={!cramped && <Avatar name={name} />}
      {...props}
    />
  );
}
