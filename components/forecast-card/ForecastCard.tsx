import { useTranslation } from "react-i18next";

import { BarChart } from "@/components/bar-chart/BarChart";
import type { Bar } from "@/components/bar-chart/BarColumn";
import { StatsCard } from "@/components/stats-card/StatsCard";
import { type DueCount, sumCounts } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";

export function ForecastCard({ forecast }: { forecast: DueCount[] }) {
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
    </StatsCard>
  );
}
