import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { useForm } from "react-hook-form";
import { AccessibilityInfo, Keyboard } from "react-native";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { listRecentSentenceChecks, saveSentenceCheck } from "@/database/sentenceChecks";
import type { SentenceCheck } from "@/domain/sentenceCheck";
import { createSentenceInputSchema } from "@/domain/sentenceInput";
import type { Word } from "@/domain/word";
import { requireApi } from "@/services/apiClient";

import { useAiAvailability } from "./useAiAvailability";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDiscardConfirmation } from "./useDiscardConfirmation";
import { useSetting } from "./useSettings";

const HISTORY_ENTRY_COUNT = 20;

export function useSentenceCheck(word: Word) {
  const { api, clock, createId } = useServices();
  const { database } = useRuntime();
  const isAvailable = useAiAvailability() === "available";
  const installId = useSetting("installId");
  const form = useForm({
    resolver: zodResolver(createSentenceInputSchema(word.english)),
    defaultValues: { sentence: "" },
  });

  const { mutate, data, error, isPending } = useMutation({
    async mutationFn(sentence: string): Promise<SentenceCheck> {
      const request = { installId, word: word.english, sentence };
      const feedback = await requireApi(api).checkSentence(request);
      const at = clock.getNow().toISOString();
      const check = { ...feedback, id: createId(), wordId: word.id, sentence, at };
      await database.write((connection) => saveSentenceCheck(connection, check));
      return check;
    },
    onSuccess(check) {
      form.reset();
      AccessibilityInfo.announceForAccessibility(check.explanation);
    },
  });

  useDiscardConfirmation(form.formState.isDirty && !isPending);

  const submitSentence = form.handleSubmit(({ sentence }) => {
    if (isAvailable) {
      Keyboard.dismiss();
      mutate(sentence);
    }
  });

  return { form, submitSentence, isAvailable, isChecking: isPending, result: data, error };
}

export function useSentenceCheckHistory(wordId: string) {
  return useDatabaseQuery(["sentenceChecks", wordId], (connection) =>
    listRecentSentenceChecks(connection, wordId, HISTORY_ENTRY_COUNT)
  );
}
