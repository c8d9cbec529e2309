import { z } from "zod";

/** Android cannot finalize a recording that is stopped right after its start. */
export const MIN_RECORDING_DURATION_MS = 500;
export const MAX_RECORDING_DURATION_MS = 10_000;

/** The learner's saved pronunciation of a word. A word has at most one. */
export const recordingSchema = z.object({
  wordId: z.uuid(),
  url: z.url({ protocol: /^https?$/ }),
  createdAt: z.iso.datetime(),
});
export type Recording = z.infer<typeof recordingSchema>;

/** The name of the local copy. It omits `url`, which an imported backup can set to anything. */
export function getRecordingFileName({ wordId, createdAt }: Recording): string {
  return `${wordId}-${Date.parse(createdAt)}.m4a`;
}
