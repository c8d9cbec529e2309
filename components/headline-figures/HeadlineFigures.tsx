import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/figure/Figure";
import { Surface } from "@/components/surface/Surface";
import type { StatsOverview } from "@/database/overview";
import { countLearnedWords } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";

export function HeadlineFigures({ overview }: { overview: StatsOverview }) {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormat();
  const { isNarrow } = useLayout();
  const figures = [
    { caption: t("stats.learned"), value: formatNumber(countLearnedWords(overview.wordCounts)) },
    { caption: t("stats.recall"), value: formatPercent(overview.week.recallRatio) },
    { caption: t("stats.longestStreak"), value: formatNumber(overview.longestStreak) },
  ];
  return (
    <View style={styles.row}>
      {figures.map((figure) => (
        <Surface key={figure.caption} style={styles.card}>
          <Figure
            {...figure}
            valueVariant={isNarrow ? "heading" : "title"}
            captionVariant="caption"
            isCentered
          />
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 10 },
  card: { flex: 1, flexDirection: "row", paddingHorizontal: 6, paddingVertical: 12 },
});
