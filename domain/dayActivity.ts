import { z } from "zod";

import { type LocalDate, localDateSchema } from "./localDate";

const countSchema = z.int().nonnegative();

export const dayActivitySchema = z.object({
  date: localDateSchema,
  reviews: countSchema,
  forgotCount: countSchema,
  /** Words that got their first review on this date. */
  newLearned: countSchema,
  /** The day's first answers to words that were started on an earlier date. */
  recallAttemptCount: countSchema,
  recallSuccessCount: countSchema,
  studied: z.boolean(),
  freezeUsed: z.boolean(),
});
export type DayActivity = z.infer<typeof dayActivitySchema>;

export function createDayActivity(date: LocalDate): DayActivity {
  return {
    date,
    reviews: 0,
    forgotCount: 0,
    newLearned: 0,
    recallAttemptCount: 0,
    recallSuccessCount: 0,
    studied: false,
    freezeUsed: false,
  };
}

export function getNewWordQuota(activity: DayActivity, newPerDay: number): number {
  return Math.max(newPerDay - activity.newLearned, 0);
}
