import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BarChart } from "@/components/bar-chart/BarChart";
import type { Bar } from "@/components/bar-chart/BarColumn";
import { Chip } from "@/components/chip/Chip";
import { StatsCard } from "@/components/stats-card/StatsCard";
import { type Box, BOXES } from "@/domain/progress";
import { type Level, LEVELS } from "@/domain/word";
import { getBoxDistribution, type WordCount } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";
import { useOpenWords } from "@/hooks/useOpenWords";

export function DistributionCard({ wordCounts }: { wordCounts: WordCount[] }) {
  const { t } = useTranslation();
  const { formatStatus } = useFormat();
  const { isNarrow } = useLayout();
  const openWords = useOpenWords();
  const [selectedLevel, setSelectedLevel] = useState<Level | null>(null);

  const levels = LEVELS.filter((level) => wordCounts.some((row) => row.level === level));
  const hasLevelFilter = new Set(wordCounts.map((row) => row.level)).size > 1;
  // The selected level can lose its last word when its pack is deactivated.
  const level = levels.find((candidate) => hasLevelFilter && candidate === selectedLevel);
  const distribution = getBoxDistribution(
    wordCounts.filter((row) => !level || row.level === level)
  );

  const getBoxLabel = (box: Box) => (isNarrow ? String(box) : formatStatus(box));
  const bars = [...BOXES, "setAside" as const].map((status): Bar => {
    const count = distribution[status];
    return {
      segments: [{ value: count, color: status === "setAside" ? status : `box${status}` }],
      label: status === "setAside" ? t("stats.distribution.setAside") : getBoxLabel(status),
      description: `${formatStatus(status)}: ${t("common.wordCount", { count })}`,
      onPress: () => openWords({ statuses: [status], levels: level ? [level] : [] }),
    };
  });
  const title = t("stats.distribution.title");
  const note = t("stats.distribution.notStarted", { count: distribution.new });

  return (
    <StatsCard title={title} note={note}>
      <BarChart
        bars={bars}
        height={112}
        summary={[title, ...bars.map((bar) => bar.description), note].join(". ")}
      />
      {hasLevelFilter && (
        <View style={styles.levels}>
          <Chip
            text={t("stats.distribution.allLevels")}
            isSelected={!level}
            onPress={() => setSelectedLevel(null)}
          />
          {levels.map((option) => (
            <Chip
              key={option}
              text={option}
              isSelected={option === level}
              onPress={() => setSelectedLevel(option)}
            />
          ))}
        </View>
      )}
    </StatsCard>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: "row", flexWrap: "wrap", columnGap: 4, marginTop: -4, marginBottom: -8 },
});
