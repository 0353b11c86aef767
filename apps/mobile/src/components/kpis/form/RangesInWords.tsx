import { kpiFormSchema, type TypedKpi } from "@minutewell/domain/kpi/kpiForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { ListCard } from "../../common/Card";
import { ListRow } from "../../common/ListRow";
import { Text } from "../../common/Text";
import { BandBadge } from "../BandBadge";
import { useKpiWords } from "../useKpiWords";

export function RangesInWords({ typed }: { typed: TypedKpi }): ReactNode {
  const { t } = useTranslation("kpis");
  const words = useKpiWords();
  const ranges = typed.higherIsBetter ? "rangesHigher" : "rangesLower";
  // The ranges do not wait for a name.
  const { data: kpi } = kpiFormSchema(useFormats().locale).safeParse({
    ...typed,
    name: t("form.newTitle"),
  });

  if (!kpi) {
    return (
      <Text variant="caption" tone="muted">
        {t(`${ranges}.hint`)}
      </Text>
    );
  }
  return (
    <ListCard>
      {(["green", "yellow", "red"] as const).map((band) => (
        <ListRow
          key={band}
          leading={<BandBadge band={band} />}
          title={t(`${ranges}.${band}`, words.targets(kpi))}
        />
      ))}
    </ListCard>
  );
}
