import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import { AppTextInput, type AppTextInputProps } from "@/components/app-text-input/AppTextInput";
import { AppText } from "@/components/app-text/AppText";
import { FIELD_RADIUS } from "@/constants/spacing";
import { useColors } from "@/hooks/useColors";

export type TextFieldProps = Omit<AppTextInputProps, "onBlur" | "onFocus"> & {
  error?: string;
  onBlur?: () => void;
  /** Shown inside the frame, above the input. */
  header?: ReactNode;
  trailing?: ReactNode;
};

/** An input with its label, frame and message. */
export function TextField({ error, onBlur, header, trailing, ...inputProps }: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { label } = inputProps;
  const focusColor = isFocused ? colors.accent : colors.setAside;

  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(`${label}: ${error}`);
    }
  }, [label, error]);

  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="subhead" color="textMuted">
        {label}
      </AppText>
      <View style={[styles.frame, { borderColor: error ? colors.danger : focusColor }]}>
        {header}
        <View style={styles.row}>
          <AppTextInput
            onFocus={() => setIsFocused(true)}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            {...inputProps}
          />
          {trailing}
        </View>
      </View>
      {error && (
        <AppText variant="subhead" color="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  frame: { borderWidth: 1, borderRadius: FIELD_RADIUS, paddingHorizontal: 12 },
  row: { flexDirection: "row", alignItems: "center" },
});
