import { fitTopics } from "@minutewell/domain/agenda/fitTopics";
import type { Template } from "@minutewell/domain/agendaSources/templates";
import { formatKpiValue } from "@minutewell/domain/kpi/kpiText";
import type { Meeting } from "@minutewell/domain/meeting/meetingSchema";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../../contexts/FormatsContext";
import { ListCard } from "../../common/Card";
import { CheckRow } from "../../common/CheckRow";
import { Text } from "../../common/Text";
import { PreviewDialog, type SourceActions } from "./PreviewDialog";
import { useTemplateKpis } from "./useTemplateKpis";

type Props = SourceActions & {
  template: Template;
  meeting: Meeting;
  /** The template's topics are fitted into these. */
  freeMinutes: number;
  onBack(): void;
};

export function TemplatePreview({
  template,
  meeting: { seriesId },
  freeMinutes,
  ...actions
}: Props): ReactNode {
  const { t } = useTranslation("agenda");
  const { locale } = useFormats();
  const { suggested, addable } = useTemplateKpis(template, seriesId);
  const [declined, setDeclined] = useState<Record<string, boolean>>({});
  const topics = template.topics.map(([key, plannedMinutes]) => ({
    title: t(`template.topics.${key}`),
    plannedMinutes,
  }));

  return (
    <PreviewDialog
      title={t(`template.names.${template.key}`)}
      content={{
        topics: fitTopics(topics, freeMinutes),
        kpis: addable.filter(({ name }) => !declined[name]),
      }}
      {...actions}
    >
      {addable.length > 0 && (
        <>
          <Text variant="label" tone="muted" level={3} className="-mb-1 pt-1">
            {t("template.suggested")}
          </Text>
          <ListCard>
            {addable.map((kpi) => (
              <CheckRow
                key={kpi.name}
                title={kpi.name}
                caption={t(
                  kpi.higherIsBetter ? "template.from" : "template.upTo",
                  {
                    green: formatKpiValue(kpi, kpi.greenTarget, locale),
                    yellow: formatKpiValue(kpi, kpi.yellowTarget, locale),
                  },
                )}
                checked={!declined[kpi.name]}
                onChange={(wanted) =>
                  setDeclined({ ...declined, [kpi.name]: !wanted })
                }
              />
            ))}
          </ListCard>
          <Text variant="caption" tone="muted">
            {t("template.ownTargets")}
          </Text>
        </>
      )}
      {!seriesId && (
        <Text variant="caption" tone="muted">
          {t("template.needsSeries", {
            names: suggested.map(({ name }) => name).join(", "),
          })}
        </Text>
      )}
    </PreviewDialog>
  );
}
