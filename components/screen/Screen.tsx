import type { ReactNode } from "react";
import { KeyboardAvoidingView, StyleSheet, View } from "react-native";

import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

type ScreenProps = {
  header?: ReactNode;
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
};

/** The frame of a route. `children` fill the width and apply their own horizontal padding. */
export function Screen({ header, children, footer }: ScreenProps) {
  const colors = useColors();
  const { topPadding, bottomPadding, horizontalPadding } = useLayout();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, so the footer no longer needs that inset.
      keyboardVerticalOffset={footer ? FOOTER_GAP - bottomPadding : 0}
      style={[styles.fill, { backgroundColor: colors.canvas, paddingTop: topPadding }]}
    >
      {header && <View style={{ paddingHorizontal: horizontalPadding }}>{header}</View>}
      <View style={styles.fill}>{children}</View>
      {footer && (
        <View
          style={[
            styles.footer,
            { paddingHorizontal: horizontalPadding, paddingBottom: bottomPadding },
          ]}
        >
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const FOOTER_GAP = 8;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: FOOTER_GAP, paddingTop: FOOTER_GAP },
});
