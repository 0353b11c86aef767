import {
  type Credentials,
  credentialsSchema,
} from "@minutewell/protocol/account/credentials";
import { type ReactNode, useState } from "react";

import { useShowFailure } from "../../hooks/useShowFailure";
import type { PageProps } from "../../navigation/routes";
import { useSession } from "../../session/SessionContext";
import { JoinView } from "./JoinView";
import { SignInView } from "./SignInView";
import type { Admission } from "./useSignIn";

export function WelcomePage({ route }: PageProps<"Welcome">): ReactNode {
  const { signIn } = useSession();
  const showFailure = useShowFailure();
  const [invitee, setInvitee] = useState<Admission>();

  function enter(
    admission: Admission,
    credentials: Credentials = admission,
  ): Promise<void> {
    const { serverUrl, created } = admission;
    const saved = { ...credentialsSchema.parse(credentials), serverUrl };
    return signIn(saved, { created }).catch(showFailure);
  }

  return invitee ? (
    <JoinView
      admission={invitee}
      onEnter={(credentials) => enter(invitee, credentials)}
    />
  ) : (
    <SignInView
      invited={route.params?.invited}
      onAdmitted={(admission) =>
        admission.invitations.length > 0
          ? setInvitee(admission)
          : enter(admission)
      }
    />
  );
}
