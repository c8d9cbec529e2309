import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { IconButton } from "@/components/icon-button/IconButton";
import { LARGE_TEXT_FONT_SCALE } from "@/constants/typography";
import { goBack } from "@/hooks/goBack";

type HeaderProps = { title?: string; note?: string; trailing?: ReactNode };

export function Header({ title, note, trailing }: HeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <IconButton icon="back" color="text" label={t("common.back")} onPress={goBack} />
      <View style={styles.title}>
        {title && (
          <AppText variant="heading" role="heading" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
            {title}
          </AppText>
        )}
        {note && (
          <AppText
            variant="subhead"
            color="textMuted"
            maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
          >
            {note}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon, and not its touch area, with the content below.
  header: { flexDirection: "row", alignItems: "center", gap: 4, marginLeft: -10, marginBottom: 8 },
  title: { flex: 1 },
});
