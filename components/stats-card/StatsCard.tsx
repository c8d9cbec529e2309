import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Surface } from "@/components/surface/Surface";

type StatsCardProps = { title: string; note?: string; action?: ReactNode; children: ReactNode };

export function StatsCard({ title, note, action, children }: StatsCardProps) {
  return (
    <Surface style={styles.card}>
      <View style={[styles.header, action !== undefined && styles.headerWithAction]}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {note && (
          <AppText variant="caption" color="textMuted">
            {note}
          </AppText>
        )}
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 8,
  },
  headerWithAction: { rowGap: 10 },
  title: { maxWidth: "100%" },
  action: { marginVertical: -8 },
});
