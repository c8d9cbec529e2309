import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import {
  FONT_FAMILIES,
  type FontName,
  LARGE_TEXT_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  /** Overrides the font of `variant`. */
  font?: FontName;
  color?: ColorName;
  isCentered?: boolean;
};

export function AppText({
  variant = "body",
  font,
  color = "text",
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  const isLarge = TEXT_STYLES[variant].fontSize > TEXT_STYLES.heading.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isLarge ? LARGE_TEXT_FONT_SCALE : undefined}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        font && { fontFamily: FONT_FAMILIES[font] },
        isCentered && { textAlign: "center" },
        style,
      ]}
      {...textProps}
    />
  );
}
