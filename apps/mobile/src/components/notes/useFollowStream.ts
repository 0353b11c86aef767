import type { FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useEffectEvent, useRef, useState } from "react";

import { useWorkspace } from "../../session/WorkspaceContext";
import type { Entry, StreamRow } from "./noteStream";

/** Keeps the place where the meeting is in view, unless the user has scrolled back to read. */
export function useFollowStream(
  rows: StreamRow[],
  topicId: string | undefined,
  newest: Entry | undefined,
): { ref: Ref<FlashListRef<StreamRow>>; onLoad(): void } {
  const { personId } = useWorkspace();
  const list = useRef<FlashListRef<StreamRow>>(null);
  const seenUntil = useRef(newest?.createdAt ?? 0);
  const [loaded, setLoaded] = useState(false);

  function show(index: number): void {
    void list.current?.scrollToIndex({
      index,
      viewPosition: 1,
      viewOffset: 12,
    });
  }

  const showTopic = useEffectEvent((id: string | undefined) =>
    show(rows.map(({ topic }) => topic?.id).lastIndexOf(id)),
  );

  const showAdded = useEffectEvent((entry: Entry) => {
    const index = rows.findIndex(({ key }) => key === entry.id);
    const writerId = "body" in entry ? entry.authorId : entry.creatorId;
    const lastInView = list.current?.computeVisibleIndices().endIndex ?? 0;
    if (writerId === personId || Math.abs(index - lastInView) <= 2) show(index);
  });

  useEffect(() => {
    if (loaded) showTopic(topicId);
  }, [loaded, topicId]);

  useEffect(() => {
    if (!loaded || !newest || newest.createdAt <= seenUntil.current) return;
    seenUntil.current = newest.createdAt;
    showAdded(newest);
  }, [loaded, newest]);

  return { ref: list, onLoad: () => setLoaded(true) };
}
