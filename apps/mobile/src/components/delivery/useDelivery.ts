import {
  lacksMinutes,
  needsCorrection,
  type RecipientState,
  recipientStates,
} from "@minutewell/domain/minutes/mailing";
import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import { MINUTE } from "@minutewell/domain/time/duration";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useRequiredContext } from "../../contexts/useRequiredContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { useTick } from "../../hooks/useTick";
import { useReadOnly, useSyncStatus } from "../../session/useSyncStatus";
import { useAccount } from "../../session/WorkspaceContext";
import { showNotice } from "../../toast/toast";
import { OutboxContext } from "./OutboxProvider";
import { useSendMinutes } from "./useSendMinutes";

export type Stage =
  "held" | "sending" | "nobody" | "unsent" | "lacking" | "changed" | "sent";

type Action = {
  name: "send" | "resend" | "correct" | "cancel";
  run(): Promise<unknown>;
};

export function useDelivery(minutes: Minutes): {
  stage: Stage;
  recipients: RecipientState[];
  /** The main one first. */
  actions: Action[];
} {
  const { id, mailing } = minutes.meeting;
  const { t } = useTranslation("mail");
  const { sync } = useAccount();
  const outbox = useRequiredContext(OutboxContext);
  const send = useSendMinutes(id);
  const showFailure = useShowFailure();
  const readOnly = useReadOnly();
  const cutOff = useSyncStatus(({ problem }) => problem !== null);
  const waiting = useStore(outbox.waiting, (requests) => id in requests);
  const stalled = useStore(outbox.stalled);
  const changed = useMemo(() => needsCorrection(minutes), [minutes]);
  const now = useTick(sync.clock, MINUTE);
  const recipients = recipientStates(
    minutes.recipients,
    mailing?.deliveries ?? [],
    now,
  );

  function findStage(): Stage {
    if (waiting) return cutOff || stalled ? "held" : "sending";
    if (recipients.some(({ status }) => status === "sending")) return "sending";
    if (recipients.length === 0) return "nobody";
    if (!mailing) return "unsent";
    if (recipients.some(lacksMinutes)) return "lacking";
    return changed ? "changed" : "sent";
  }

  async function tryNow(): Promise<void> {
    const sent = (await sync.syncNow()) && (await outbox.flush());
    if (!sent) showNotice(t("delivery.stillHeld"));
  }

  const correct: Action[] = changed
    ? [{ name: "correct", run: () => send(mailing?.edition) }]
    : [];
  const actions: Partial<Record<Stage, Action[]>> = {
    held: [
      { name: "resend", run: tryNow },
      { name: "cancel", run: () => outbox.remove(id).catch(showFailure) },
    ],
    unsent: [{ name: "send", run: () => send() }],
    lacking: [{ name: "resend", run: () => send() }, ...correct],
    changed: correct,
  };
  const stage = findStage();
  return {
    stage,
    recipients,
    actions: (actions[stage] ?? []).filter(
      ({ name }) => !readOnly || name === "cancel",
    ),
  };
}
