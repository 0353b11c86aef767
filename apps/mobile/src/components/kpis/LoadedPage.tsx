import type { UseQueryResult } from "@tanstack/react-query";
import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { NoRecords } from "../sync/NoRecords";

type Props<Data> = {
  query: UseQueryResult<Data | null>;
  children(data: Data): ReactNode;
};

/** Stands in for the page of a KPI or a series while it loads, and once it is gone. */
export function LoadedPage<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation("kpis");
  if (query.data) return children(query.data);
  return (
    <Screen header={<BackHeader />}>
      <Loaded query={query}>
        {() => (
          <NoRecords
            icon={ChartLine}
            title={t("gone.title")}
            body={t("gone.body")}
          />
        )}
      </Loaded>
    </Screen>
  );
}
