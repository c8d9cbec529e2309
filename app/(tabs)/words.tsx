import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/icon-button/IconButton";
import { QueryView } from "@/components/query-view/QueryView";
import { SearchField } from "@/components/search-field/SearchField";
import { WordFilterBar } from "@/components/word-filter-bar/WordFilterBar";
import { ADD_BUTTON_SIZE, WordList } from "@/components/word-list/WordList";
import { useLayout } from "@/hooks/useLayout";
import { useWordListItems } from "@/hooks/useWordList";

export default function WordsScreen() {
  const { t } = useTranslation();
  const { horizontalPadding, bottomPadding } = useLayout();
  const itemsQuery = useWordListItems();
  return (
    <View style={styles.screen}>
      <View style={{ paddingHorizontal: horizontalPadding }}>
        <SearchField />
      </View>
      <WordFilterBar />
      <QueryView query={itemsQuery}>{(items) => <WordList items={items} />}</QueryView>
      <IconButton
        icon="add"
        label={t("common.addWord")}
        color="onAccent"
        background="accent"
        size={ADD_BUTTON_SIZE}
        onPress={() => router.navigate("/word/new")}
        style={[styles.addButton, { right: horizontalPadding, bottom: bottomPadding }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 6 },
  addButton: { position: "absolute", boxShadow: "0 4px 12px rgba(26, 22, 17, 0.3)" },
});
