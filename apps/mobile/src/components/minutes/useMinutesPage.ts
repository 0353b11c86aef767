import type { Minutes } from "@minutewell/domain/minutes/readMinutes";
import type { UseQueryResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";

import type { PageProps } from "../../navigation/routes";
import { useDraft } from "../composer/useDraft";
import { useMinutes } from "./useMinutes";

export function useMinutesPage({ route, navigation }: PageProps<"Minutes">): {
  query: UseQueryResult<Minutes | null>;
  minutes: Minutes | null;
  composing: boolean;
  /** The user opened the composer, rather than a draft left from the meeting. */
  asked: boolean;
  toggleComposer(): void;
} {
  const { meetingId } = route.params;
  const query = useMinutes(meetingId);
  const status = query.data?.meeting.status;
  const hasDraft = useStore(useDraft(meetingId), ({ text }) => text !== "");
  const [composer, setComposer] = useState<"draft" | "asked" | "closed">();
  if (hasDraft && !composer) setComposer("draft");
  const composing = composer === "draft" || composer === "asked";

  useEffect(() => {
    if (!status || status === "ended") return;
    navigation.replace(status === "live" ? "Live" : "Meeting", { meetingId });
  }, [navigation, meetingId, status]);

  return {
    query,
    minutes: (status === "ended" && query.data) || null,
    composing,
    asked: composer === "asked",
    toggleComposer: () => setComposer(composing ? "closed" : "asked"),
  };
}
