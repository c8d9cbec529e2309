import { z } from "zod";

import { englishInputSchema, wordInputSchema } from "@/domain/wordInput";

import { installIdSchema } from "./common";

export const fillRequestSchema = z.object({
  installId: installIdSchema,
  word: englishInputSchema,
});
export type FillRequest = z.infer<typeof fillRequestSchema>;

export const fillResponseSchema = wordInputSchema
  .pick({ turkish: true, synonyms: true, antonyms: true, example: true, partOfSpeech: true })
  .extend({ exampleTurkish: wordInputSchema.shape.exampleTurkish.default("") });
export type FillResponse = z.infer<typeof fillResponseSchema>;
