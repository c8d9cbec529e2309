import { useTranslation } from "react-i18next";

import { ChoiceRow } from "@/components/choice-row/ChoiceRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { Section } from "@/components/section/Section";
import { preferencesSchema } from "@/domain/preferences";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";

export function LanguageSettings() {
  const { t } = useTranslation();
  const selectedLanguage = useSetting("language");
  const updateSettings = useUpdateSettings();
  return (
    <Section label={t("settings.language")}>
      <ListSurface>
        {preferencesSchema.shape.language.options.map((language) => (
          <ChoiceRow
            key={language}
            role="radio"
            title={t(`settings.languages.${language}`)}
            isSelected={language === selectedLanguage}
            onPress={() => void updateSettings({ language })}
          />
        ))}
      </ListSurface>
    </Section>
  );
}
