import { z } from "zod";

import { levelSchema, partOfSpeechSchema, wordSchema } from "./word";

export const packSchema = z.object({
  id: levelSchema,
  level: levelSchema,
  wordCount: z.int().nonnegative(),
  active: z.boolean(),
});
export type Pack = z.infer<typeof packSchema>;

/** One element of a file in `assets/packs`. */
export const packEntrySchema = wordSchema
  .pick({
    id: true,
    english: true,
    turkish: true,
    synonyms: true,
    antonyms: true,
    example: true,
    exampleTurkish: true,
  })
  .extend({ partOfSpeech: partOfSpeechSchema });
export type PackEntry = z.infer<typeof packEntrySchema>;
