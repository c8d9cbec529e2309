import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Chip } from "@/components/chip/Chip";
import { Icon } from "@/components/icon/Icon";
import { Notice } from "@/components/notice/Notice";
import { Surface } from "@/components/surface/Surface";
import type { DayActivity } from "@/domain/dayActivity";
import type { LocalDate } from "@/domain/localDate";
import {
  DAYS_PER_FREEZE,
  getStreakLength,
  getStreakStatus,
  MAX_FREEZE_COUNT,
  type Streak,
} from "@/domain/streak";
import { useDialogs } from "@/hooks/useDialogs";
import { useLayout } from "@/hooks/useLayout";

import { StreakDay } from "./StreakDay";

type StreakCardProps = { streak: Streak; week: DayActivity[]; today: LocalDate };

export function StreakCard({ streak, week, today }: StreakCardProps) {
  const { t } = useTranslation();
  const { showAlert } = useDialogs();
  const { isNarrow } = useLayout();
  const freezesText = t("streak.freezes", { count: streak.freezes });
  const lostText = t("streak.lost", { count: streak.longest });
  const status = getStreakStatus(streak, today);
  const length = getStreakLength(streak, today);

  function explainFreezes() {
    showAlert(
      t("streak.freezeTitle"),
      t("streak.freezeMessage", { dayCount: DAYS_PER_FREEZE, maxCount: MAX_FREEZE_COUNT })
    );
  }

  return (
    <Surface style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Icon name="flame" color={length > 0 ? "accent" : "textMuted"} />
          <AppText variant="heading" role="heading" style={styles.titleText}>
            {t("streak.length", { count: length })}
          </AppText>
        </View>
        <Chip
          icon="freeze"
          color={streak.freezes > 0 ? "freeze" : "textMuted"}
          text={isNarrow ? String(streak.freezes) : freezesText}
          label={freezesText}
          onPress={explainFreezes}
        />
      </View>
      <View style={styles.days}>
        {week.map((activity) => (
          <StreakDay key={activity.date} activity={activity} isToday={activity.date === today} />
        ))}
      </View>
      {status === "freezePending" && <Notice icon="freeze" message={t("streak.freezePending")} />}
      {status === "lost" && (
        <Notice
          icon="flame"
          message={streak.freezes > 0 ? `${lostText} ${t("streak.freezeKept")}` : lostText}
        />
      )}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 14, gap: 10 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  title: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  titleText: { flexShrink: 1 },
  days: { flexDirection: "row", justifyContent: "space-between" },
});
