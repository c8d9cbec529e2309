import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { CardBox } from "@/components/card-box/CardBox";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { BOXES } from "@/domain/progress";
import { BASE_INTERVAL_DAYS } from "@/domain/scheduler";
import { useLayout } from "@/hooks/useLayout";

const BOX_GAP = 9;
const MAX_BOX_WIDTH = 72;

/** The five boxes with their base intervals. */
export function BoxIntervals() {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  const width = Math.min((contentWidth - 4 * BOX_GAP) / BOXES.length, MAX_BOX_WIDTH);
  return (
    <View accessible role="img" aria-label={t("onboarding.boxesLabel")} style={styles.row}>
      {BOXES.map((box) => (
        <View key={box}>
          <CardBox box={box} cardCount={box} width={width} />
          <AppText
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {box === 1
              ? t("common.relativeDay.today")
              : t("common.dayCount", { count: BASE_INTERVAL_DAYS[box] })}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "center", gap: BOX_GAP },
});
