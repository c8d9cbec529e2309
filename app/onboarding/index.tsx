import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BackupProgress } from "@/components/backup-progress/BackupProgress";
import { BoxIntervals } from "@/components/box-intervals/BoxIntervals";
import { Button } from "@/components/button/Button";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { useBackup } from "@/hooks/useBackup";

export default function WelcomeScreen() {
  const { t } = useTranslation();
  const { task, importBackup } = useBackup();
  const footer = task ? (
    <BackupProgress task={task} />
  ) : (
    <>
      <Button label={t("onboarding.start")} onPress={() => router.navigate("/onboarding/levels")} />
      <Button variant="text" label={t("onboarding.restore")} onPress={() => void importBackup()} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScrollContent isCentered>
        <BoxIntervals />
        <AppText variant="display" role="heading" isCentered style={styles.title}>
          {t("common.appName")}
        </AppText>
        <AppText color="textMuted" isCentered style={styles.text}>
          {t("onboarding.introduction")}
        </AppText>
        <AppText variant="subhead" font="italic" color="textMuted" isCentered>
          {t("onboarding.promise")}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: 24 },
  text: { paddingHorizontal: 16 },
});
