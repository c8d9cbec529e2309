import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text/AppText";
import { BarChart } from "@/components/bar-chart/BarChart";
import type { Bar } from "@/components/bar-chart/BarColumn";
import { StatsCard } from "@/components/stats-card/StatsCard";
import { type DueCount, sumCounts } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";

/** `dueCount` is what is due today or overdue, which the bars leave out. */
export function ForecastCard({ forecast, dueCount }: { forecast: DueCount[]; dueCount: number }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const bars = forecast.map(({ date, count }): Bar => ({
    segments: [{ value: count, color: "accent" }],
    label: formatDate(date, "shortWeekday"),
    description: `${formatDate(date, "weekday")}: ${t("stats.forecast.due", { count })}`,
  }));
  const title = t("stats.forecast.title");
  const note = t("stats.forecast.due", { count: sumCounts(forecast) });
  return (
    <StatsCard title={title} note={note}>
      <BarChart bars={bars} height={76} summary={t("stats.forecast.summary", { note })} />
      {dueCount > 0 && (
        <AppText variant="subhead" color="textMuted">
          {t("stats.forecast.waiting", { count: dueCount })}
        </AppText>
      )}
    </StatsCard>
  );
}
