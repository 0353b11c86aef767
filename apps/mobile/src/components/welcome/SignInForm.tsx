import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CodeField } from "../account/CodeField";
import { PasswordField } from "../account/PasswordField";
import { Button } from "../common/Button";
import { FieldError } from "../common/FieldError";
import { FormField } from "../common/FormField";
import type { SignInFlow } from "./useSignIn";

type Props = { flow: SignInFlow };

export function SignInForm({ flow }: Props): ReactNode {
  const { t } = useTranslation("welcome");
  const { step, errand } = flow;
  return (
    <>
      {flow.codeSentTo ? (
        <CodeFields flow={flow} />
      ) : (
        <AddressFields key={step} flow={flow} />
      )}
      <FieldError error={flow.failures.form} />
      <Button
        label={t(`${step === "code" ? errand : step}.submit`)}
        busy={flow.busy}
        onPress={flow.submit}
      />
      <OtherErrands flow={flow} />
    </>
  );
}

function AddressFields({ flow: { step, form, submit } }: Props): ReactNode {
  const { t } = useTranslation(["account", "settings"]);
  return (
    <>
      {step === "signUp" && (
        <FormField
          control={form.control}
          name="name"
          label={t("settings:profile.name")}
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType="next"
          onSubmit={() => form.setFocus("email")}
        />
      )}
      <FormField
        control={form.control}
        name="email"
        label={t("email")}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={step === "reset"}
        returnKeyType={step === "reset" ? "go" : "next"}
        onSubmit={step === "reset" ? submit : () => form.setFocus("password")}
      />
      {step !== "reset" && (
        <PasswordField
          control={form.control}
          name="password"
          label={t("password.label")}
          isNew={step === "signUp"}
          onSubmit={submit}
        />
      )}
    </>
  );
}

function CodeFields({ flow: { step, form, submit } }: Props): ReactNode {
  const { t } = useTranslation(["welcome", "account"]);
  return (
    <>
      <CodeField
        control={form.control}
        name="code"
        onSubmit={step === "code" ? submit : () => form.setFocus("password")}
      />
      {step === "newPassword" && (
        <PasswordField
          control={form.control}
          name="password"
          label={t("account:password.new")}
          isNew
          onSubmit={submit}
        />
      )}
    </>
  );
}

function OtherErrands({ flow }: Props): ReactNode {
  const { t } = useTranslation(["welcome", "common"]);
  const { step, codeSentTo, begin, back } = flow;
  const link = (label: string, onPress: () => unknown): ReactNode => (
    <Button variant="link" label={label} onPress={onPress} />
  );
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      {step === "signIn" && link(t("signUp.submit"), () => begin("signUp"))}
      {step === "signIn" && link(t("reset.title"), () => begin("reset"))}
      {(step === "signUp" || step === "reset") &&
        link(t("signIn.instead"), back)}
      {codeSentTo ? link(t("common:back"), back) : null}
      {codeSentTo ? link(t("code.resend"), flow.resendCode) : null}
    </View>
  );
}
