import type { MeetingKpi } from "@minutewell/domain/kpi/readMeetingKpis";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import ChartLine from "lucide-react-native/icons/chart-line";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { Banner } from "../../common/Banner";
import { useMeetingKpis } from "../useKpis";
import { useValueDrafts } from "./useValueDrafts";

const MOST_NAMES = 3;

type Props = { meeting: Meeting; onLog(): void };

/** Before a meeting ends: saves what was typed, and warns of what the minutes would lack. */
export function UnloggedKpis({ meeting, onLog }: Props): ReactNode {
  const { t } = useTranslation("kpis");
  const { data: kpis = [], isSuccess } = useMeetingKpis(meeting);
  const drafts = useValueDrafts(meeting.id);
  const typed = useStore(drafts.store);

  // Text that outlived a restart has never left its field.
  const waiting = isSuccess && Object.values(typed).some(Boolean);
  const saveAll = useEffectEvent(() => {
    for (const { kpi } of kpis) void drafts.save(kpi);
  });
  useEffect(() => {
    if (waiting) saveAll();
  }, [waiting]);

  function namesOf(rows: MeetingKpi[]): string {
    const first = rows.slice(0, MOST_NAMES).map(({ kpi }) => kpi.name);
    const [names, count] = [first.join(", "), rows.length - first.length];
    return count > 0 ? t("panel.more", { names, count }) : names;
  }

  const refused = kpis.filter(
    ({ kpi }) => drafts.read(kpi, typed[kpi.id] ?? "").problem,
  );
  const blank = kpis.filter(
    (row) => row.value === null && !refused.includes(row),
  );
  const warnings = [
    refused.length > 0 && t("panel.unsaved", { names: namesOf(refused) }),
    blank.length > 0 &&
      t("panel.unlogged", { names: namesOf(blank), count: blank.length }),
  ].filter(Boolean);

  if (warnings.length === 0) return null;
  return (
    <Banner
      icon={ChartLine}
      tone="amber"
      message={warnings.join("\n")}
      action={{ label: t("panel.log"), onPress: onLog }}
    />
  );
}
