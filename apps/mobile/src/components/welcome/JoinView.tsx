import type { Credentials } from "@minutewell/protocol/account/credentials";
import { acceptInvitationEndpoint } from "@minutewell/protocol/account/invitationEndpoints";
import { createApiClient } from "@minutewell/sync/api/apiClient";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { Button } from "../common/Button";
import { InvitationCard } from "../team/InvitationCard";
import type { Admission } from "./useSignIn";
import { WelcomeFrame } from "./WelcomeFrame";

type Props = {
  admission: Admission;
  onEnter(credentials: Credentials): Promise<void>;
};

/** Offers someone's invitations before their own company's empty screens. */
export function JoinView({ admission, onEnter }: Props): ReactNode {
  const { t } = useTranslation("account");
  const { transport } = usePorts().network;
  const showFailure = useShowFailure();

  function accept(id: string): Promise<void> {
    return createApiClient({ ...admission, transport })
      .call(acceptInvitationEndpoint, { params: { id } })
      .then(onEnter, showFailure);
  }

  return (
    <WelcomeFrame title={t("received.heading")} lead={t("received.lead")}>
      {admission.invitations.map((invitation) => (
        <InvitationCard
          key={invitation.id}
          invitation={invitation}
          onAccept={() => accept(invitation.id)}
        />
      ))}
      <Button
        variant="link"
        label={t("received.later")}
        onPress={() => onEnter(admission)}
      />
    </WelcomeFrame>
  );
}
