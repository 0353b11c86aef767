import { readRaisedItems } from "@minutewell/domain/meeting/readRaisedItems";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useRecords } from "../../hooks/useRecords";
import type { PanelProps } from "../../navigation/panel";
import { ListCard } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { PanelHint } from "../common/PanelHint";
import { Section } from "../common/Section";
import { ItemRow } from "../items/ItemRow";
import { CarriedItemsSection } from "../series/CarriedItemsSection";

export function ItemsPanel({ meeting }: PanelProps): ReactNode {
  const { t } = useTranslation("live");
  const query = useRecords(["raisedItems", meeting.id], (reader) =>
    readRaisedItems(reader, meeting.id),
  );
  return (
    <>
      <CarriedItemsSection meetingId={meeting.id} />
      <Section title={t("items.heading")}>
        <Loaded query={query}>
          {(items) =>
            items.length === 0 ? (
              <PanelHint text={t("items.empty")} />
            ) : (
              <ListCard>
                {items.map((item) => (
                  <ItemRow key={item.id} item={item} />
                ))}
              </ListCard>
            )
          }
        </Loaded>
      </Section>
    </>
  );
}
