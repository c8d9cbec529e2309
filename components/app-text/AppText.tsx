import { Text, type TextProps } from "react-native";

import type { ColorName } from "@/constants/colors";
import {
  FONT_FAMILIES,
  type FontName,
  MAX_FONT_SCALES,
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
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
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
