import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Headword } from "@/components/headword/Headword";
import { HighlightedText } from "@/components/highlighted-text/HighlightedText";
import { Pill } from "@/components/pill/Pill";
import { SectionLabel } from "@/components/section-label/SectionLabel";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { findWordMatches } from "@/domain/inflection";
import type { Word } from "@/domain/word";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

const SPEAKER_SIZE = 52;
const SPEAKER_GAP = 8;
const LONG_MEANING_LENGTH = 40;

/** Every field of a word. Empty sections are left out. */
export function WordContent({ word }: { word: Word }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { cardContentWidth, isNarrow } = useLayout();
  const isMeaningLong = isNarrow || word.turkish.length > LONG_MEANING_LENGTH;
  return (
    <View style={styles.content}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Headword
            word={word}
            variant="largeTitle"
            availableWidth={cardContentWidth - SPEAKER_SIZE - SPEAKER_GAP}
          />
        </View>
        <SpeakerButton text={word.english} background="canvas" size={SPEAKER_SIZE} />
      </View>
      <AppText
        variant={isMeaningLong ? "heading" : "title"}
        font="regular"
        accessibilityLanguage="tr"
      >
        {word.turkish}
      </AppText>
      {(word.example !== "" || word.exampleTurkish !== "") && (
        <View style={styles.section}>
          <SectionLabel>{t("word.example")}</SectionLabel>
          {word.example !== "" && (
            <HighlightedText
              text={word.example}
              ranges={findWordMatches(word.example, [word.english])}
              highlightStyle={{ color: colors.accent }}
            />
          )}
          {word.exampleTurkish !== "" && (
            <AppText variant="subhead" font="italic" color="textMuted" accessibilityLanguage="tr">
              {word.exampleTurkish}
            </AppText>
          )}
        </View>
      )}
      <RelatedWords label={t("word.synonyms")} words={word.synonyms} />
      <RelatedWords label={t("word.antonyms")} words={word.antonyms} />
    </View>
  );
}

function RelatedWords({ label, words }: { label: string; words: string[] }) {
  if (words.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <SectionLabel>{label}</SectionLabel>
      <View style={styles.pills}>
        {words.map((word, index) => (
          <Pill key={index} text={word} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16 },
  titleRow: { flexDirection: "row", gap: SPEAKER_GAP, marginBottom: -4 },
  title: { flex: 1 },
  section: { gap: 4 },
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 2 },
});
