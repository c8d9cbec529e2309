import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";

/** The question that an onboarding step asks. */
export function Introduction({ title, message }: { title: string; message: string }) {
  return (
    <View style={styles.introduction}>
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 4, marginBottom: 4 },
});
