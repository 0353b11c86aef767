import { NavigationRouteContext } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useContext } from "react";

// Leaves a glimpse of what comes before.
const ROOM_ABOVE = 56;

/** The record that the screen was opened to show. */
export function useFoundId(): string | undefined {
  const params: { found?: string } | undefined = useContext(
    NavigationRouteContext,
  )?.params;
  return params?.found;
}

export function scrollToFound<Row>(
  list: FlashListRef<Row> | null,
  index: number,
): void {
  if (index >= 0) void list?.scrollToIndex({ index, viewOffset: -ROOM_ABOVE });
}
