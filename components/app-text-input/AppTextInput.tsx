import type { Ref } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/spacing";
import { TEXT_STYLES } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";

export type AppTextInputProps = TextInputProps & { label: string; ref?: Ref<TextInput> };

/** For text that the keyboard must not change, such as English typed on a Turkish keyboard. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
} as const;

/** An unframed input that fills its row. The parent draws the frame and the focus. */
export function AppTextInput({ label, style, ...inputProps }: AppTextInputProps) {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accent}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No lineHeight: it shifts the text of an iOS input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: 10,
    paddingHorizontal: 0,
    fontFamily: TEXT_STYLES.body.fontFamily,
    fontSize: TEXT_STYLES.body.fontSize,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
