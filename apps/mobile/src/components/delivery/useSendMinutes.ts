import { useContext } from "react";

import { useFormats } from "../../contexts/FormatsContext";
import { useShowFailure } from "../../hooks/useShowFailure";
import { OutboxContext } from "./OutboxProvider";

/** Queues the minutes for those who lack them, or for everyone in place of the edition `corrects`. */
export function useSendMinutes(
  meetingId: string,
): (corrects?: number) => Promise<void> {
  const outbox = useContext(OutboxContext);
  const { locale, uses24HourClock } = useFormats();
  const showFailure = useShowFailure();
  return async (corrects) => {
    await outbox
      ?.add(meetingId, { corrects, locale, uses24HourClock })
      .catch(showFailure);
  };
}
