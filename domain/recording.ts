import { z } from "zod";

export const MAX_RECORDING_DURATION_MS = 10_000;

/** The learner's saved pronunciation of a word. A word has at most one. */
export const recordingSchema = z.object({
  wordId: z.uuid(),
  url: z.url({ protocol: /^https?$/ }),
  createdAt: z.iso.datetime(),
});
export type Recording = z.infer<typeof recordingSchema>;
