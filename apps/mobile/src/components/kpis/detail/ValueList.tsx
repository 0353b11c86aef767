import type { Kpi } from "@minutewell/domain/kpi/kpiSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { useRecords } from "../../../hooks/useRecords";
import {
  type HistoryEntry,
  readHistory,
} from "../../../repositories/kpiRepository";
import { useWorkspace } from "../../../session/WorkspaceContext";
import { CardSlice } from "../../common/Card";
import { ListRow } from "../../common/ListRow";
import { Loaded } from "../../common/Loaded";
import { LongList } from "../../common/LongList";
import { Section } from "../../common/Section";
import { Text } from "../../common/Text";
import { BandedValue } from "../BandedValue";
import { ValueDialog } from "../logging/ValueDialog";

const FIRST_PAGE = 30;
const PADDING = { paddingHorizontal: 16, paddingBottom: 24 };

/** `children` scroll with the list, above it. */
type Props = { kpi: Kpi; children: ReactNode };

export function ValueList({ kpi, children }: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const { clock } = useWorkspace();
  const { shortDate, today } = useFormats();
  const [limit, setLimit] = useState(FIRST_PAGE);
  const [edited, setEdited] = useState<HistoryEntry | null>(null);
  const query = useRecords(
    ["kpiHistory", kpi.id, limit, today],
    (reader) => readHistory(reader, kpi.id, { limit, now: clock.now() }),
    { keepPrevious: true },
  );
  const entries = query.data ?? [];

  return (
    <>
      <LongList
        data={entries}
        keyExtractor={({ meetingId }) => meetingId}
        contentContainerStyle={PADDING}
        onEndReached={() => entries.length === limit && setLimit(limit * 2)}
        ListHeaderComponent={
          <>
            {children}
            <Section title={t("values.heading")} />
          </>
        }
        ListEmptyComponent={
          <Loaded query={query}>
            {() => <Text tone="muted">{t("values.none")}</Text>}
          </Loaded>
        }
        renderItem={({ item, index }) => (
          <CardSlice first={index === 0} last={index === entries.length - 1}>
            <ListRow
              title={shortDate(item.meetingStartAt)}
              caption={item.skipped ? t("values.notHeld") : undefined}
              onPress={() => setEdited(item)}
              trailing={
                item.value === null ? (
                  <Text variant="label" tone="accent">
                    {t("values.add")}
                  </Text>
                ) : (
                  <BandedValue kpi={kpi} value={item.value} />
                )
              }
            />
          </CardSlice>
        )}
      />
      {edited && (
        <ValueDialog {...edited} kpi={kpi} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
