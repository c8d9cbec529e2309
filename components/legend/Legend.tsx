import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";

type LegendItem = { label: string; marker: ReactNode };

/** Hidden from screen readers, which get each chart's summary instead. */
export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <View aria-hidden style={styles.legend}>
      {items.map(({ label, marker }) => (
        <View key={label} style={styles.item}>
          {marker}
          <AppText variant="caption" color="textMuted">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function Swatch({ color, opacity }: { color: string; opacity?: number }) {
  return <View style={[styles.swatch, { backgroundColor: color, opacity }]} />;
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: 14, rowGap: 2 },
  item: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
