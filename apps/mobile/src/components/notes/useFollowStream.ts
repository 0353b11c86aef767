import type { FlashListRef } from "@shopify/flash-list";
import { type Ref, useEffect, useEffectEvent, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { useWorkspace } from "../../session/WorkspaceContext";
import { scrollToFound, useFoundId } from "../common/found";
import type { Entry, StreamRow } from "./noteStream";

/** Keeps the place where the meeting is in view, unless the user has scrolled back to read. */
export function useFollowStream(
  rows: StreamRow[],
  topicId: string | undefined,
  entries: Entry[],
): {
  list: Ref<FlashListRef<StreamRow>>;
  onLoad(): void;
  onLayout(event: LayoutChangeEvent): void;
} {
  const { personId } = useWorkspace();
  const list = useRef<FlashListRef<StreamRow>>(null);
  const foundId = useRef(useFoundId());
  const height = useRef(0);
  const [seen] = useState(() => new Set(entries.map(({ id }) => id)));
  const [loaded, setLoaded] = useState(false);

  function show(index: number): void {
    void list.current?.scrollToIndex({ index, viewPosition: 1 });
  }

  // What a search found is shown first, in place of the running topic.
  const showTopic = useEffectEvent((id: string | undefined) => {
    const index = rows.findIndex(({ key }) => key === foundId.current);
    foundId.current = undefined;
    if (index >= 0) scrollToFound(list.current, index);
    else show(rows.map(({ topic }) => topic?.id).lastIndexOf(id));
  });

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
    const added = entries.filter(({ id }) => !seen.has(id));
    for (const { id } of added) seen.add(id);
    const newest = added.at(-1);
    if (loaded && newest) showAdded(newest);
  }, [loaded, entries, seen]);

  // What was last in view stays in view when a keyboard takes part of the list's room.
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const lost = height.current - layout.height;
    height.current = layout.height;
    if (lost <= 0 || layout.height === 0 || !list.current) return;
    const offset = list.current.getAbsoluteLastScrollOffset() + lost;
    list.current.scrollToOffset({ offset, animated: false });
  }

  return { list, onLoad: () => setLoaded(true), onLayout };
}
