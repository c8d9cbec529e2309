import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { IconButton } from "@/components/icon-button/IconButton";
import { Touchable } from "@/components/touchable/Touchable";
import { CARD_GAP, PILL_RADIUS } from "@/constants/spacing";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { useColors } from "@/hooks/useColors";
import { useLayout } from "@/hooks/useLayout";

export const TAB_NAMES = ["index", "words", "chat", "stats"] as const;

/** A tab's share of the width is the length of its label plus this. */
const TAB_PADDING_LETTER_COUNT = 5;

type TabBarProps = { selectedIndex: number; onSelect: (name: string) => void };

export function TabBar({ selectedIndex, onSelect }: TabBarProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { horizontalPadding, topPadding, isNarrow } = useLayout();
  return (
    <View style={[styles.bar, { paddingHorizontal: horizontalPadding, paddingTop: topPadding }]}>
      <View style={styles.titleRow}>
        <AppText variant="title" role="heading" style={styles.title}>
          {t("common.appName")}
        </AppText>
        <IconButton
          icon="packs"
          label={t("packs.title")}
          onPress={() => router.navigate("/packs")}
        />
        <IconButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => router.navigate("/settings")}
        />
      </View>
      <View role="tablist" style={[styles.tabs, { backgroundColor: colors.inset }]}>
        {TAB_NAMES.map((name, index) => {
          const isSelected = index === selectedIndex;
          return (
            <Touchable
              key={name}
              role="tab"
              label={t(`tabs.${name}`)}
              aria-selected={isSelected}
              onPress={() => {
                Keyboard.dismiss();
                onSelect(name);
              }}
              style={[styles.tab, { flex: t(`tabs.${name}`).length + TAB_PADDING_LETTER_COUNT }]}
            >
              <View style={[styles.pill, isSelected && { backgroundColor: colors.surface }]}>
                <AppText
                  variant={isNarrow ? "caption" : "subhead"}
                  font={isSelected ? "semibold" : "regular"}
                  color={isSelected ? "text" : "textMuted"}
                  isCentered
                  numberOfLines={1}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                >
                  {t(`tabs.${name}`)}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingBottom: CARD_GAP },
  titleRow: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  title: { flex: 1 },
  tabs: { flexDirection: "row", borderRadius: PILL_RADIUS, paddingHorizontal: 4 },
  tab: { paddingVertical: 4 },
  pill: { minHeight: 38, justifyContent: "center", borderRadius: PILL_RADIUS },
});
