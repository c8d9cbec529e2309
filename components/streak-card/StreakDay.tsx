import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon } from "@/components/icon/Icon";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import type { DayActivity } from "@/domain/dayActivity";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";

export function StreakDay({ activity, isToday }: { activity: DayActivity; isToday: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDate } = useFormat();
  const size = useLayout().isNarrow ? 29 : 34;
  const state = getDayState(activity, isToday);
  const stateStyles = {
    studied: { backgroundColor: colors.accent },
    frozen: { backgroundColor: colors.freeze },
    pending: { ...styles.pending, borderColor: colors.accent },
    missed: { backgroundColor: colors.inset },
  };
  return (
    <View
      accessible
      aria-label={`${formatDate(activity.date, "weekday")}: ${t(`streak.day.${state}`)}`}
      style={styles.day}
    >
      <View style={[styles.circle, { width: size, height: size }, stateStyles[state]]}>
        {state === "studied" && <Icon name="check" color="onAccent" size={18} />}
        {state === "frozen" && <Icon name="freeze" color="onAccent" size={18} />}
      </View>
      <AppText
        variant="caption"
        color={isToday ? "text" : "textMuted"}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {formatDate(activity.date, "shortWeekday")}
      </AppText>
    </View>
  );
}

function getDayState({ studied, freezeUsed }: DayActivity, isToday: boolean) {
  if (studied) {
    return "studied";
  }
  if (freezeUsed) {
    return "frozen";
  }
  return isToday ? "pending" : "missed";
}

const styles = StyleSheet.create({
  day: { alignItems: "center", gap: 3 },
  circle: { borderRadius: 17, alignItems: "center", justifyContent: "center" },
  pending: { borderWidth: 2, borderStyle: "dashed" },
});
