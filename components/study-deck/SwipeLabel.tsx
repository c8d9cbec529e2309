import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { Pill } from "@/components/pill/Pill";
import type { ReviewResult } from "@/domain/scheduler";
import { useColors } from "@/hooks/useColors";

import { CARD_FACE_RADIUS } from "./CardFace";
import { SWIPE_DIRECTIONS, SWIPE_DISTANCE } from "./useCardMotion";

/** The hexadecimal alpha that lets the text show through the tint. */
const TINT_ALPHA = "26";

type SwipeLabelProps = { result: ReviewResult; offsetX: SharedValue<number> };

/** The tint and label that fade in as the card moves towards `result`. */
export function SwipeLabel({ result, offsetX }: SwipeLabelProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const color = result === "knew" ? "success" : "danger";
  const direction = SWIPE_DIRECTIONS[result];
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(offsetX.get() * direction, [0, SWIPE_DISTANCE], [0, 1], "clamp"),
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.tint,
        { backgroundColor: colors[color] + TINT_ALPHA, borderColor: colors[color] },
        fadeStyle,
      ]}
    >
      <Pill
        text={t(`common.results.${result}`)}
        font="semibold"
        color="onAccent"
        background={color}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tint: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    paddingTop: 9,
    borderRadius: CARD_FACE_RADIUS,
    borderWidth: 2,
    pointerEvents: "none",
  },
});
