import { AppText } from "@/components/app-text/AppText";
import { LARGE_TEXT_FONT_SCALE } from "@/constants/typography";

/** Says what a network feature sends from the device. */
export function Disclosure({ text }: { text: string }) {
  return (
    <AppText
      variant="caption"
      color="textMuted"
      isCentered
      maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}
