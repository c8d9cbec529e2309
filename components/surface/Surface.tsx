import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_PADDING, CARD_RADIUS } from "@/constants/spacing";
import { useColors } from "@/hooks/useColors";

/** A flat rounded card. */
export function Surface({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return (
    <View style={[styles.surface, { backgroundColor: colors.surface }, style]} {...viewProps} />
  );
}

const styles = StyleSheet.create({
  surface: { borderRadius: CARD_RADIUS, padding: CARD_PADDING, gap: 14 },
});
