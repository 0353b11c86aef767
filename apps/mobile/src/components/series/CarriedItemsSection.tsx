import { readCarriedItems } from "@minutewell/domain/carryOver/readCarriedItems";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { Badge } from "../common/Badge";
import { ListCard } from "../common/Card";
import { Section } from "../common/Section";
import { ItemRow } from "../items/ItemRow";
import { useOccurrenceRead } from "./useOccurrenceRead";

export function CarriedItemsSection({
  meetingId,
}: {
  meetingId: string;
}): ReactNode {
  const { t } = useTranslation("series");
  const { shortDate } = useFormats();
  const carried = useOccurrenceRead(
    "carriedItems",
    meetingId,
    readCarriedItems,
  );
  if (!carried?.length) return null;
  const done = carried.filter(({ item }) => item.status === "done").length;

  return (
    <Section
      title={t("carried.title", { count: carried.length })}
      trailing={
        done > 0 && <Badge label={t("carried.done", { count: done })} />
      }
    >
      <ListCard role="group" aria-label={t("carried.label")}>
        {carried.map(({ item, origin }) => (
          <ItemRow
            key={item.id}
            item={item}
            caption={t("carried.from", {
              date: shortDate(origin?.startAt ?? item.createdAt),
            })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
