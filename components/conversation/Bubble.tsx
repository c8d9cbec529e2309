import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_RADIUS } from "@/constants/spacing";
import type { ChatMessage } from "@/domain/chat";
import { useColors } from "@/hooks/useColors";

const TAIL_RADIUS = 6;

type BubbleProps = ViewProps & { speaker: ChatMessage["role"] };

export function Bubble({ speaker, style, ...viewProps }: BubbleProps) {
  const colors = useColors();
  const backgroundColor = speaker === "user" ? colors.inset : colors.surface;
  return (
    <View style={[styles.bubble, styles[speaker], { backgroundColor }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: "82%",
    borderRadius: CARD_RADIUS,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  user: { marginLeft: "auto", borderBottomRightRadius: TAIL_RADIUS },
  assistant: { borderBottomLeftRadius: TAIL_RADIUS },
});
