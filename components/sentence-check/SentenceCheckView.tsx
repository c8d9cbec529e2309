import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { LayoutChangeEvent, ScrollView } from "react-native";

import { Button } from "@/components/button/Button";
import { Disclosure } from "@/components/disclosure/Disclosure";
import { Header } from "@/components/header/Header";
import { RequestNotice } from "@/components/request-notice/RequestNotice";
import { Screen } from "@/components/screen/Screen";
import { ScrollContent } from "@/components/scroll-content/ScrollContent";
import { Surface } from "@/components/surface/Surface";
import { WordPrompt } from "@/components/word-prompt/WordPrompt";
import type { Word } from "@/domain/word";
import { useSentenceCheck } from "@/hooks/useSentenceCheck";

import { CheckCard } from "./CheckCard";
import { EarlierChecks } from "./EarlierChecks";
import { SentenceField } from "./SentenceField";

export function SentenceCheckView({ word }: { word: Word }) {
  const { t } = useTranslation();
  const { form, submitSentence, isAvailable, isChecking, result, error } = useSentenceCheck(word);
  const scrollRef = useRef<ScrollView>(null);
  const onSubmit = () => void submitSentence();

  // The card also moves while the field above it grows, which must not scroll the field away.
  function scrollToNewResult({ nativeEvent }: LayoutChangeEvent) {
    if (!form.formState.isDirty) {
      scrollRef.current?.scrollTo({ y: nativeEvent.layout.y });
    }
  }

  return (
    <Screen
      header={<Header title={t("sentenceCheck.title")} />}
      footer={
        <>
          <RequestNotice
            error={error}
            failureMessage={t("sentenceCheck.failed")}
            onRetry={onSubmit}
          />
          <Button
            icon="sparkles"
            label={t("sentenceCheck.submit")}
            disabled={!isAvailable}
            isLoading={isChecking}
            onPress={onSubmit}
          />
        </>
      }
    >
      <ScrollContent ref={scrollRef}>
        <Surface>
          <WordPrompt word={word} />
          <SentenceField
            control={form.control}
            english={word.english}
            isEditable={!isChecking}
            onSubmit={onSubmit}
          />
          <Disclosure text={t("sentenceCheck.disclosure")} />
        </Surface>
        {result && <CheckCard key={result.id} check={result} onLayout={scrollToNewResult} />}
        <EarlierChecks wordId={word.id} currentCheckId={result?.id} />
      </ScrollContent>
    </Screen>
  );
}
