import type { Person } from "@minutewell/domain/people/personSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../common/Badge";
import { Button } from "../common/Button";
import { ListCard } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { Text } from "../common/Text";
import { PersonRow } from "./PersonRow";

type Props = {
  creatorId: string;
  people: readonly Person[];
  isShared: boolean;
  onEdit(): void;
  onClose(): void;
};

export function AudienceDialog({
  creatorId,
  people,
  isShared,
  onEdit,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation("people");

  function badgeOf({ id, userId }: Person): ReactNode {
    if (id === creatorId) return <Badge tone="accent" label={t("organizer")} />;
    return isShared && <Badge label={t(userId ? "member" : "guest.badge")} />;
  }

  return (
    <Dialog
      title={t("audience.title")}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          className="grow"
          label={t("audience.edit")}
          onPress={onEdit}
        />
      }
    >
      <Text tone="muted">
        {t(isShared ? "audience.shared" : "audience.private")}
      </Text>
      {/* Focusable, so that a keyboard can scroll a long list. */}
      <ListCard role="group" aria-label={t("invited")} tabIndex={0}>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            trailing={badgeOf(person)}
          />
        ))}
      </ListCard>
    </Dialog>
  );
}
