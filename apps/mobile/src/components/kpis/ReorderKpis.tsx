import { moveKpi } from "@minutewell/domain/kpi/kpiCommands";
import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useCommand } from "../../hooks/useCommand";
import { useReadOnly } from "../../session/useSyncStatus";
import { ListCard } from "../common/Card";
import { Dialog } from "../common/Dialog";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";

const MOVES = [
  { way: "up", icon: ArrowUp, step: -1 },
  { way: "down", icon: ArrowDown, step: 1 },
] as const;

export function ReorderKpis({ kpis }: { kpis: Kpi[] }): ReactNode {
  const { t } = useTranslation("kpis");
  const readOnly = useReadOnly();
  const run = useCommand();
  const [open, setOpen] = useState(false);

  function arrowsOf({ id, name }: Kpi, place: number): ReactNode {
    return MOVES.map(({ way, icon, step }) => {
      const target = kpis[place + step];
      return (
        <IconButton
          key={way}
          small
          icon={icon}
          label={t(`reorder.${way}`, { name })}
          disabled={!target}
          onPress={() =>
            target && run((editor) => moveKpi(editor, id, target.id))
          }
        />
      );
    });
  }

  return (
    <>
      <IconButton
        icon={ArrowUpDown}
        label={t("reorder.title")}
        disabled={readOnly}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog title={t("reorder.title")} onClose={() => setOpen(false)}>
          <ListCard>
            {kpis.map((kpi, place) => (
              <ListRow
                key={kpi.id}
                title={kpi.name}
                trailing={
                  <View className="-mr-2.5 flex-row">
                    {arrowsOf(kpi, place)}
                  </View>
                }
              />
            ))}
          </ListCard>
        </Dialog>
      )}
    </>
  );
}
