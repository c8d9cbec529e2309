import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { DividedList } from "@/components/divided-list/DividedList";
import { Surface } from "@/components/surface/Surface";

/** A card of rows with a divider between each two. */
export function ListSurface({ children }: { children: ReactNode }) {
  return (
    <Surface style={styles.surface}>
      <DividedList>{children}</DividedList>
    </Surface>
  );
}

const styles = StyleSheet.create({
  surface: { paddingVertical: 2 },
});
