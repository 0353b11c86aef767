import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ComponentProps, type ReactNode, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormField } from "../common/FormField";
import { IconButton } from "../common/IconButton";

type Props<Values extends FieldValues, Output> = ComponentProps<
  typeof FormField<Values, Output>
> & {
  /** Being chosen now, so a password manager may suggest one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: Props<Values, Output>): ReactNode {
  const { t } = useTranslation("account");
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      hint={isNew ? t("password.hint") : undefined}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          tone="muted"
          label={t(shown ? "password.hide" : "password.show")}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
