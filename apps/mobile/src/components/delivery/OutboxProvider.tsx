import { findMeeting } from "@minutewell/domain/meeting/requireMeeting";
import {
  createMinutesOutbox,
  type MinutesOutbox,
} from "@minutewell/sync/minutes/minutesOutbox";
import { createContext, type ReactNode, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { usePorts } from "../../contexts/PortsContext";
import { useDescribeFailure } from "../../hooks/useDescribeFailure";
import { useWorkspace } from "../../session/WorkspaceContext";
import { showError } from "../../toast/toast";

/** Null for a local user, who sends no mail. */
export const OutboxContext = createContext<MinutesOutbox | null>(null);

export function OutboxProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation("mail");
  const ports = usePorts();
  const { account, keyValues, replica } = useWorkspace();
  const describe = useDescribeFailure();
  const outbox = useMemo(
    () => account && createMinutesOutbox(ports, account, keyValues),
    [ports, account, keyValues],
  );

  useEffect(
    () =>
      outbox?.start(async (error, meetingId) => {
        const meeting = await findMeeting(replica.reader, meetingId);
        if (!meeting) return;
        const reason =
          error.code === "rateLimited"
            ? t("delivery.allowanceUsed")
            : describe(error);
        showError(t("delivery.refusal", { title: meeting.title, reason }));
      }),
    [outbox, replica, describe, t],
  );

  return <OutboxContext value={outbox}>{children}</OutboxContext>;
}
