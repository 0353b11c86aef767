import { zodResolver } from "@hookform/resolvers/zod";
import type { ProviderName } from "@minutewell/protocol/account/credentials";
import {
  type CodeRequired,
  resendCodeEndpoint,
  type SignedIn,
  type SignInReply,
} from "@minutewell/protocol/account/signInEndpoints";
import { ApiError, type ErrorCode } from "@minutewell/protocol/apiError";
import { useState } from "react";
import { type UseFormReturn, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useSingleFlight } from "../../hooks/useSingleFlight";
import { showNotice } from "../../toast/toast";
import {
  type Errand,
  type SignInFields,
  type SignInStep,
  sendStep,
  signInSteps,
  stepOf,
} from "./signInSteps";
import { signInWithProvider } from "./signInWithProvider";
import { useAttempt } from "./useAttempt";

const fieldAtFault: { [Code in ErrorCode]?: keyof SignInFields } = {
  wrongCredentials: "password",
  wrongCode: "code",
  codeExpired: "code",
};

export type Admission = SignedIn & { serverUrl: string };

type Options = {
  firstErrand: Errand;
  email: string;
  serverUrl: string | null;
  askForServer(): void;
  onAdmitted(admission: Admission): unknown;
};

export type SignInFlow = {
  errand: Errand;
  step: SignInStep;
  form: UseFormReturn<SignInFields>;
  codeSentTo: string | undefined;
  /** Faults that no field is to blame for, by where they are shown. */
  failures: { form?: string; provider?: string };
  busy: boolean;
  begin(errand: Errand): void;
  back(): void;
  submit(): Promise<void>;
  resendCode(): Promise<void>;
  continueWith(provider: ProviderName): Promise<void>;
};

export function useSignIn(options: Options): SignInFlow {
  const { t } = useTranslation("welcome");
  const ports = usePorts();
  const describe = useDescribeFailure();
  const { attempt, abandon } = useAttempt(
    options.serverUrl,
    options.askForServer,
  );
  const [errand, setErrand] = useState(options.firstErrand);
  const [awaited, setAwaited] = useState<CodeRequired>();
  const [failures, setFailures] = useState<SignInFlow["failures"]>({});
  const step = stepOf(errand, awaited !== undefined);
  const challenge = awaited?.challenge ?? "";
  const form = useForm<SignInFields>({
    resolver: zodResolver(signInSteps[step].schema),
    defaultValues: { name: "", email: options.email, password: "", code: "" },
  });

  function follow(reply: SignInReply, serverUrl: string): unknown {
    if (reply.status === "signedIn")
      return options.onAdmitted({ ...reply, serverUrl });
    form.reset({ ...form.getValues(), code: "" });
    setAwaited(reply);
  }

  function showInForm(error: unknown): void {
    const message = describe(error);
    const field = error instanceof ApiError && fieldAtFault[error.code];
    if (field) form.setError(field, { message }, { shouldFocus: true });
    else setFailures({ form: message });
  }

  function begin(next: Errand): void {
    abandon();
    form.reset({
      ...form.getValues(),
      ...(next === "reset" && { password: "" }),
    });
    setFailures({});
    setAwaited(undefined);
    setErrand(next);
  }

  const sending = useSingleFlight(
    form.handleSubmit((values) => {
      const { timeZone } = ports.region.current();
      setFailures({});
      return attempt(
        (api) => sendStep(api, step, { ...values, timeZone, challenge }),
        follow,
        showInForm,
      );
    }),
  );

  return {
    errand,
    step,
    form,
    codeSentTo: awaited?.email,
    failures,
    busy: sending.pending,
    submit: sending.run,
    begin,
    back: () => begin(awaited ? errand : "signIn"),

    resendCode: () =>
      attempt(
        (api) => api.call(resendCodeEndpoint, { body: { challenge } }),
        () => {
          setFailures({});
          form.resetField("code");
          form.setFocus("code");
          showNotice(t("code.resent"));
        },
        showInForm,
      ),

    continueWith(provider) {
      setFailures({});
      return attempt(
        (api) => signInWithProvider(ports, api, provider),
        (outcome, serverUrl) => {
          if (typeof outcome !== "string") return follow(outcome, serverUrl);
          if (outcome === "blocked")
            setFailures({ provider: t("windowBlocked") });
        },
        (error) => {
          const isMissing =
            error instanceof ApiError && error.code === "providerNotConfigured";
          setFailures({
            provider: isMissing ? t(`${provider}.missing`) : describe(error),
          });
        },
      );
    },
  };
}
