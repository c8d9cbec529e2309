import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/button/Button";
import { CardBox } from "@/components/card-box/CardBox";
import { Header } from "@/components/header/Header";
import { Icon } from "@/components/icon/Icon";
import { Introduction } from "@/components/introduction/Introduction";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { ProgressRing } from "@/components/progress-ring/ProgressRing";
import { ReminderDeniedNotice } from "@/components/reminder-denied-notice/ReminderDeniedNotice";
import { ReminderTimeRow } from "@/components/reminder-time-row/ReminderTimeRow";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Section } from "@/components/section/Section";
import { LEVELS } from "@/domain/word";
import { useLayout } from "@/hooks/useLayout";
import { useCompleteOnboarding } from "@/hooks/useOnboarding";
import { useReminderToggle } from "@/hooks/useReminderToggle";

export default function ReminderScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ levels?: string }>();
  const levels = LEVELS.filter((level) => params.levels?.includes(level));
  const { isNarrow } = useLayout();
  const completeOnboarding = useCompleteOnboarding();
  const { setReminderOn, isRequesting } = useReminderToggle();

  async function completeWithReminder() {
    if (await setReminderOn(true)) {
      await completeOnboarding(levels);
    }
  }

  const footer = (
    <>
      <Button
        icon="bell"
        label={t("onboarding.remindMe")}
        isLoading={isRequesting}
        onPress={() => void completeWithReminder()}
      />
      <Button
        variant="text"
        label={t("onboarding.notNow")}
        onPress={() => void completeOnboarding(levels)}
      />
    </>
  );
  return (
    <Screen header={<Header />} footer={footer}>
      <ScrollContent>
        {!isNarrow && (
          <View style={styles.illustration}>
            <ProgressRing ratio={1} size={132} strokeWidth={8}>
              <Icon name="bell" color="accent" size={56} />
            </ProgressRing>
          </View>
        )}
        <Introduction
          title={t("onboarding.reminderTitle")}
          message={t("onboarding.reminderMessage")}
        />
        <ReminderDeniedNotice />
        <ListSurface>
          <ReminderTimeRow />
        </ListSurface>
        <Section label={t("onboarding.previewLabel")}>
          <ListSurface>
            <ListRow
              leading={<CardBox box={5} cardCount={3} width={40} />}
              title={t("reminder.notification.title")}
              titleFont="semibold"
              subtitle={t("reminder.notification.body")}
            />
          </ListSurface>
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: "center", paddingTop: 8, paddingBottom: 16 },
});
