import { z } from "zod";

import { containsWord } from "./inflection";
import { SENTENCE_LIMITS } from "./sentenceCheck";
import { normalizeInput } from "./wordInput";

/** The form translates these codes. The schema reports one as the `message` of its issue. */
export const SENTENCE_INPUT_ERRORS = ["tooShort", "tooLong", "missingWord"] as const;

export function createSentenceInputSchema(english: string) {
  return z.object({
    sentence: z
      .string()
      .overwrite(normalizeInput)
      .min(SENTENCE_LIMITS.minLength, { error: "tooShort", abort: true })
      .max(SENTENCE_LIMITS.maxLength, { error: "tooLong", abort: true })
      .refine((sentence) => containsWord(sentence, english), "missingWord"),
  });
}
