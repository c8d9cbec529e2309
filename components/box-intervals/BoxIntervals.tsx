import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BOX_GAP, CardBox, getBoxWidth } from "@/components/card-box/CardBox";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { BOXES } from "@/domain/progress";
import { BASE_INTERVAL_DAYS } from "@/domain/scheduler";
import { useLayout } from "@/hooks/useLayout";

/** The five boxes with their base intervals. */
export function BoxIntervals() {
  const { t } = useTranslation();
  const { contentWidth } = useLayout();
  const width = getBoxWidth(contentWidth);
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
