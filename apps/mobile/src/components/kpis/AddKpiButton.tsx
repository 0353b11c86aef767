import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useReadOnly } from "../../session/useSyncStatus";
import { Button } from "../common/Button";
import { useSeriesKpis } from "./useKpis";

/** Shown only to those who may edit the series. */
export function AddKpiButton({ seriesId }: { seriesId: string }): ReactNode {
  const { t } = useTranslation("kpis");
  const navigation = useNavigation();
  const readOnly = useReadOnly();
  if (!useSeriesKpis(seriesId).data?.editable) return null;
  return (
    <Button
      variant="link"
      label={t("add")}
      disabled={readOnly}
      onPress={() => navigation.navigate("NewKpi", { seriesId })}
    />
  );
}
