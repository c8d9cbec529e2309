import {
  type Answer,
  type AnswerOutcome,
  type AnswerState,
  computeAnswerOutcome,
} from "@/domain/answer";
import { createDayActivity } from "@/domain/dayActivity";

import type { SqlConnection } from "./connection";
import { getDayActivity, saveDayActivity } from "./dayActivities";
import { getProgress, saveProgress } from "./progress";
import { deleteReviewLog, saveReviewLog } from "./reviewLogs";
import { getStreak, saveStreak } from "./streak";

export async function recordAnswer(
  connection: SqlConnection,
  answer: Answer
): Promise<AnswerOutcome> {
  // The reads overlap their native round trips. Writes must not: one could outlive a rollback.
  const [progress, activity, streak] = await Promise.all([
    getProgress(connection, answer.wordId),
    getDayActivity(connection, answer.localDate),
    getStreak(connection),
  ]);
  const before = { progress, activity, streak };
  const outcome = computeAnswerOutcome(before, answer);
  await saveChangedState(connection, before, outcome.after);
  await saveReviewLog(connection, outcome.log);
  if (outcome.frozenActivity) {
    await saveDayActivity(connection, outcome.frozenActivity);
  }
  return outcome;
}

/** `outcome` must belong to the most recent answer that is not undone. */
export async function undoAnswer(connection: SqlConnection, outcome: AnswerOutcome): Promise<void> {
  await saveChangedState(connection, outcome.after, outcome.before);
  await deleteReviewLog(connection, outcome.log);
  if (outcome.frozenActivity) {
    await saveDayActivity(connection, createDayActivity(outcome.frozenActivity.date));
  }
}

async function saveChangedState(connection: SqlConnection, stored: AnswerState, next: AnswerState) {
  await saveProgress(connection, next.progress);
  if (next.activity !== stored.activity) {
    await saveDayActivity(connection, next.activity);
  }
  if (next.streak !== stored.streak) {
    await saveStreak(connection, next.streak);
  }
}
