import { z } from "zod";

import { createDayActivity, type DayActivity } from "./dayActivity";
import { type LocalDate, localDateSchema } from "./localDate";
import { boxSchema, type Progress, setAside } from "./progress";
import { type ReviewResult, scheduleReview } from "./scheduler";
import { recordStudyDay, type Streak } from "./streak";

export const reviewLogSchema = z.object({
  id: z.uuid(),
  wordId: z.uuid(),
  at: z.iso.datetime(),
  localDate: localDateSchema,
  result: z.enum(["knew", "forgot", "setAside"]),
  boxBefore: boxSchema,
  boxAfter: boxSchema,
});
export type ReviewLog = z.infer<typeof reviewLogSchema>;

export type AnswerResult = ReviewLog["result"];
export type Answer = Omit<ReviewLog, "boxBefore" | "boxAfter">;

/** Everything that an answer reads. `activity` is that of the answer's date. */
export type AnswerState = { progress: Progress; activity: DayActivity; streak: Streak };

export type AnswerOutcome = {
  before: AnswerState;
  /** A part that the answer does not change is the same object as in `before`. */
  after: AnswerState;
  log: ReviewLog;
  /** The missed day that this answer covered with a freeze. */
  frozenActivity: DayActivity | null;
};

export function computeAnswerOutcome(before: AnswerState, answer: Answer): AnswerOutcome {
  const { result, localDate: today, at: reviewedAt } = answer;
  const boxBefore = before.progress.box;
  if (result === "setAside") {
    return {
      before,
      after: { ...before, progress: setAside(before.progress) },
      log: { ...answer, boxBefore, boxAfter: boxBefore },
      frozenActivity: null,
    };
  }

  const progress = scheduleReview(before.progress, { result, today, reviewedAt });
  const { streak, frozenDate } = recordStudyDay(before.streak, today);
  return {
    before,
    after: { progress, streak, activity: addReviewToActivity(before, result, today) },
    log: { ...answer, boxBefore, boxAfter: progress.box },
    frozenActivity: frozenDate ? { ...createDayActivity(frozenDate), freezeUsed: true } : null,
  };
}

function addReviewToActivity(
  before: AnswerState,
  result: ReviewResult,
  today: LocalDate
): DayActivity {
  const { progress, activity } = before;
  const isRecallAttempt = progress.lastReviewDate !== null && progress.lastReviewDate < today;
  return {
    ...activity,
    studied: true,
    reviews: activity.reviews + 1,
    forgotCount: activity.forgotCount + Number(result === "forgot"),
    newLearned: activity.newLearned + Number(progress.state === "new"),
    recallAttemptCount: activity.recallAttemptCount + Number(isRecallAttempt),
    recallSuccessCount: activity.recallSuccessCount + Number(isRecallAttempt && result === "knew"),
  };
}
