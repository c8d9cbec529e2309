import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";

import { useRuntime } from "@/contexts/RuntimeContext";
import { useServices } from "@/contexts/ServicesContext";
import { saveOwnWord } from "@/database/ownWords";
import { listActiveWordsByEnglish } from "@/database/words";
import type { Word } from "@/domain/word";
import { toWordFormValues, wordFormSchema, type WordFormValues } from "@/domain/wordForm";
import { normalizeInput, type WordInput } from "@/domain/wordInput";
import { EMPTY_WORD_FILTER } from "@/domain/wordList";

import { goBack } from "./goBack";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDialogs } from "./useDialogs";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

export type WordFormApi = UseFormReturn<WordFormValues, unknown, WordInput>;

/** Edits `initialWord` if it has an id, and adds a word otherwise. */
export function useWordForm(initialWord: Partial<Word>) {
  const services = useServices();
  const { database, wordFilterStore } = useRuntime();
  const { showSaveError } = useDialogs();
  // One id for the life of the form makes a repeated save an update.
  const [wordId] = useState(() => initialWord.id ?? services.createId());
  const [isSaved, setIsSaved] = useState(false);
  const form: WordFormApi = useForm({
    resolver: zodResolver(wordFormSchema),
    defaultValues: toWordFormValues(initialWord),
    mode: "onChange",
  });

  useDiscardConfirmation(form.formState.isDirty && !isSaved);

  // Leaves after the render that disables the discard confirmation.
  useEffect(() => {
    if (isSaved) {
      goBack();
    }
  }, [isSaved]);

  const submitForm = form.handleSubmit(async (input) => {
    try {
      const result = await database.write((connection) =>
        saveOwnWord(connection, wordId, input, services.clock.getNow())
      );
      if (result === "duplicate") {
        form.setError("english", { message: "duplicate" }, { shouldFocus: true });
      } else {
        if (!initialWord.id) {
          // The current filter could hide the new word, or a long list could bury it.
          wordFilterStore.setState({ ...EMPTY_WORD_FILTER, isOwnOnly: true });
        }
        setIsSaved(true);
      }
    } catch (error) {
      showSaveError(error);
    }
  });

  return { form, wordId, submitForm };
}

/** Returns the active words other than `wordId` that are spelled `english`. */
export function useHomonyms(english: string, wordId: string) {
  const { data } = useDatabaseQuery(["homonyms", english], (connection) =>
    listActiveWordsByEnglish(connection, normalizeInput(english))
  );
  return (data ?? []).filter((word) => word.id !== wordId);
}
