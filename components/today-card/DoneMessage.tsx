import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon } from "@/components/icon/Icon";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import type { HomeOverview } from "@/database/overview";
import { useFormat } from "@/hooks/useFormat";

/** Shown when nothing is due or new. Says when the next words are due. */
export function DoneMessage({ overview }: { overview: HomeOverview }) {
  const { t } = useTranslation();
  const { formatRelativeDay } = useFormat();
  const { today, nextDue, todayActivity, hasNewWords } = overview;
  const { studied } = todayActivity;
  return (
    <View style={styles.row}>
      <ProgressRing ratio={Number(studied)} size={56} strokeWidth={5} color="success">
        <Icon
          name={studied ? "check" : "clock"}
          color={studied ? "success" : "textMuted"}
          size={26}
        />
      </ProgressRing>
      <View style={styles.texts}>
        <AppText variant="heading">{studied ? t("home.done") : t("home.nothingDue")}</AppText>
        {nextDue && (
          <AppText variant="subhead" color="textMuted">
            {t("home.nextDue", {
              count: nextDue.count,
              when: formatRelativeDay(nextDue.date, today),
            })}
          </AppText>
        )}
        {!nextDue && hasNewWords && (
          <AppText variant="subhead" color="textMuted">
            {t("home.limitIsZero")}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
});
