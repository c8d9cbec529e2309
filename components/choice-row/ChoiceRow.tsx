import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/icon/Icon";
import { ListRow, type ListRowProps } from "@/components/list-row/ListRow";
import { useColors } from "@/hooks/useColors";

type ChoiceRowProps = ListRowProps & { role: "checkbox" | "radio"; isSelected: boolean };

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  const colors = useColors();
  const markColors = isSelected
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.setAside };
  return (
    <ListRow
      aria-checked={isSelected}
      trailing={
        <View style={[styles.mark, rowProps.role === "radio" && styles.radioMark, markColors]}>
          {isSelected && <Icon name="check" color="onAccent" size={16} />}
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    borderRadius: 7,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
  radioMark: { borderRadius: 12 },
});
