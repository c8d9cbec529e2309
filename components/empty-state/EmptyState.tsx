import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Button, type ButtonProps } from "@/components/button/Button";
import { CardBox } from "@/components/card-box/CardBox";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";

type EmptyStateProps = { title: string; message?: string; action?: ButtonProps };

/** Fills its parent with an empty card box, a sentence and an action. */
export function EmptyState({ title, message, action }: EmptyStateProps) {
  return (
    <ScrollContent isCentered>
      <View style={styles.content}>
        <CardBox box={1} cardCount={0} width={84} />
        <AppText variant="heading" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        {message && (
          <AppText color="textMuted" isCentered>
            {message}
          </AppText>
        )}
        {action && <Button style={styles.action} {...action} />}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  // The negative margin removes the space that the box keeps for cards.
  content: {
    alignItems: "center",
    gap: 6,
    marginTop: -28,
    paddingHorizontal: 12,
    paddingBottom: 56,
  },
  title: { marginTop: 12 },
  action: { marginTop: 14, minWidth: 180, maxWidth: "100%" },
});
