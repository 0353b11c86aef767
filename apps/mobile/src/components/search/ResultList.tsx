import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { type ReactNode, useCallback, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { CardSlice } from "../common/Card";
import { EmptyState } from "../common/EmptyState";
import { LongList } from "../common/LongList";
import { LoneItem } from "./LoneItem";
import { MeetingResult, PassageResult } from "./Result";
import { type ResultRow, resultRows } from "./resultRows";
import type { Answer } from "./useSearchPage";

type Props = { answer: Answer; onEnd(): void };

export function ResultList({ answer, onEnd }: Props): ReactNode {
  const { t } = useTranslation("search");
  const { meetings, terms, filter } = answer;
  const rows = useMemo(() => resultRows(meetings), [meetings]);
  const list = useRef<FlashListRef<ResultRow>>(null);

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new question starts at the top
  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms.join("\n"), filter]);

  const renderRow = useCallback(
    ({ item: { meeting, passage, last } }: { item: ResultRow }) => (
      <View className={passage ? "pt-0" : "pt-3"}>
        <CardSlice first={!passage} last={last}>
          {!passage ? (
            <MeetingResult meeting={meeting} terms={terms} />
          ) : meeting ? (
            <PassageResult meeting={meeting} passage={passage} terms={terms} />
          ) : (
            <LoneItem id={passage.id} />
          )}
        </CardSlice>
      </View>
    ),
    [terms],
  );

  return (
    <LongList
      ref={list}
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ passage }) => (passage ? "passage" : "meeting")}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t(`none.${filter}`)}
          body={t(filter === "all" ? "none.body" : "none.filteredBody")}
        />
      }
      onEndReached={onEnd}
      onEndReachedThreshold={0.5}
      // In a browser any scroll would count as a drag, and take the focus from the field.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 24 }}
    />
  );
}
