import { actionItemStatuses } from "@minutewell/domain/actionItem/actionItemSchema";
import { itemSides } from "@minutewell/domain/actionItem/readItemList";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsWide } from "../../hooks/useIsWide";
import { Chip } from "../common/Chip";
import { Dialog } from "../common/Dialog";
import { Segments } from "../common/Segments";
import { usePerson } from "../people/usePerson";
import { formatCount } from "./formatCount";
import { PersonFilter } from "./PersonFilter";
import type { ItemsView } from "./useItemsPage";
import { useOpenCount } from "./useOpenCount";

export function ItemFilters(view: ItemsView): ReactNode {
  const { filter, refine } = view;
  const { t } = useTranslation("items");
  const other = usePerson(filter.otherId ?? null);
  const [picking, setPicking] = useState(false);
  const wide = useIsWide();
  const counts = {
    iOwe: useOpenCount("iOwe"),
    owedToMe: useOpenCount("owedToMe"),
  };

  const sides = itemSides.map((value) => {
    const total = counts[value];
    const name = t(`side.${value}`);
    return { value, label: total ? `${name} · ${formatCount(total)}` : name };
  });

  return (
    <View className="gap-2 px-4">
      <Segments
        label={t("side.label")}
        options={sides}
        value={filter.side}
        onChange={(side) => refine({ side })}
      />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <View
          role="radiogroup"
          aria-label={t("status.label")}
          className="flex-row gap-1.5"
        >
          {actionItemStatuses.map((status) => (
            <Chip
              key={status}
              role="radio"
              label={t(`status.${status}`)}
              selected={status === filter.status}
              onPress={() => refine({ status })}
            />
          ))}
        </View>
        {!wide && (
          <Chip
            label={other?.name ?? t("people.everyone")}
            accessibilityHint={t("people.filter")}
            iconAfter={ChevronDown}
            selected={Boolean(other)}
            onPress={() => setPicking(true)}
          />
        )}
      </View>
      {picking && (
        <Dialog title={t("people.filter")} onClose={() => setPicking(false)}>
          <PersonFilter
            {...view}
            refine={(change) => {
              setPicking(false);
              refine(change);
            }}
          />
        </Dialog>
      )}
    </View>
  );
}
