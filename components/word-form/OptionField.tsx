import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Chip } from "@/components/chip/Chip";

type OptionFieldProps<Option> = {
  label: string;
  options: readonly Option[];
  getOptionText: (option: Option) => string;
  value: Option | null;
  onChange: (value: Option | null) => void;
};

/** Selects at most one option. Tapping the selected one clears it. */
export function OptionField<Option extends string>(props: OptionFieldProps<Option>) {
  const { label, options, getOptionText, value, onChange } = props;
  return (
    <View>
      <AppText variant="subhead" color="textMuted">
        {label}
      </AppText>
      <View style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            text={getOptionText(option)}
            isSelected={option === value}
            onPress={() => onChange(option === value ? null : option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 6, marginBottom: -5 },
});
