import {
  type MeetingKpi,
  readMeetingKpis,
} from "@minutewell/domain/kpi/readMeetingKpis";
import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import type { Panel, PanelProps } from "../../../navigation/panel";
import { ListCard } from "../../common/Card";
import { Loaded } from "../../common/Loaded";
import { PanelHint } from "../../common/PanelHint";
import { Section } from "../../common/Section";
import { AddKpiButton } from "../AddKpiButton";
import { useMeetingKpis } from "../useKpis";
import { ValueRow } from "./ValueRow";

export const kpiPanel: Panel = {
  name: "kpis",
  Content: KpiPanel,
  column: "right",
  appliesTo: ({ seriesId }) => seriesId !== null,
  async readCount(reader, meeting) {
    const { logged, total } = progress(await readMeetingKpis(reader, meeting));
    return total && `${logged}/${total}`;
  },
};

function progress(kpis: MeetingKpi[]): { logged: number; total: number } {
  const logged = kpis.filter(({ value }) => value !== null);
  return { logged: logged.length, total: kpis.length };
}

function KpiPanel({ meeting }: PanelProps): ReactNode {
  const { t } = useTranslation("kpis");
  const fields = useRef<(TextInput | null)[]>([]);
  const { seriesId } = meeting;

  function moveOn(place: number): void {
    const next = fields.current[place + 1];
    if (next) next.focus();
    else fields.current[place]?.blur();
  }

  return (
    <Loaded query={useMeetingKpis(meeting)}>
      {(kpis) => (
        <Section
          title={
            kpis.length > 0
              ? t("panel.progress", progress(kpis))
              : t("panel.title")
          }
          trailing={seriesId && <AddKpiButton seriesId={seriesId} />}
        >
          {kpis.length === 0 ? (
            <PanelHint text={t("noKpis.body")} />
          ) : (
            <ListCard>
              {kpis.map((row, place) => (
                <ValueRow
                  key={row.kpi.id}
                  {...row}
                  meeting={meeting}
                  last={place === kpis.length - 1}
                  ref={(field) => {
                    fields.current[place] = field;
                  }}
                  onDone={() => moveOn(place)}
                />
              ))}
            </ListCard>
          )}
        </Section>
      )}
    </Loaded>
  );
}
