import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppTextInput, VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { IconButton } from "@/components/icon-button/IconButton";
import { Icon } from "@/components/icon/Icon";
import { FIELD_RADIUS } from "@/constants/spacing";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { WORD_LIMITS } from "@/domain/word";
import { useColors } from "@/hooks/useColors";
import { useWordFilter } from "@/hooks/useWordList";

export function SearchField() {
  const { t } = useTranslation();
  const colors = useColors();
  const { filter, updateFilter } = useWordFilter();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={22} />
      <AppTextInput
        {...VERBATIM_INPUT_PROPS}
        label={t("words.search")}
        placeholder={t("words.search")}
        value={filter.query}
        onChangeText={(query) => updateFilter({ query })}
        maxLength={WORD_LIMITS.turkishLength}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        enterKeyHint="search"
      />
      {filter.query !== "" && (
        <IconButton
          icon="close"
          label={t("words.clearSearch")}
          onPress={() => updateFilter({ query: "" })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 50,
    borderRadius: FIELD_RADIUS,
    paddingLeft: 14,
    paddingRight: 4,
  },
});
