import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { themeChoices, useTheme } from "../../theme/ThemeProvider";
import { Section } from "../common/Section";
import { Segments } from "../common/Segments";

export function ThemeSection(): ReactNode {
  const { t } = useTranslation("settings");
  const { choice, choose } = useTheme();
  return (
    <Section title={t("theme.heading")}>
      <Segments
        kind="radio"
        label={t("theme.heading")}
        options={themeChoices.map((value) => ({
          value,
          label: t(`theme.${value}`),
        }))}
        value={choice}
        onChange={choose}
      />
    </Section>
  );
}
