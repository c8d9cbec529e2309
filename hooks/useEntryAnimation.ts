import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/motion";

/** Starts at 0 and animates to `targetValue` once the screen has focus. */
export function useEntryAnimation(targetValue: number): SharedValue<number> {
  const value = useSharedValue(0);
  useFocusEffect(
    useCallback(() => {
      value.set(withTiming(targetValue, { duration: ANIMATION_DURATION_MS }));
    }, [targetValue, value])
  );
  return value;
}
