import type { ComponentProps, ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "../common/FormField";

export function CodeField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormField<Values, Output>>, "label">,
): ReactNode {
  const { t } = useTranslation("welcome");
  return (
    <FormField
      label={t("code.label")}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      selectTextOnFocus
      inputClassName="font-semibold tracking-[4px]"
      {...props}
    />
  );
}
