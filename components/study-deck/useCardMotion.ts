import { useEffect } from "react";
import { useWindowDimensions } from "react-native";
import { Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { ANIMATION_DURATION_MS } from "@/constants/motion";
import type { AnswerResult } from "@/domain/answer";
import type { ReviewResult } from "@/domain/scheduler";

export const SWIPE_DISTANCE = 96;
export const SWIPE_DIRECTIONS: Record<AnswerResult, number> = { knew: 1, forgot: -1, setAside: 0 };

/** A flick counts as the distance that it would cover in this time. */
const FLICK_SECONDS = 0.08;
const ACTIVATION_DISTANCE = 14;
const DEGREES_PER_POINT = 0.04;
const TIMING = { duration: ANIMATION_DURATION_MS };

type CardMotionOptions = {
  isRevealed: boolean;
  isInert: boolean;
  exitResult: AnswerResult | undefined;
  /** Resolves to false when the answer was not recorded, which returns the card. */
  onSwipe: (result: ReviewResult) => Promise<boolean>;
};

/** A face that is turned away is transparent, which needs no `backfaceVisibility` support. */
function getFaceStyle(degrees: number) {
  "worklet";
  return {
    opacity: Math.abs(degrees) < 90 ? 1 : 0,
    transform: [{ perspective: 1400 }, { rotateY: `${degrees}deg` }],
  };
}

/** The flip, the swipe and the exit of one card. All of them run on the UI thread. */
export function useCardMotion({ isRevealed, isInert, exitResult, onSwipe }: CardMotionOptions) {
  const { width } = useWindowDimensions();
  const flipDegrees = useSharedValue(0);
  const offsetX = useSharedValue(0);
  const setAsideRatio = useSharedValue(0);

  useEffect(() => {
    flipDegrees.set(withTiming(isRevealed ? 180 : 0, TIMING));
  }, [flipDegrees, isRevealed]);

  useEffect(() => {
    offsetX.set(withTiming(exitResult ? SWIPE_DIRECTIONS[exitResult] * width * 1.25 : 0, TIMING));
    setAsideRatio.set(withTiming(Number(exitResult === "setAside"), TIMING));
  }, [exitResult, offsetX, setAsideRatio, width]);

  async function submitSwipe(result: ReviewResult) {
    if (!(await onSwipe(result))) {
      offsetX.set(withTiming(0, TIMING));
    }
  }

  const gesture = Gesture.Pan()
    .withTestId(isInert ? "inertCard" : "cardSwipe")
    .enabled(isRevealed && !isInert)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const distance = event.translationX + event.velocityX * FLICK_SECONDS;
      const isReversed = distance * event.translationX < 0;
      if (isCompleted && !isReversed && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(submitSwipe, distance > 0 ? "knew" : "forgot");
      } else {
        offsetX.set(withTiming(0, TIMING));
      }
    });

  const cardStyle = useAnimatedStyle(() => ({
    opacity: 1 - setAsideRatio.get(),
    transform: [
      { translateX: offsetX.get() },
      { translateY: setAsideRatio.get() * 120 },
      { rotate: `${offsetX.get() * DEGREES_PER_POINT}deg` },
    ],
  }));
  const frontStyle = useAnimatedStyle(() => getFaceStyle(flipDegrees.get()));
  const backStyle = useAnimatedStyle(() => getFaceStyle(flipDegrees.get() - 180));

  return { gesture, offsetX, cardStyle, frontStyle, backStyle };
}
