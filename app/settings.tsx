import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/app-text/AppText";
import { Header } from "@/components/header/Header";
import { Icon } from "@/components/icon/Icon";
import { ListRow } from "@/components/list-row/ListRow";
import { ListSurface } from "@/components/list-surface/ListSurface";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Section } from "@/components/section/Section";
import { DataSettings } from "@/components/settings-sections/DataSettings";
import { LanguageSettings } from "@/components/settings-sections/LanguageSettings";
import { ReminderSettings } from "@/components/settings-sections/ReminderSettings";
import { StudySettings } from "@/components/settings-sections/StudySettings";

const ABOUT_PAGES = [
  { name: "method", icon: "packs" },
  { name: "privacy", icon: "lock" },
  { name: "credits", icon: "info" },
] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <ScrollContent>
        <ReminderSettings />
        <StudySettings />
        <LanguageSettings />
        <DataSettings />
        <Section label={t("settings.about")}>
          <ListSurface>
            {ABOUT_PAGES.map(({ name, icon }) => (
              <ListRow
                key={name}
                icon={icon}
                title={t(`about.${name}.title`)}
                trailing={<Icon name="chevronRight" size={20} />}
                onPress={() => router.navigate(`/about/${name}`)}
              />
            ))}
          </ListSurface>
        </Section>
        <AppText variant="caption" color="textMuted" isCentered>
          {t("settings.version", { version: Constants.expoConfig?.version })}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
