import { z } from "zod";

export const SENTENCE_LIMITS = { minLength: 3, maxLength: 300, feedbackLength: 600 } as const;

const verdictSchema = z.enum(["correct", "minorIssues", "incorrect"]);
export type Verdict = z.infer<typeof verdictSchema>;

export const sentenceCheckSchema = z.object({
  id: z.uuid(),
  wordId: z.uuid(),
  sentence: z.string().min(SENTENCE_LIMITS.minLength).max(SENTENCE_LIMITS.maxLength),
  verdict: verdictSchema,
  corrected: z.string().min(1).max(SENTENCE_LIMITS.feedbackLength),
  explanation: z.string().min(1).max(SENTENCE_LIMITS.feedbackLength),
  at: z.iso.datetime(),
});
export type SentenceCheck = z.infer<typeof sentenceCheckSchema>;
