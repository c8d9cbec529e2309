import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Headword } from "@/components/headword/Headword";
import type { Word } from "@/domain/word";
import { useLayout } from "@/hooks/useLayout";

/** The word that an exercise is about, with its meaning. It fills the width of a card. */
export function WordPrompt({ word, isCentered }: { word: Word; isCentered?: boolean }) {
  const { cardContentWidth } = useLayout();
  return (
    <View style={styles.prompt}>
      <Headword
        word={word}
        variant="largeTitle"
        availableWidth={cardContentWidth}
        isCentered={isCentered}
      />
      <AppText accessibilityLanguage="tr" isCentered={isCentered}>
        {word.turkish}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: 4 },
});
