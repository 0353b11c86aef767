import { TRIAL_DAYS } from "@minutewell/domain/company/trial";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useSession } from "../../session/SessionContext";
import { RestoreLink } from "../backup/RestoreLink";
import { Button } from "../common/Button";
import { Text } from "../common/Text";
import { Touchable } from "../common/Touchable";
import { ProviderButtons } from "./ProviderButtons";
import { ServerDialog } from "./ServerDialog";
import { SignInForm } from "./SignInForm";
import { useServerUrl } from "./useServerUrl";
import { type Admission, useSignIn } from "./useSignIn";
import { useSystemBack } from "./useSystemBack";
import { WelcomeFrame } from "./WelcomeFrame";

type Props = {
  /** The address in an invitation's link. */
  invited: string | undefined;
  onAdmitted(admission: Admission): unknown;
};

export function SignInView({ invited, onAdmitted }: Props): ReactNode {
  const { t } = useTranslation("welcome");
  const { canChange } = usePorts().serverAddress;
  const { signInPrompt } = useSession();
  const [serverUrl, chooseServer] = useServerUrl();
  const [choosing, setChoosing] = useState(false);
  const flow = useSignIn({
    firstErrand:
      invited || signInPrompt?.reason === "createAccount" ? "signUp" : "signIn",
    email: signInPrompt?.email ?? invited ?? "",
    serverUrl: serverUrl ?? null,
    askForServer: () => setChoosing(true),
    onAdmitted,
  });
  const { step, codeSentTo } = flow;
  useSystemBack(step === "signIn" ? signInPrompt?.cancel : flow.back);
  if (serverUrl === undefined) return null;

  const isFirstStep = step === "signIn" || step === "signUp";
  const serverLink = canChange && (
    <Touchable
      className="-my-3 min-h-11 justify-center"
      onPress={() => setChoosing(true)}
    >
      <Text variant="caption" tone="muted" className="text-center underline">
        {serverUrl
          ? t("server.current", { host: new URL(serverUrl).host })
          : t("server.choose")}
      </Text>
    </Touchable>
  );

  return (
    <WelcomeFrame
      title={t(`${step}.title`)}
      lead={
        invited && step === "signUp"
          ? t("signUp.invited")
          : t(`${step}.lead`, { email: codeSentTo, days: TRIAL_DAYS })
      }
      footer={
        isFirstStep && (
          <>
            <WayOut />
            {serverLink}
          </>
        )
      }
    >
      {isFirstStep && <ProviderButtons flow={flow} />}
      <SignInForm flow={flow} />
      {choosing && (
        <ServerDialog
          url={serverUrl ?? ""}
          onSave={(url) => {
            chooseServer(url);
            flow.begin(flow.errand);
          }}
          onClose={() => setChoosing(false)}
        />
      )}
    </WelcomeFrame>
  );
}

function WayOut(): ReactNode {
  const { t } = useTranslation(["welcome", "common"]);
  const { signInPrompt, startWithoutAccount } = useSession();
  const showFailure = useShowFailure();
  if (signInPrompt) {
    return (
      <Button
        variant="secondary"
        label={t("common:back")}
        onPress={signInPrompt.cancel}
      />
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t("withoutAccount")}
        onPress={() => startWithoutAccount().catch(showFailure)}
      />
      <Text variant="caption" tone="muted" className="text-center">
        {t("withoutAccountHint")}
      </Text>
      <RestoreLink />
    </>
  );
}
