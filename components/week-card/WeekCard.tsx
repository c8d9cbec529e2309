import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BarChart } from "@/components/bar-chart/BarChart";
import type { Bar } from "@/components/bar-chart/BarColumn";
import { Divider } from "@/components/divider/Divider";
import { Figure } from "@/components/figure/Figure";
import { Icon } from "@/components/icon/Icon";
import { Legend, Swatch } from "@/components/legend/Legend";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { StatsCard } from "@/components/stats-card/StatsCard";
import type { DayActivity } from "@/domain/dayActivity";
import type { LocalDate } from "@/domain/localDate";
import { getRecallRatio, type WeekSummary } from "@/domain/stats";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";

export function WeekCard({ week, today }: { week: WeekSummary; today: LocalDate }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = week.days.find((day) => day.date === selectedDate);

  const bars = week.days.map(({ date, reviews, forgotCount, freezeUsed }): Bar => {
    const knewCount = reviews - forgotCount;
    const dayName = date === today ? t("stats.week.today") : formatDate(date, "weekday");
    const result = freezeUsed
      ? t("streak.day.frozen")
      : t("stats.week.day", { knewCount, forgotCount });
    return {
      segments: [
        { value: knewCount, color: "success" },
        { value: forgotCount, color: "danger" },
      ],
      label: date === today ? dayName : formatDate(date, "shortWeekday"),
      icon: freezeUsed ? { name: "freeze", color: "freeze" } : undefined,
      description: `${dayName}: ${result}`,
      isEmphasized: date === today,
      isSelected: date === selectedDate,
      onPress: () => setSelectedDate(date === selectedDate ? null : date),
    };
  });

  const title = t("stats.week.title");
  const note = t("common.reviewCount", { count: week.reviewCount });
  const change = week.reviewCount - week.previousReviewCount;
  const changeText =
    change === 0
      ? t("stats.week.same")
      : t(`stats.week.${change > 0 ? "more" : "fewer"}`, { count: Math.abs(change) });
  const freezeLegend = {
    label: t("stats.frozenDay"),
    marker: <Icon name="freeze" color="freeze" size={14} />,
  };

  return (
    <StatsCard title={title} note={note}>
      <BarChart bars={bars} height={100} summary={[title, note, changeText].join(". ")} />
      <Legend
        items={[
          { label: t("common.results.knew"), marker: <Swatch color={colors.success} /> },
          { label: t("common.results.forgot"), marker: <Swatch color={colors.danger} /> },
          ...(week.days.some((day) => day.freezeUsed) ? [freezeLegend] : []),
        ]}
      />
      <Divider />
      {selectedDay ? (
        <DayDetail day={selectedDay} />
      ) : (
        <AppText variant="subhead" color="textMuted">
          {week.reviewCount + week.previousReviewCount === 0 ? t("stats.week.empty") : changeText}
        </AppText>
      )}
    </StatsCard>
  );
}

function DayDetail({ day }: { day: DayActivity }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatPercent, toUpperCase } = useFormat();
  const figureProps = {
    valueVariant: "heading",
    captionVariant: "caption",
    isCentered: true,
  } as const;
  return (
    <View aria-live="polite" style={styles.detail}>
      <SectionLabel isCentered>{toUpperCase(formatDate(day.date, "weekdayAndDay"))}</SectionLabel>
      <View style={styles.figures}>
        <Figure
          value={formatNumber(day.reviews)}
          caption={t("stats.week.reviews", { count: day.reviews })}
          {...figureProps}
        />
        <Figure
          value={formatNumber(day.newLearned)}
          caption={t("home.new", { count: day.newLearned })}
          {...figureProps}
        />
        <Figure
          value={formatPercent(getRecallRatio([day]))}
          caption={t("stats.week.recall")}
          {...figureProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 4, marginTop: 2 },
  figures: { flexDirection: "row" },
});
