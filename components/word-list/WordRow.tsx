import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text/AppText";
import { BoxIndicator } from "@/components/box-indicator/BoxIndicator";
import { Divider } from "@/components/divider/Divider";
import { ListRow } from "@/components/list-row/ListRow";
import { CARD_PADDING, CARD_RADIUS } from "@/constants/spacing";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { getWordStatus } from "@/domain/wordCounts";
import type { WordListItem } from "@/domain/wordList";
import { useColors } from "@/hooks/useColors";
import { useFormat } from "@/hooks/useFormat";

export function WordRow({ item, isLast }: { item: WordListItem; isLast: boolean }) {
  const colors = useColors();
  const statusText = useFormat().formatStatus(getWordStatus(item));
  return (
    <View style={[styles.row, isLast && styles.lastRow, { backgroundColor: colors.surface }]}>
      <ListRow
        label={`${item.english}, ${item.turkish}, ${statusText}`}
        title={item.english}
        titleFont="semibold"
        subtitle={item.turkish}
        onPress={() => router.navigate(`/word/${item.id}`)}
        trailing={
          item.state === "learning" ? (
            <BoxIndicator box={item.box} />
          ) : (
            <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {statusText}
            </AppText>
          )
        }
      />
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING },
  lastRow: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
