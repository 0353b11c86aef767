import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../common/Screen";
import { TitleHeader } from "../common/ScreenHeader";

export function ItemsPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleHeader title={t("tabs.items")} />}>{null}</Screen>
  );
}
