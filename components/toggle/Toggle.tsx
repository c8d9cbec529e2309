import { Switch } from "react-native";

import { useColors } from "@/hooks/useColors";

type ToggleProps = { label: string; value: boolean; onChange: (value: boolean) => void };

export function Toggle({ label, value, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <Switch
      // Switch does not map `aria-label` on a phone.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ false: colors.border, true: colors.accent }}
      thumbColor={colors.switchThumb}
      ios_backgroundColor={colors.border}
    />
  );
}
