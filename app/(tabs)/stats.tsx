import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { CalendarCard } from "@/components/calendar-card/CalendarCard";
import { DistributionCard } from "@/components/distribution-card/DistributionCard";
import { EmptyState } from "@/components/empty-state/EmptyState";
import { ForecastCard } from "@/components/forecast-card/ForecastCard";
import { HeadlineFigures } from "@/components/headline-figures/HeadlineFigures";
import { MostForgottenCard } from "@/components/most-forgotten-card/MostForgottenCard";
import { QueryView } from "@/components/query-view/QueryView";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { WeekCard } from "@/components/week-card/WeekCard";
import type { StatsOverview } from "@/database/overview";
import { useStatsOverview } from "@/hooks/useOverviews";

export default function StatsScreen() {
  return (
    <QueryView query={useStatsOverview()}>{(overview) => <Stats overview={overview} />}</QueryView>
  );
}

function Stats({ overview }: { overview: StatsOverview }) {
  const { t } = useTranslation();
  const { wordCounts, longestStreak } = overview;
  if (longestStreak === 0 && wordCounts.every((row) => row.state === "new")) {
    const action =
      wordCounts.length === 0
        ? { label: t("common.choosePack"), onPress: () => router.navigate("/packs") }
        : { label: t("stats.emptyAction"), onPress: () => router.navigate("/study") };
    return (
      <EmptyState title={t("stats.emptyTitle")} message={t("stats.emptyMessage")} action={action} />
    );
  }
  return (
    <ScrollContent>
      <HeadlineFigures overview={overview} />
      <DistributionCard wordCounts={wordCounts} />
      <WeekCard week={overview.week} today={overview.today} />
      <MostForgottenCard cards={overview.mostForgotten} />
      <ForecastCard forecast={overview.forecast} dueCount={overview.dueCount} />
      <CalendarCard days={overview.calendarDays} />
    </ScrollContent>
  );
}
