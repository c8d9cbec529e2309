import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Icon, type IconName } from "@/components/icon/Icon";
import { Touchable } from "@/components/touchable/Touchable";
import type { ColorName } from "@/constants/colors";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { useLayout } from "@/hooks/useLayout";

import { type BarSegment, sumSegments } from "./barLayout";

export type Bar = {
  /** From the bottom up. */
  segments: BarSegment[];
  label: string;
  /** Replaces the label. */
  icon?: { name: IconName; color: ColorName };
  /** What a screen reader says for this bar. */
  description: string;
  isEmphasized?: boolean;
  isSelected?: boolean;
  onPress?: () => void;
};

/** Lets a long label or value extend a little past its column before it wraps. */
const TEXT_OVERHANG = 12;

type BarColumnProps = Bar & {
  width: number;
  plotHeight: number;
  barHeight: number;
  hasSmallValue: boolean;
};

/** The value above a bar, the label below it, and the touch area over both. */
export function BarColumn(props: BarColumnProps) {
  const { width, plotHeight, barHeight, hasSmallValue, icon, isEmphasized, onPress } = props;
  const { isNarrow } = useLayout();
  const textProps = {
    isCentered: true,
    maxFontSizeMultiplier: isNarrow ? 1 : COMPACT_FONT_SCALE,
    style: { width: width + TEXT_OVERHANG },
  };
  const content = (
    <>
      <View style={[styles.valueArea, { height: plotHeight, paddingBottom: barHeight + 2 }]}>
        <AppText variant={hasSmallValue ? "small" : "subhead"} font="semibold" {...textProps}>
          {sumSegments(props.segments)}
        </AppText>
      </View>
      <View style={styles.labelArea}>
        {icon ? (
          <Icon {...icon} size={17} />
        ) : (
          <AppText
            variant={isNarrow ? "small" : "caption"}
            font={isEmphasized ? "semibold" : "regular"}
            color={isEmphasized ? "text" : "textMuted"}
            {...textProps}
          >
            {props.label}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={props.description} style={{ width }}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={props.description}
      aria-selected={props.isSelected}
      onPress={onPress}
      style={[styles.column, { width }]}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: { justifyContent: "flex-start" },
  valueArea: { justifyContent: "flex-end", alignItems: "center" },
  labelArea: { alignItems: "center", paddingTop: 7 },
});
