import { z } from "zod";

import { sentenceCheckSchema } from "@/domain/sentenceCheck";
import { wordSchema } from "@/domain/word";

import { installIdSchema } from "./common";

export const checkRequestSchema = z.object({
  installId: installIdSchema,
  word: wordSchema.shape.english,
  sentence: z.string().trim().pipe(sentenceCheckSchema.shape.sentence),
});
export type CheckRequest = z.infer<typeof checkRequestSchema>;

export const checkResponseSchema = sentenceCheckSchema.pick({
  verdict: true,
  corrected: true,
  explanation: true,
});
export type CheckResponse = z.infer<typeof checkResponseSchema>;
