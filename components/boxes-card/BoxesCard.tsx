import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BOX_GAP, CardBox, getBoxWidth, MAX_CARD_COUNT } from "@/components/card-box/CardBox";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { Surface } from "@/components/surface/Surface";
import { Touchable } from "@/components/touchable/Touchable";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { BOXES } from "@/domain/progress";
import type { BoxDistribution } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";
import { useOpenWords } from "@/hooks/useOpenWords";

/** A box looks full at this count, or at that of the fullest box if it is higher. */
const MIN_FULL_WORD_COUNT = 25;

export function BoxesCard({ distribution }: { distribution: BoxDistribution }) {
  const { t } = useTranslation();
  const { formatNumber, formatStatus } = useFormat();
  const { cardContentWidth } = useLayout();
  const openWords = useOpenWords();
  const width = getBoxWidth(cardContentWidth);
  const fullCount = Math.max(MIN_FULL_WORD_COUNT, ...BOXES.map((box) => distribution[box]));
  return (
    <Surface style={styles.card}>
      <SectionLabel>{t("home.boxes")}</SectionLabel>
      <View style={styles.boxes}>
        {BOXES.map((box) => (
          <Touchable
            key={box}
            label={`${formatStatus(box)}: ${t("common.wordCount", { count: distribution[box] })}`}
            onPress={() => openWords({ statuses: [box] })}
            style={styles.box}
          >
            <CardBox
              box={box}
              cardCount={Math.ceil((distribution[box] / fullCount) * MAX_CARD_COUNT)}
              width={width}
            />
            <AppText
              variant={fullCount < 1000 ? "body" : "caption"}
              font="semibold"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {formatNumber(distribution[box])}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingBottom: 14 },
  boxes: { flexDirection: "row", marginHorizontal: -BOX_GAP / 2 },
  box: { flex: 1, alignItems: "center" },
});
