import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";

import { AppText, type AppTextProps } from "@/components/app-text/AppText";
import { FONT_FAMILIES } from "@/constants/typography";
import type { TextRange } from "@/domain/inflection";

type HighlightedTextProps = Omit<AppTextProps, "children"> & {
  text: string;
  /** Sorted by `start`. A range that overlaps an earlier one is ignored. */
  ranges: TextRange[];
  highlightStyle: TextStyle;
};

export function HighlightedText({
  text,
  ranges,
  highlightStyle,
  ...textProps
}: HighlightedTextProps) {
  const parts: ReactNode[] = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    if (start >= offset) {
      parts.push(
        text.slice(offset, start),
        <Text key={start} style={[{ fontFamily: FONT_FAMILIES.semibold }, highlightStyle]}>
          {text.slice(start, end)}
        </Text>
      );
      offset = end;
    }
  }
  return (
    <AppText accessibilityLanguage="en" {...textProps}>
      {parts}
      {text.slice(offset)}
    </AppText>
  );
}
