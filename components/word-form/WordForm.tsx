import { Controller } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { VERBATIM_INPUT_PROPS } from "@/components/app-text-input/AppTextInput";
import { Button } from "@/components/button/Button";
import { Header } from "@/components/header/Header";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Section } from "@/components/section/Section";
import { Surface } from "@/components/surface/Surface";
import { LEVELS, PARTS_OF_SPEECH, type Word, WORD_LIMITS } from "@/domain/word";
import { useWordForm } from "@/hooks/useWordForm";

import { AiFillButton } from "./AiFillButton";
import { ChipsField } from "./ChipsField";
import { EnglishField } from "./EnglishField";
import { FormTextField } from "./FormTextField";
import { OptionField } from "./OptionField";

export function WordForm({ title, initialWord }: { title: string; initialWord: Partial<Word> }) {
  const { t } = useTranslation();
  const { form, wordId, submitForm } = useWordForm(initialWord);
  return (
    <Screen
      header={<Header title={title} />}
      footer={<Button label={t("form.save")} onPress={() => void submitForm()} />}
    >
      <ScrollContent>
        <Surface>
          <EnglishField form={form} wordId={wordId} autoFocus={!initialWord.english} />
          <AiFillButton form={form} />
          <FormTextField
            form={form}
            name="turkish"
            nextName="synonyms"
            lengthLimit={WORD_LIMITS.turkishLength}
            autoCapitalize="none"
          />
        </Surface>
        <Section label={t("form.optional")}>
          <Surface>
            <ChipsField form={form} name="synonyms" nextName="antonyms" />
            <ChipsField form={form} name="antonyms" nextName="example" />
            <FormTextField
              {...VERBATIM_INPUT_PROPS}
              form={form}
              name="example"
              nextName="exampleTurkish"
              lengthLimit={WORD_LIMITS.exampleLength}
              multiline
            />
            <FormTextField
              form={form}
              name="exampleTurkish"
              lengthLimit={WORD_LIMITS.exampleLength}
              multiline
            />
            <Controller
              control={form.control}
              name="partOfSpeech"
              rules={{ deps: ["english"] }}
              render={({ field }) => (
                <OptionField
                  label={t("form.fields.partOfSpeech")}
                  options={PARTS_OF_SPEECH}
                  getOptionText={(option) => t(`partsOfSpeech.${option}`)}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
            <Controller
              control={form.control}
              name="level"
              render={({ field }) => (
                <OptionField
                  label={t("form.fields.level")}
                  options={LEVELS}
                  getOptionText={(option) => option}
                  value={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </Surface>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
