import { useMutation } from "@tanstack/react-query";

import { useServices } from "@/contexts/ServicesContext";
import { toEnglishKey } from "@/domain/word";
import { fillEmptyFields } from "@/domain/wordForm";
import { normalizeInput } from "@/domain/wordInput";
import { requireApi } from "@/services/apiClient";

import { useSetting } from "./useSettings";
import type { WordFormApi } from "./useWordForm";

const FILLED_FIELDS = [
  "partOfSpeech",
  "turkish",
  "synonyms",
  "antonyms",
  "example",
  "exampleTurkish",
] as const;

export function useAiFill(form: WordFormApi) {
  const { api } = useServices();
  const installId = useSetting("installId");
  const getEnglish = () => normalizeInput(form.getValues("english"));

  const { mutate, isPending, error } = useMutation({
    mutationFn: (word: string) => requireApi(api).fillWord({ installId, word }),
    onSuccess(suggestion, word) {
      if (toEnglishKey(word) === toEnglishKey(getEnglish())) {
        const values = fillEmptyFields(form.getValues(), suggestion);
        for (const field of FILLED_FIELDS) {
          form.setValue(field, values[field], { shouldDirty: true, shouldValidate: true });
        }
      }
    },
  });

  async function fillForm() {
    if (await form.trigger("english", { shouldFocus: true })) {
      mutate(getEnglish());
    }
  }

  return { fillForm, isFilling: isPending, error };
}
