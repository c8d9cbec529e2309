import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { CharacterCount } from "@/components/character-count/CharacterCount";
import { TextField } from "@/components/text-field/TextField";
import { SENTENCE_LIMITS } from "@/domain/sentenceCheck";
import { SENTENCE_INPUT_ERRORS } from "@/domain/sentenceInput";

type SentenceFieldProps = {
  control: Control<{ sentence: string }>;
  english: string;
  isEditable: boolean;
  onSubmit: () => void;
};

export function SentenceField({ control, english, isEditable, onSubmit }: SentenceFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: "sentence" });
  const { ref, value, onChange, onBlur } = field;
  const error = SENTENCE_INPUT_ERRORS.find((code) => code === fieldState.error?.message);
  return (
    <View style={styles.field}>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        ref={ref}
        label={t("sentenceCheck.field")}
        placeholder={t("sentenceCheck.placeholder")}
        value={value}
        error={error && t(`sentenceCheck.errors.${error}`, { ...SENTENCE_LIMITS, english })}
        onChangeText={onChange}
        onBlur={onBlur}
        editable={isEditable}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={onSubmit}
        style={styles.input}
      />
      <CharacterCount length={value.trim().length} maxLength={SENTENCE_LIMITS.maxLength} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  input: { minHeight: 84, textAlignVertical: "top" },
});
