import { z } from "zod";

import { levelSchema, partOfSpeechSchema, WORD_LIMITS } from "./word";

/** The form translates these codes. The schemas report one as the `message` of each issue. */
export const WORD_INPUT_ERRORS = [
  "required",
  "tooLong",
  "tooMany",
  "turkishLetter",
  "notEnglish",
  "duplicate",
] as const;
type WordInputError = (typeof WORD_INPUT_ERRORS)[number];

// "ç", "ö" and "ü" are absent because English loanwords use them: façade, Möbius, über.
const TURKISH_ONLY_LETTER_PATTERN = /[ıİğĞşŞ]/;
const ENGLISH_PATTERN = /^[ '-]*[A-Za-zÀ-ÖØ-öø-ÿŒœ][A-Za-zÀ-ÖØ-öø-ÿŒœ '-]*$/;

export function normalizeInput(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[‘’]/g, "'")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

export function findTurkishOnlyLetter(text: string): string | null {
  return TURKISH_ONLY_LETTER_PATTERN.exec(text)?.[0] ?? null;
}

function abortWith(error: WordInputError) {
  return { error, abort: true };
}

function createTextSchema(maxLength: number) {
  return z.string().overwrite(normalizeInput).max(maxLength, abortWith("tooLong"));
}

export const englishInputSchema = createTextSchema(WORD_LIMITS.englishLength)
  .min(1, abortWith("required"))
  .refine((text) => findTurkishOnlyLetter(text) === null, abortWith("turkishLetter"))
  .regex(ENGLISH_PATTERN, abortWith("notEnglish"));

const relatedWordsInputSchema = z
  .array(englishInputSchema)
  .max(WORD_LIMITS.relatedWordCount, abortWith("tooMany"));

/** Normalizes and validates a word, whether the learner typed it or AI fill returned it. */
export const wordInputSchema = z.object({
  english: englishInputSchema,
  partOfSpeech: partOfSpeechSchema.nullable(),
  turkish: createTextSchema(WORD_LIMITS.turkishLength).min(1, abortWith("required")),
  synonyms: relatedWordsInputSchema,
  antonyms: relatedWordsInputSchema,
  example: createTextSchema(WORD_LIMITS.exampleLength),
  exampleTurkish: createTextSchema(WORD_LIMITS.exampleLength),
  level: levelSchema.nullable(),
});
export type WordInput = z.infer<typeof wordInputSchema>;
