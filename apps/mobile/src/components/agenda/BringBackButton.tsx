import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "../common/Button";

type Props = { title: string; onPress(): unknown };

export function BringBackButton({ title, onPress }: Props): ReactNode {
  const { t } = useTranslation("live");
  return (
    <Button
      variant="link"
      label={t("parking.bringBack")}
      aria-label={t("parking.bringBackNamed", { title })}
      onPress={onPress}
    />
  );
}
