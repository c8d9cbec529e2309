import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { CARD_GAP } from "@/constants/spacing";
import { useColors } from "@/hooks/useColors";

import { Bubble } from "./Bubble";

const FADE_DURATION_MS = 450;
const DOT_DELAYS_MS = [0, 150, 300];

export function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Bubble
        speaker="assistant"
        accessible
        role="progressbar"
        aria-label={t("chat.typing")}
        style={styles.bubble}
      >
        {DOT_DELAYS_MS.map((delayMs) => (
          <Dot key={delayMs} delayMs={delayMs} />
        ))}
      </Bubble>
    </View>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0.3, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.textMuted }, fadeStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", paddingBottom: CARD_GAP },
  bubble: { flexDirection: "row", alignItems: "center", gap: 5, height: 44 },
  dot: { width: 7, height: 7, borderRadius: 3.5 },
});
