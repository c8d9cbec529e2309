import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { Chip } from "@/components/chip/Chip";
import { TextField } from "@/components/text-field/TextField";
import { WORD_LIMITS } from "@/domain/word";
import { changeDraft, commitDraft, wordFormSchema, type WordFormValues } from "@/domain/wordForm";
import type { WordFormApi } from "@/hooks/useWordForm";

import { useInputErrorText } from "./useInputErrorText";

type ChipsFieldProps = {
  form: WordFormApi;
  name: "synonyms" | "antonyms";
  nextName: keyof WordFormValues;
};

/** A comma or the return key adds a chip. The return key on an empty input moves on. */
export function ChipsField({ form, name, nextName }: ChipsFieldProps) {
  const { t } = useTranslation();
  const getErrorText = useInputErrorText();
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  const { items, draft } = value;
  // The form nests an error under the index of its chip, so the first issue is read directly.
  const issue = wordFormSchema.shape[name].safeParse(value).error?.issues[0];

  function removeChip(item: string) {
    onChange({ draft, items: items.filter((other) => other !== item) });
  }

  const chips = items.length > 0 && (
    <View style={styles.chips}>
      {items.map((item, index) => (
        <Chip
          key={index}
          text={item}
          label={t("form.removeChip", { item })}
          trailingIcon="close"
          onPress={() => removeChip(item)}
        />
      ))}
    </View>
  );
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      ref={ref}
      label={t(`form.fields.${name}`)}
      placeholder={t("form.chipPlaceholder")}
      header={chips}
      value={draft}
      error={getErrorText(issue?.message, [...items, draft].join(), WORD_LIMITS.englishLength)}
      onChangeText={(text) => onChange(changeDraft(value, text))}
      onBlur={() => onChange(commitDraft(value))}
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={() =>
        draft === "" ? form.setFocus(nextName) : onChange(commitDraft(value))
      }
    />
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginTop: 4,
    marginHorizontal: -4,
  },
});
