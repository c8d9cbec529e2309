import { z } from "zod";

import { type LocalDate, localDateSchema } from "./localDate";
import type { Word } from "./word";

export const BOXES = [1, 2, 3, 4, 5] as const;
export const boxSchema = z.literal(BOXES);
export type Box = z.infer<typeof boxSchema>;

/** A word in this box or a higher one counts as learned. */
export const FIRST_LEARNED_BOX = 2;
export const MIN_EASE = 1.3;
export const DEFAULT_EASE = 2;
export const MAX_EASE = 3;
export const MAX_INTERVAL_DAYS = 120;

export const progressSchema = z.object({
  wordId: z.uuid(),
  state: z.enum(["new", "learning", "setAside"]),
  box: boxSchema,
  ease: z.number().min(MIN_EASE).max(MAX_EASE),
  intervalDays: z.int().min(0).max(MAX_INTERVAL_DAYS),
  /** Has no effect unless `state` is `learning`. */
  dueAt: localDateSchema,
  lastReviewedAt: z.iso.datetime().nullable(),
  lastReviewDate: localDateSchema.nullable(),
  lastLapseDate: localDateSchema.nullable(),
  reviews: z.int().nonnegative(),
  lapses: z.int().nonnegative(),
  consecutiveCorrect: z.int().nonnegative(),
});
export type Progress = z.infer<typeof progressSchema>;

export type Card = { word: Word; progress: Progress };

export function createProgress(wordId: string, today: LocalDate): Progress {
  return {
    wordId,
    state: "new",
    box: 1,
    ease: DEFAULT_EASE,
    intervalDays: 0,
    dueAt: today,
    lastReviewedAt: null,
    lastReviewDate: null,
    lastLapseDate: null,
    reviews: 0,
    lapses: 0,
    consecutiveCorrect: 0,
  };
}

/** Keeps the box and due date, so that `restoreFromSetAside` can return to them. */
export function setAside(progress: Progress): Progress {
  return { ...progress, state: "setAside" };
}

export function restoreFromSetAside(progress: Progress): Progress {
  return { ...progress, state: progress.reviews === 0 ? "new" : "learning" };
}

/** Keeps ease and lapses. A word that was never reviewed stays new. */
export function resetToFirstBox(progress: Progress, today: LocalDate): Progress {
  return {
    ...restoreFromSetAside(progress),
    box: 1,
    intervalDays: 0,
    dueAt: today,
    consecutiveCorrect: 0,
  };
}
