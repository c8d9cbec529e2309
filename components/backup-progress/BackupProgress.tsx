import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { ProgressBar } from "@/components/progress-bar/ProgressBar";
import type { BackupTask } from "@/hooks/useBackup";
import { useColors } from "@/hooks/useColors";

export function BackupProgress({ task }: { task: BackupTask }) {
  const { t } = useTranslation();
  const colors = useColors();
  const text = t(`backup.steps.${task.step}`);
  return (
    <View aria-live="polite" style={styles.progress}>
      <View style={styles.row}>
        <ActivityIndicator color={colors.accent} />
        <AppText style={styles.text}>{text}</AppText>
      </View>
      {task.step === "restoring" && <ProgressBar ratio={task.ratio} label={text} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall as the two controls that it replaces.
  progress: { minHeight: 105, justifyContent: "center", gap: 12 },
  row: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 10 },
  text: { flexShrink: 1 },
});
