import type { Ref } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet } from "react-native";

import { CARD_GAP } from "@/constants/spacing";
import { useLayout } from "@/hooks/useLayout";

type ScrollContentProps = ScrollViewProps & { isCentered?: boolean; ref?: Ref<ScrollView> };

/** A scrolling column of cards. */
export function ScrollContent({ isCentered, ...scrollViewProps }: ScrollContentProps) {
  const { horizontalPadding, bottomPadding } = useLayout();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding },
        isCentered && styles.centered,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP },
  centered: { justifyContent: "center" },
});
