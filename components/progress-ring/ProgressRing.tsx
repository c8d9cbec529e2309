import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedProps } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";

import type { ColorName } from "@/constants/colors";
import { useColors } from "@/hooks/useColors";
import { useEntryAnimation } from "@/hooks/useEntryAnimation";

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ProgressRingProps = {
  ratio: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  children: ReactNode;
};

export function ProgressRing(props: ProgressRingProps) {
  const { ratio, size, strokeWidth, color = "accent", children } = props;
  const colors = useColors();
  const radius = (size - strokeWidth) / 2;
  const length = 2 * Math.PI * radius;
  const animatedRatio = useEntryAnimation(ratio);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: length * (1 - animatedRatio.get()),
  }));
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: "none" };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circleProps} stroke={colors.inset} />
        {ratio > 0 && (
          <AnimatedCircle
            {...circleProps}
            animatedProps={arcProps}
            stroke={colors[color]}
            strokeDasharray={[length, length]}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  // An SVG circle starts at three o'clock.
  drawing: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
