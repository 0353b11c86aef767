import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";

export function LivePage(): ReactNode {
  const { t } = useTranslation("live");
  return <Screen header={<BackHeader title={t("title")} />}>{null}</Screen>;
}
