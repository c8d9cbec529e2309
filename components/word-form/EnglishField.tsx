import { router } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { Notice } from "@/components/notice/Notice";
import { SpeakerButton } from "@/components/speaker-button/SpeakerButton";
import { WORD_LIMITS } from "@/domain/word";
import { useHomonyms, type WordFormApi } from "@/hooks/useWordForm";

import { FormTextField } from "./FormTextField";

type EnglishFieldProps = { form: WordFormApi; wordId: string; autoFocus: boolean };

/** The English word, its speaker, and a hint that links to a word with the same spelling. */
export function EnglishField({ form, wordId, autoFocus }: EnglishFieldProps) {
  const { t } = useTranslation();
  const english = useWatch({ control: form.control, name: "english" });
  const [homonym] = useHomonyms(english, wordId);
  return (
    <>
      <FormTextField
        {...VERBATIM_INPUT_PROPS}
        form={form}
        name="english"
        nextName="turkish"
        lengthLimit={WORD_LIMITS.englishLength}
        autoFocus={autoFocus}
        trailing={<SpeakerButton text={english.trim()} style={styles.speaker} />}
      />
      {homonym && (
        <Notice
          message={t("form.homonym", {
            english: homonym.partOfSpeech
              ? `${homonym.english} (${t(`partsOfSpeech.${homonym.partOfSpeech}`)})`
              : homonym.english,
            turkish: homonym.turkish,
          })}
          action={{
            label: t("form.openHomonym"),
            onPress: () => router.push(`/word/${homonym.id}`),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  speaker: { marginRight: -10 },
});
