import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { Section } from "@/components/section/Section";
import { StepperRow } from "@/components/stepper-row/StepperRow";
import { NEW_PER_DAY_RANGE, SPEECH_RATE_RANGE } from "@/domain/preferences";
import { useFormat } from "@/hooks/useFormat";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { useSpeech } from "@/hooks/useSpeech";

const SPEECH_SAMPLE = "Practice makes perfect.";

export function StudySettings() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { speakText } = useSpeech();
  const updateSettings = useUpdateSettings();
  const newPerDay = useSetting("newPerDay");
  const speechRate = useSetting("speechRate");
  return (
    <Section label={t("settings.study")}>
      <ListSurface>
        <StepperRow
          title={t("settings.newPerDay")}
          value={newPerDay}
          valueText={formatNumber(newPerDay)}
          range={NEW_PER_DAY_RANGE}
          step={1}
          largeStep={10}
          onChange={(value) => void updateSettings({ newPerDay: value })}
        />
        <StepperRow
          title={t("settings.speechRate")}
          value={speechRate}
          valueText={`${formatNumber(speechRate)}×`}
          range={SPEECH_RATE_RANGE}
          step={0.1}
          largeStep={0.5}
          onChange={(value) => void updateSettings({ speechRate: value })}
        />
        <ListRow
          icon="speaker"
          title={t("settings.speechSample")}
          subtitle={t("settings.speechHint")}
          onPress={() => void speakText(SPEECH_SAMPLE)}
        />
      </ListSurface>
    </Section>
  );
}
