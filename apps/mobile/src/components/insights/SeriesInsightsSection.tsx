import { readSeriesInsights } from "@minutewell/domain/insights/readSeriesInsights";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useFormats } from "../../contexts/FormatsContext";
import { useRecords } from "../../hooks/useRecords";
import { Loaded } from "../common/Loaded";
import { Section } from "../common/Section";
import { EndingsCard } from "./EndingsCard";
import { FollowThroughCard } from "./FollowThroughCard";
import { OverrunsCard } from "./OverrunsCard";

/** Shows nothing until a meeting of the series has ended. */
export function SeriesInsightsSection({
  seriesId,
}: {
  seriesId: string;
}): ReactNode {
  const { t } = useTranslation("insights");
  const { today, timeZone } = useFormats();
  const insights = useRecords(
    ["seriesInsights", seriesId, today, timeZone],
    (reader) => readSeriesInsights(reader, seriesId, today, timeZone),
  );

  return (
    <Loaded query={insights}>
      {({ endings, overruns, followThrough }) =>
        endings.length > 0 && (
          <Section title={t("title", { count: endings.length })}>
            <View className="flex-row flex-wrap gap-3">
              <EndingsCard endings={endings} />
              <FollowThroughCard {...followThrough} />
              <OverrunsCard overruns={overruns} />
            </View>
          </Section>
        )
      }
    </Loaded>
  );
}
