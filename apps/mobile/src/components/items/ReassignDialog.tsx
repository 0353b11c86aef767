import type { ActionItem } from "@minutewell/domain/actionItem/actionItemSchema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePerson } from "../people/usePerson";
import { OwnerDialog } from "./OwnerDialog";
import { useItemActions } from "./useItemActions";

type Props = { item: ActionItem; onClose(): void };

export function ReassignDialog({ item, onClose }: Props): ReactNode {
  const { t } = useTranslation("items");
  return (
    <OwnerDialog
      title={t("owner.reassign")}
      meetingId={item.meetingId}
      current={usePerson(item.ownerId)}
      onPick={useItemActions(item).reassign}
      onClose={onClose}
    />
  );
}
