import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { IconButton } from "@/components/icon-button/IconButton";
import { PILL_RADIUS } from "@/constants/spacing";
import { clamp } from "@/domain/clamp";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

/** With less room than this at font scale 1, the stepper moves below its title. */
const MIN_TITLE_WIDTH = 96;

type StepperRowProps = {
  title: string;
  value: number;
  valueText: string;
  range: { min: number; max: number };
  step: number;
  /** The change of a long press. */
  largeStep: number;
  onChange: (value: number) => void;
};

export function StepperRow({
  title,
  value,
  valueText,
  range,
  step,
  largeStep,
  onChange,
}: StepperRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useLayout();

  function changeValue(delta: number) {
    // Rounding removes the floating-point error of a 0.1 step.
    const nextValue = Number((value + delta).toFixed(1));
    onChange(clamp(nextValue, range.min, range.max));
  }

  return (
    <View style={styles.row}>
      <AppText style={[styles.title, { minWidth: MIN_TITLE_WIDTH * fontScale }]}>{title}</AppText>
      <View style={[styles.stepper, { backgroundColor: colors.canvas }]}>
        <IconButton
          icon="remove"
          color="accent"
          aria-valuetext={valueText}
          label={t("settings.decrease", { title })}
          disabled={value <= range.min}
          onPress={() => changeValue(-step)}
          onLongPress={() => changeValue(-largeStep)}
        />
        <AppText font="semibold" isCentered style={styles.value}>
          {valueText}
        </AppText>
        <IconButton
          icon="add"
          color="accent"
          aria-valuetext={valueText}
          label={t("settings.increase", { title })}
          disabled={value >= range.max}
          onPress={() => changeValue(step)}
          onLongPress={() => changeValue(largeStep)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: 8,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  stepper: { flexDirection: "row", alignItems: "center", borderRadius: PILL_RADIUS },
  value: { minWidth: 36 },
});
