import { type ReactNode, type RefObject, useRef } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { CARD_GAP } from "@/constants/spacing";
import { useLayout } from "@/hooks/useLayout";

import { useFocusedInputScroll } from "./useFocusedInputScroll";

type ScrollContentProps = {
  isCentered?: boolean;
  ref?: RefObject<ScrollView | null>;
  children: ReactNode;
};

/** A scrolling column of cards. */
export function ScrollContent({ isCentered, ref, children }: ScrollContentProps) {
  const { horizontalPadding, bottomPadding } = useLayout();
  const ownRef = useRef<ScrollView>(null);
  const scrollRef = ref ?? ownRef;
  const inputScrollProps = useFocusedInputScroll(scrollRef);
  return (
    <ScrollView
      ref={scrollRef}
      {...inputScrollProps}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding },
        isCentered && styles.centered,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP },
  centered: { justifyContent: "center" },
});
