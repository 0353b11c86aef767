import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudOff from "lucide-react-native/icons/cloud-off";
import KeyRound from "lucide-react-native/icons/key-round";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../session/SessionContext";
import { useSyncStatus } from "../../session/useSyncStatus";
import { Banner } from "../common/Banner";
import { RefusalsDialog } from "./RefusalsDialog";
import { RestoreOffer } from "./RestoreOffer";
import { StrandedDraftsBar } from "./StrandedDraftsBar";
import { TransferBar } from "./TransferBar";
import { TrialBar } from "./TrialBar";

/** The strips above every screen. There are none while all is well. */
export function SyncBars(): ReactNode {
  const step = useSyncStatus((status) => status.step);
  if (step === undefined) return <StrandedDraftsBar />;
  return (
    <>
      <ProblemBar />
      <TrialBar />
      {step === "offer" ? <RestoreOffer /> : step && <TransferBar />}
      <RefusalsBar />
      <StrandedDraftsBar />
    </>
  );
}

function ProblemBar(): ReactNode {
  const { t } = useTranslation("sync");
  const { promptSignIn } = useSession();
  const problem = useSyncStatus((status) => status.problem);
  switch (problem) {
    case "offline":
    case "serverTrouble":
      return <Banner strip icon={CloudOff} message={t(`problem.${problem}`)} />;
    case "cannotStore":
      return (
        <Banner
          strip
          tone="red"
          icon={CircleAlert}
          message={t("problem.cannotStore")}
        />
      );
    case "signedOut":
      return (
        <Banner
          strip
          tone="amber"
          icon={KeyRound}
          message={t("problem.signedOut")}
          action={{
            label: t("signInAgain"),
            onPress: () => promptSignIn("expired"),
          }}
        />
      );
    default:
      return null;
  }
}

function RefusalsBar(): ReactNode {
  const { t } = useTranslation("sync");
  const count = useSyncStatus((status) => status.refused) ?? 0;
  const [reviewing, setReviewing] = useState(false);
  return (
    <>
      {count > 0 && (
        <Banner
          strip
          tone="red"
          icon={CircleAlert}
          message={t("refused.count", { count })}
          action={{ label: t("review"), onPress: () => setReviewing(true) }}
        />
      )}
      {reviewing && <RefusalsDialog onClose={() => setReviewing(false)} />}
    </>
  );
}
