import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { type TextInput, View } from "react-native";

import { EmptyState } from "../common/EmptyState";
import { IconButton } from "../common/IconButton";
import { Loaded, Spinner } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { ScrollArea } from "../common/ScrollArea";
import { Segments } from "../common/Segments";
import { Spoken } from "../common/Spoken";
import { TextField } from "../common/TextField";
import { ResultList } from "./ResultList";
import { searchFilters, useSearchPage } from "./useSearchPage";

export function SearchPage(): ReactNode {
  const { t } = useTranslation("search");
  const { typed, filter, query, ask, loadMore } = useSearchPage();
  const field = useRef<TextInput>(null);
  const count = query.data?.meetings.length;
  const outcome = count ? t("showing", { count }) : t(`none.${filter}`);

  function clear(): void {
    ask({ typed: "" });
    field.current?.focus();
  }

  return (
    <Screen
      scrolls={false}
      header={
        <View className="pb-1">
          <BackHeader title={t("title")} />
          <TextField
            ref={field}
            label={t("title")}
            labelInside
            placeholder={t("placeholder")}
            className="pb-2.5"
            autoFocus
            autoCapitalize="none"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="search"
            value={typed}
            onChangeText={(text) => ask({ typed: text })}
            trailing={
              typed !== "" && (
                <IconButton
                  icon={X}
                  small
                  tone="muted"
                  label={t("clear")}
                  onPress={clear}
                />
              )
            }
          />
          <Segments
            label={t("filter")}
            options={searchFilters.map((value) => ({
              value,
              label: t(`filters.${value}`),
            }))}
            value={filter}
            onChange={(value) => ask({ filter: value })}
          />
        </View>
      }
    >
      <Spoken message={query.data ? outcome : undefined} />
      <Loaded query={query}>
        {(answer) => {
          if (answer) return <ResultList answer={answer} onEnd={loadMore} />;
          if (query.isPlaceholderData) return <Spinner />;
          return (
            <ScrollArea contentContainerClassName="grow">
              <EmptyState
                icon={Search}
                title={t("start.title")}
                body={t("start.body")}
              />
            </ScrollArea>
          );
        }}
      </Loaded>
    </Screen>
  );
}
