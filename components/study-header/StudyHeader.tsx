import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { IconButton } from "@/components/icon-button/IconButton";
import { ProgressBar } from "@/components/progress-bar/ProgressBar";
import { LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import { getSessionProgress, type Session } from "@/domain/session";
import { goBack } from "@/hooks/goBack";

export function StudyHeader({ session, onUndo }: { session: Session; onUndo: () => void }) {
  const { t } = useTranslation();
  const { doneCount, totalCount } = getSessionProgress(session);
  return (
    <View style={styles.header}>
      <IconButton icon="close" color="text" label={t("study.close")} onPress={goBack} />
      <View style={styles.bar}>
        <ProgressBar ratio={doneCount / totalCount} label={t("study.progress")} />
      </View>
      <AppText variant="subhead" color="textMuted" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
        {`${doneCount + 1} / ${totalCount}`}
      </AppText>
      <IconButton
        icon="undo"
        label={t("study.undo")}
        disabled={session.steps.length === 0}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    marginHorizontal: -10,
    marginBottom: 8,
  },
  bar: { flex: 1, marginRight: 10 },
});
