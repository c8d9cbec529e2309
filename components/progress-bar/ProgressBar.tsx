import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useColors } from "@/hooks/useColors";
import { useEntryAnimation } from "@/hooks/useEntryAnimation";

export function ProgressBar({ ratio, label }: { ratio: number; label: string }) {
  const colors = useColors();
  const animatedRatio = useEntryAnimation(ratio);
  const fillStyle = useAnimatedStyle(() => ({ width: `${animatedRatio.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(ratio * 100)}
      style={[styles.bar, { backgroundColor: colors.inset }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.accent }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
});
