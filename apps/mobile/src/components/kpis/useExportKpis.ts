import { type CsvCell, writeCsv } from "@minutewell/domain/exporting/csv";
import { fileNameFor } from "@minutewell/domain/exporting/fileName";
import { bandOf } from "@minutewell/domain/kpi/kpiRules";
import type { Kpi, KpiValue } from "@minutewell/domain/kpi/kpiSchema";
import type { Series } from "@minutewell/domain/series/seriesSchema";
import { dateAt } from "@minutewell/domain/time/wallClock";
import { useTranslation } from "react-i18next";

import { useFormats } from "../../contexts/FormatsContext";
import { useExportFile } from "../../hooks/useExportFile";
import { readLatestValues } from "../../repositories/kpiRepository";

const COLUMNS = [
  "csv.series",
  "csv.kpi",
  "csv.date",
  "csv.value",
  "csv.unit",
  "csv.status",
  "form.yellowTarget",
  "form.greenTarget",
  "form.direction",
] as const;

type ExportKpis = (title: string, series: Series, kpis: Kpi[]) => Promise<void>;

/** Exports the whole history of some KPIs, one value a row. */
export function useExportKpis(): ExportKpis {
  const { t } = useTranslation("kpis");
  const { locale, timeZone } = useFormats();
  const exportFile = useExportFile();

  function rowsOf(series: Series, kpi: Kpi, values: KpiValue[]): CsvCell[][] {
    const direction = t(kpi.higherIsBetter ? "form.higher" : "form.lower");
    return values.map(({ meetingStartAt, value }) => [
      series.title,
      kpi.name,
      dateAt(meetingStartAt, timeZone),
      { decimal: value },
      kpi.valueType === "percent" ? "%" : kpi.currency,
      t(`bands.${bandOf(kpi, value)}`),
      { decimal: kpi.yellowTarget },
      { decimal: kpi.greenTarget },
      direction,
    ]);
  }

  return (title, series, kpis) =>
    exportFile(async (reader) => {
      const rows = await Promise.all(
        kpis.map(async (kpi) =>
          rowsOf(series, kpi, await readLatestValues(reader, kpi.id)),
        ),
      );
      const header = COLUMNS.map((column) => t(column));
      return {
        name: fileNameFor(title, "csv"),
        mimeType: "text/csv",
        content: writeCsv([header, ...rows.flat()], locale),
      };
    });
}
