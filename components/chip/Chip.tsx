import { StyleSheet } from "react-native";

import { Pill, type PillProps } from "@/components/pill/Pill";
import { Touchable } from "@/components/touchable/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/spacing";

type ChipProps = PillProps & {
  onPress: () => void;
  /** Replaces `text` for screen readers. */
  label?: string;
  isSelected?: boolean;
};

/** A pill that can be tapped. */
export function Chip({ onPress, label, isSelected, ...pillProps }: ChipProps) {
  return (
    <Touchable
      label={label ?? pillProps.text}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.chip}
    >
      <Pill {...pillProps} {...(isSelected && { color: "onAccent", background: "accent" })} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { minWidth: MIN_TOUCH_SIZE, maxWidth: "100%", alignItems: "center" },
});
