import { distinctPeople, identityOf } from "@minutewell/domain/people/identity";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import { readLikelyOwners } from "../../repositories/ownerRepository";
import { useWorkspace } from "../../session/WorkspaceContext";
import { Chip } from "../common/Chip";
import { shortName } from "../people/shortName";
import { usePerson } from "../people/usePerson";
import { ChipRow, type ChipRowProps } from "./ChipRow";
import { OwnerDialog } from "./OwnerDialog";

type Props = ChipRowProps & {
  meetingId: string;
  value: string | null;
  onChange(ownerId: string): void;
};

export function OwnerChips({
  meetingId,
  value,
  onChange,
  ...row
}: Props): ReactNode {
  const { t } = useTranslation("items");
  const { personId } = useWorkspace();
  const [picking, setPicking] = useState(false);
  const { data: likely = [] } = useRecords(
    ["likelyOwners", meetingId],
    (reader) => readLikelyOwners(reader, meetingId, personId),
  );
  const owner = usePerson(value);
  const people = distinctPeople([...likely, ...(owner ? [owner] : [])]);

  return (
    <>
      <ChipRow label={t("owner.label")} {...row}>
        {people.map((person) => (
          <Chip
            key={person.id}
            role="radio"
            style={{ maxWidth: 200 }}
            label={
              person.id === personId ? t("owner.me") : shortName(person, people)
            }
            selected={
              person.id === value ||
              identityOf(person) === (owner && identityOf(owner))
            }
            onPress={() => onChange(person.id)}
          />
        ))}
        <Chip label={t("owner.more")} onPress={() => setPicking(true)} />
      </ChipRow>
      {picking && (
        <OwnerDialog
          title={t("owner.label")}
          meetingId={meetingId}
          current={owner}
          onPick={({ id }) => onChange(id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
