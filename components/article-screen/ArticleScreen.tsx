import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Header } from "@/components/header/Header";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Surface } from "@/components/surface/Surface";
import type { en } from "@/locales/en";

type ArticleScreenProps = { name: keyof typeof en.about; illustration?: ReactNode };

/** A page of text from the locale files, with one card for each section. */
export function ArticleScreen({ name, illustration }: ArticleScreenProps) {
  const { t } = useTranslation();
  const sections = t(`about.${name}.sections`, { returnObjects: true });
  return (
    <Screen header={<Header title={t(`about.${name}.title`)} />}>
      <ScrollContent>
        {illustration}
        {sections.map(({ heading, body }) => (
          <Surface key={heading} style={styles.section}>
            <AppText font="semibold" role="heading">
              {heading}
            </AppText>
            <AppText variant="subhead" color="textMuted" selectable>
              {body}
            </AppText>
          </Surface>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4 },
});
