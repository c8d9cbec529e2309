import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text/AppText";

const VISIBLE_FROM_RATIO = 0.8;

/** Renders nothing until `length` comes near `maxLength`. */
export function CharacterCount({ length, maxLength }: { length: number; maxLength: number }) {
  if (length < maxLength * VISIBLE_FROM_RATIO) {
    return null;
  }
  return (
    <AppText
      variant="caption"
      color={length > maxLength ? "danger" : "textMuted"}
      style={styles.count}
    >
      {`${length}/${maxLength}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  count: { marginLeft: "auto" },
});
