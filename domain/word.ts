import { z } from "zod";

export const LEVELS = ["A1", "A2", "B1", "B2", "C1", "C2"] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const PARTS_OF_SPEECH = [
  "noun",
  "verb",
  "adjective",
  "adverb",
  "preposition",
  "conjunction",
  "phrase",
] as const;
export const partOfSpeechSchema = z.enum(PARTS_OF_SPEECH);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

export const WORD_LIMITS = {
  englishLength: 60,
  turkishLength: 120,
  exampleLength: 200,
  relatedWordCount: 8,
} as const;

const englishSchema = z.string().min(1).max(WORD_LIMITS.englishLength);
const relatedWordsSchema = z.array(englishSchema).max(WORD_LIMITS.relatedWordCount);

export const wordSchema = z.object({
  id: z.uuid(),
  english: englishSchema,
  partOfSpeech: partOfSpeechSchema.nullable(),
  turkish: z.string().min(1).max(WORD_LIMITS.turkishLength),
  synonyms: relatedWordsSchema,
  antonyms: relatedWordsSchema,
  example: z.string().max(WORD_LIMITS.exampleLength),
  exampleTurkish: z.string().max(WORD_LIMITS.exampleLength),
  level: levelSchema.nullable(),
  source: z.enum(["pack", "own"]),
  packId: levelSchema.nullable(),
  /** Teaching order within a pack, or insertion order among own words. */
  sortIndex: z.int().nonnegative(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Word = z.infer<typeof wordSchema>;

/** Two words are duplicates when this key and their part of speech are equal. */
export function toEnglishKey(english: string): string {
  return english.toLowerCase();
}
