import type { KpiBand } from "@minutewell/domain/kpi/kpiRules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Badge } from "../common/Badge";

export const bandTones = {
  red: "red",
  yellow: "amber",
  green: "green",
} as const;

export function BandBadge({ band }: { band: KpiBand }): ReactNode {
  const { t } = useTranslation("kpis");
  return (
    <Badge
      label={t(`bands.${band}`)}
      tone={bandTones[band]}
      className="min-w-[3.75rem]"
    />
  );
}
