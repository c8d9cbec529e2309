import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Line, Path } from "react-native-svg";

import { useColors } from "@/hooks/useColors";
import { useEntryAnimation } from "@/hooks/useEntryAnimation";
import { useLayout } from "@/hooks/useLayout";

import { type Bar, BarColumn } from "./BarColumn";
import { layoutBar, sumSegments } from "./barLayout";

const VALUE_HEIGHT = 26;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.66;

type BarChartProps = { bars: Bar[]; height: number; summary: string };

export function BarChart({ bars, height, summary }: BarChartProps) {
  const colors = useColors();
  const { cardContentWidth } = useLayout();
  const growth = useEntryAnimation(1);
  const barsStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: growth.get() }] }));

  const columnWidth = cardContentWidth / bars.length;
  const width = Math.min(columnWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const maxValue = Math.max(...bars.map((bar) => sumSegments(bar.segments)), 1);
  const columns = bars.map((bar, index) => ({
    ...bar,
    ...layoutBar(bar.segments, {
      x: (index + 0.5) * columnWidth - width / 2,
      width,
      height,
      maxValue,
    }),
  }));

  return (
    <View>
      {columns.map(
        (column, index) =>
          column.isSelected && (
            <View
              key={index}
              style={[
                styles.selection,
                { left: index * columnWidth, width: columnWidth, backgroundColor: colors.canvas },
              ]}
            />
          )
      )}
      <Animated.View accessible role="img" aria-label={summary} style={[styles.drawing, barsStyle]}>
        <Svg width={cardContentWidth} height={height + 1}>
          {columns
            .flatMap((column) => column.shapes)
            .map((shape) => (
              <Path key={shape.path} d={shape.path} fill={colors[shape.color]} />
            ))}
          <Line
            x1={0}
            x2={cardContentWidth}
            y1={height + 0.5}
            y2={height + 0.5}
            stroke={colors.border}
          />
        </Svg>
      </Animated.View>
      <View style={styles.columns}>
        {columns.map((column, index) => (
          <BarColumn
            key={index}
            {...column}
            width={columnWidth}
            plotHeight={height + VALUE_HEIGHT}
            hasSmallValue={maxValue >= 1000}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { position: "absolute", top: -2, bottom: -6, borderRadius: 10 },
  drawing: { position: "absolute", top: VALUE_HEIGHT, transformOrigin: "bottom" },
  columns: { flexDirection: "row" },
});
