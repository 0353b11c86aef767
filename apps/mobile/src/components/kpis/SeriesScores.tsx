import type { ReactNode } from "react";

import { useIsWide } from "../../hooks/useIsWide";
import { useRecords } from "../../hooks/useRecords";
import { readScores } from "../../repositories/kpiRepository";
import { ListCard } from "../common/Card";
import { Loaded } from "../common/Loaded";
import { Scorecard } from "./Scorecard";
import { TrendRow } from "./TrendRow";

export function SeriesScores({ seriesId }: { seriesId: string }): ReactNode {
  const wide = useIsWide();
  const query = useRecords(["scores", seriesId], (reader) =>
    readScores(reader, seriesId),
  );
  return (
    <Loaded query={query}>
      {(scores) =>
        wide && scores.occasions.length > 0 ? (
          <Scorecard {...scores} />
        ) : (
          <ListCard>
            {scores.trends.map((trend) => (
              <TrendRow
                key={trend.kpi.id}
                {...trend}
                lastMeetingId={scores.occasions[0]?.meetingId}
              />
            ))}
          </ListCard>
        )
      }
    </Loaded>
  );
}
