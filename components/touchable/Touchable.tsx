import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/spacing";

export type TouchableProps = Omit<PressableProps, "style"> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum height and a pressed state. */
export function Touchable({ label, style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  touchable: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
