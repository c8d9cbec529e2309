import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { LARGE_TEXT_FONT_SCALE, TEXT_STYLES } from "@/constants/typography";
import { clamp } from "@/domain/clamp";
import type { Word } from "@/domain/word";

/** The letter width, as a share of the font size, at which every pack word fits on one line. */
const LETTER_WIDTH_RATIO = 0.66;
const MIN_FONT_SIZE = 18;
const MAX_UNBROKEN_LENGTH = 20;
const MAX_LINE_COUNT = 3;

type HeadwordProps = {
  word: Pick<Word, "english" | "partOfSpeech">;
  variant: "display" | "largeTitle";
  availableWidth: number;
  isCentered?: boolean;
};

/** Shrinks a long word to `availableWidth`, so that it does not break between its letters. */
export function Headword({ word, variant, availableWidth, isCentered }: HeadwordProps) {
  const { t } = useTranslation();
  const lineLength = Math.max(
    word.english.length / MAX_LINE_COUNT,
    ...word.english.split(" ").map((part) => part.length)
  );
  const fittingSize = availableWidth / (lineLength * LETTER_WIDTH_RATIO);
  const fontSize = clamp(fittingSize, MIN_FONT_SIZE, TEXT_STYLES[variant].fontSize);
  // A text that must wrap in any case may as well follow the system's font scale.
  const maxFontScale =
    lineLength > MAX_UNBROKEN_LENGTH
      ? LARGE_TEXT_FONT_SCALE
      : clamp(fittingSize / fontSize, 1, LARGE_TEXT_FONT_SCALE);
  return (
    <View>
      <AppText
        variant={variant}
        role="heading"
        accessibilityLanguage="en"
        isCentered={isCentered}
        maxFontSizeMultiplier={maxFontScale}
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {word.english}
      </AppText>
      {word.partOfSpeech && (
        <AppText
          maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
          font="italic"
          color="textMuted"
          isCentered={isCentered}
        >
          {t(`partsOfSpeech.${word.partOfSpeech}`)}
        </AppText>
      )}
    </View>
  );
}
