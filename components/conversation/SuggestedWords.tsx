import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Chip } from "@/components/chip/Chip";

type SuggestedWordsProps = { words: string[]; onSelect: (english: string) => void };

export function SuggestedWords({ words, onSelect }: SuggestedWordsProps) {
  const { t } = useTranslation();
  if (words.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
      style={styles.scrollView}
    >
      <AppText variant="subhead" color="textMuted">
        {t("chat.suggestions")}
      </AppText>
      {words.map((english) => (
        <Chip
          key={english}
          text={english}
          label={t("chat.insertWord", { english })}
          background="inset"
          onPress={() => onSelect(english)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // A chip's touch area is taller than its pill.
  scrollView: { flexGrow: 0, marginVertical: -4 },
  row: { alignItems: "center", gap: 6 },
});
