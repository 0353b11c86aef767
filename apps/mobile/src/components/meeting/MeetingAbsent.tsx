import type { UseQueryResult } from "@tanstack/react-query";
import CalendarX from "lucide-react-native/icons/calendar-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Loaded } from "../common/Loaded";
import { Screen } from "../common/Screen";
import { BackHeader } from "../common/ScreenHeader";
import { NoRecords } from "../sync/NoRecords";

/** The screen of a meeting that is loading, unreadable, or gone, which its read says with null. */
export function MeetingAbsent({
  query,
}: {
  query: UseQueryResult<unknown>;
}): ReactNode {
  const { t } = useTranslation("meetings");
  const failed = query.isError || query.data === null;
  return (
    <Screen header={<BackHeader title={failed ? t("gone.header") : ""} />}>
      <Loaded query={query}>
        {() =>
          failed && (
            <NoRecords
              icon={CalendarX}
              title={t("gone.title")}
              body={t("gone.body")}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
