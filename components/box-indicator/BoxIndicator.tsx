import { StyleSheet, View } from "react-native";

import { type Box, BOXES } from "@/domain/progress";
import { useColors } from "@/hooks/useColors";

/** Five segments, filled up to `box`. Decorative. */
export function BoxIndicator({ box }: { box: Box }) {
  const colors = useColors();
  return (
    <View style={styles.indicator}>
      {BOXES.map((segment) => (
        <View
          key={segment}
          style={[
            styles.segment,
            { backgroundColor: segment <= box ? colors[`box${box}`] : colors.inset },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: { flexDirection: "row", gap: 3 },
  segment: { width: 7, height: 14, borderRadius: 3 },
});
