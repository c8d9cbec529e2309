import { useTranslation } from "react-i18next";

import { WORD_LIMITS } from "@/domain/word";
import { findTurkishOnlyLetter, WORD_INPUT_ERRORS } from "@/domain/wordInput";

/** Returns a function that translates the `message` of a form error about `text`. */
export function useInputErrorText() {
  const { t } = useTranslation();
  return (message: string | undefined, text: string, maxLength: number) => {
    const error = WORD_INPUT_ERRORS.find((candidate) => candidate === message);
    return (
      error &&
      t(`form.errors.${error}`, {
        maxLength,
        maxCount: WORD_LIMITS.relatedWordCount,
        letter: findTurkishOnlyLetter(text.normalize("NFC")),
      })
    );
  };
}
