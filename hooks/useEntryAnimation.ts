import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { type SharedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/motion";

/** Starts at 0 and animates to `targetValue` once the screen has focus. */
export function useEntryAnimation(targetValue: number): SharedValue<number> {
  const isFocused = useIsFocused();
  const value = useSharedValue(0);
  useEffect(() => {
    if (isFocused) {
      value.set(withTiming(targetValue, { duration: ANIMATION_DURATION_MS }));
    }
  }, [isFocused, targetValue, value]);
  return value;
}
