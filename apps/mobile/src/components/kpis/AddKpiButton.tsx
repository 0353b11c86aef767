import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { useSeriesKpis } from "./useKpis";

type Props = { seriesId: string; variant?: "primary" | "link" };

/** Shown only to those who may edit the series. */
export function AddKpiButton({ seriesId, variant = "link" }: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const readOnly = useReadOnly();
  if (!useSeriesKpis(seriesId).data?.editable) return null;
  return (
    <Button
      variant={variant}
      label={t("add")}
      disabled={readOnly}
      onPress={() => navigation.navigate("NewKpi", { seriesId })}
    />
  );
}
