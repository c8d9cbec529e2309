import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BoxIndicator } from "@/components/box-indicator/BoxIndicator";
import { Chip } from "@/components/chip/Chip";
import { DividedList } from "@/components/divided-list/DividedList";
import { Icon } from "@/components/icon/Icon";
import { ListRow } from "@/components/list-row/ListRow";
import { StatsCard } from "@/components/stats-card/StatsCard";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import type { Card } from "@/domain/progress";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";

const MAX_LAPSE_BAR_WIDTH = 44;
const MIN_LAPSE_BAR_WIDTH = 6;

export function MostForgottenCard({ cards }: { cards: Card[] }) {
  const { t } = useTranslation();
  const title = t("stats.forgotten.title");
  const [firstCard] = cards;
  if (!firstCard) {
    return (
      <StatsCard title={title}>
        <AppText variant="subhead" color="textMuted">
          {t("stats.forgotten.empty")}
        </AppText>
      </StatsCard>
    );
  }

  const practiceButton = (
    <Chip
      text={t("stats.forgotten.practice")}
      font="semibold"
      color="accent"
      onPress={() => router.navigate("/study?mode=mostForgotten")}
    />
  );
  return (
    <StatsCard title={title} action={practiceButton}>
      <View style={styles.list}>
        <DividedList>
          {cards.map((card, index) => (
            <ForgottenRow
              key={card.word.id}
              card={card}
              rank={index + 1}
              maxLapses={firstCard.progress.lapses}
            />
          ))}
        </DividedList>
      </View>
    </StatsCard>
  );
}

function ForgottenRow({ card, rank, maxLapses }: { card: Card; rank: number; maxLapses: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatStatus } = useFormat();
  const { isNarrow } = useLayout();
  const { word, progress } = card;
  const lapseText = t("common.lapseCount", { count: progress.lapses });
  const barWidth = Math.max(
    (progress.lapses / maxLapses) * MAX_LAPSE_BAR_WIDTH,
    MIN_LAPSE_BAR_WIDTH
  );
  const textProps = { variant: "subhead", maxFontSizeMultiplier: COMPACT_FONT_SCALE } as const;
  return (
    <ListRow
      label={`${rank}. ${word.english}, ${word.turkish}, ${lapseText}, ${formatStatus(progress.box)}`}
      title={word.english}
      titleFont="semibold"
      subtitle={word.turkish}
      onPress={() => router.navigate(`/word/${word.id}`)}
      leading={
        <AppText color="textMuted" style={styles.rank} {...textProps}>
          {rank}
        </AppText>
      }
      trailing={
        <View style={styles.row}>
          <View style={styles.details}>
            <View style={styles.row}>
              {!isNarrow && (
                <View style={[styles.bar, { width: barWidth, backgroundColor: colors.danger }]} />
              )}
              <AppText font="semibold" {...textProps}>{`${progress.lapses}×`}</AppText>
            </View>
            <BoxIndicator box={progress.box} />
          </View>
          {!isNarrow && <Icon name="chevronRight" size={20} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { marginBottom: -14, marginTop: -2 },
  rank: { minWidth: 16 },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  details: { alignItems: "flex-end", gap: 4 },
  bar: { height: 6, borderRadius: 3 },
});
