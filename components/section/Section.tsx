import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { SectionLabel } from "@/components/section-label/SectionLabel";

type SectionProps = { label: string; note?: string; children: ReactNode };

/** A labelled group of cards on the canvas. */
export function Section({ label, note, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <SectionLabel style={styles.text}>{label}</SectionLabel>
      {children}
      {note && (
        <AppText variant="caption" color="textMuted" style={styles.text}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8, marginTop: 8 },
  text: { marginHorizontal: 4 },
});
