import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useDeferredValue, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import { SectionLabel } from "@/components/section-label/SectionLabel";
import { CARD_GAP, CARD_RADIUS } from "@/constants/spacing";
import { searchWords, type WordListItem } from "@/domain/wordList";
import { useLayout } from "@/hooks/useLayout";
import { useWordFilter } from "@/hooks/useWordList";

import { NoWordsState } from "./NoWordsState";
import { WordRow } from "./WordRow";

export const ADD_BUTTON_SIZE = 58;

const ESTIMATED_ROW_HEIGHT = 66;

export function WordList({ items }: { items: WordListItem[] }) {
  const { t } = useTranslation();
  const { horizontalPadding, bottomPadding } = useLayout();
  const listRef = useRef<LegendListRef>(null);
  // The field shows a keystroke first, and the list follows.
  const filter = useDeferredValue(useWordFilter().filter);
  const result = searchWords(items, filter);

  useEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  if (result.words.length === 0) {
    return <NoWordsState filter={filter} result={result} />;
  }

  const lastId = result.words.at(-1)?.id;
  return (
    <View style={[styles.fill, { marginHorizontal: horizontalPadding }]}>
      <View aria-live="polite" style={styles.count}>
        <SectionLabel>{t("words.count", { count: result.words.length })}</SectionLabel>
      </View>
      <LegendList
        ref={listRef}
        data={result.words}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <WordRow item={item} isLast={item.id === lastId} />}
        extraData={lastId}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        drawDistance={2 * ESTIMATED_ROW_HEIGHT}
        recycleItems
        maintainVisibleContentPosition={false}
        renderScrollComponent={(props) => (
          <ScrollView
            {...props}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
          />
        )}
        contentContainerStyle={{ paddingBottom: bottomPadding + ADD_BUTTON_SIZE + CARD_GAP }}
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  count: { marginHorizontal: 4, marginTop: 4, marginBottom: 8 },
  list: { flex: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
});
