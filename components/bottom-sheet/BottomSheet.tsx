import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { Button } from "@/components/button/Button";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

type BottomSheetProps = { title: string; onClose: () => void; children: ReactNode };

/** Mounted while open. */
export function BottomSheet({ title, onClose, children }: BottomSheetProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { horizontalPadding, topPadding, bottomPadding } = useLayout();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim, paddingTop: topPadding }]}>
        <Pressable
          role="button"
          aria-label={t("common.close")}
          onPress={onClose}
          style={styles.dismissArea}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.surface,
              paddingHorizontal: horizontalPadding,
              paddingBottom: bottomPadding,
            },
          ]}
        >
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <ScrollView>{children}</ScrollView>
          <Button label={t("common.done")} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1 },
  dismissArea: { flex: 1, minHeight: 24 },
  sheet: {
    flexShrink: 1,
    gap: 10,
    paddingTop: 24,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
});
