import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/chip/Chip";
import { BOXES } from "@/domain/progress";
import { toggleItem } from "@/domain/toggleItem";
import { LEVELS } from "@/domain/word";
import type { WordStatus } from "@/domain/wordCounts";
import { useFormat } from "@/hooks/useFormat";
import { useLayout } from "@/hooks/useLayout";
import { useWordFilter } from "@/hooks/useWordList";

import { MultiSelectChip } from "./MultiSelectChip";

export function WordFilterBar() {
  const { t } = useTranslation();
  const { formatStatus } = useFormat();
  const { horizontalPadding } = useLayout();
  const { filter, updateFilter } = useWordFilter();

  // Stats can select the last chip, which is off screen on a small phone.
  const scrollRef = useRef<ScrollView>(null);
  const isSetAsideSelected = filter.statuses.includes("setAside");
  useEffect(() => {
    if (isSetAsideSelected) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isSetAsideSelected]);

  function toggleStatus(status: WordStatus) {
    updateFilter({ statuses: toggleItem(filter.statuses, status) });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      nestedScrollEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={[styles.chips, { paddingHorizontal: horizontalPadding }]}
    >
      <MultiSelectChip
        title={t("words.filters.box")}
        options={[...BOXES, "new" as const].map((status) => ({
          name: formatStatus(status),
          isSelected: filter.statuses.includes(status),
          onToggle: () => toggleStatus(status),
        }))}
      />
      <MultiSelectChip
        title={t("words.filters.level")}
        options={LEVELS.map((level) => ({
          name: level,
          detail: t(`levels.${level}`),
          isSelected: filter.levels.includes(level),
          onToggle: () => updateFilter({ levels: toggleItem(filter.levels, level) }),
        }))}
      />
      <Chip
        text={t("words.filters.own")}
        background="surface"
        isSelected={filter.isOwnOnly}
        onPress={() => updateFilter({ isOwnOnly: !filter.isOwnOnly })}
      />
      <Chip
        text={formatStatus("setAside")}
        background="surface"
        isSelected={isSetAsideSelected}
        onPress={() => toggleStatus("setAside")}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6 },
});
