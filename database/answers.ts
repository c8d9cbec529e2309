import {
  type Answer,
  type AnswerOutcome,
  type AnswerState,
  computeAnswerOutcome,
} from "@/domain/answer";
import { createDayActivity } from "@/domain/dayActivity";
import type { LocalDate } from "@/domain/localDate";
import { EMPTY_STREAK } from "@/domain/streak";

import type { SqlConnection } from "./connection";
import { getDayActivity, saveDayActivity } from "./dayActivities";
import { getProgress, insertMissingProgress, saveProgress } from "./progress";
import { deleteReviewLog, saveReviewLog } from "./reviewLogs";
import { getStreak, saveStreak } from "./streak";

export async function recordAnswer(
  connection: SqlConnection,
  answer: Answer
): Promise<AnswerOutcome> {
  const before: AnswerState = {
    progress: await getProgress(connection, answer.wordId),
    activity: await getDayActivity(connection, answer.localDate),
    streak: await getStreak(connection),
  };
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
  await deleteReviewLog(connection, outcome.log.id);
  if (outcome.frozenActivity) {
    await saveDayActivity(connection, createDayActivity(outcome.frozenActivity.date));
  }
}

/** Clears everything that answers have written. */
export async function resetAllProgress(connection: SqlConnection, today: LocalDate): Promise<void> {
  await connection.execAsync(`
    DELETE FROM progress;
    DELETE FROM reviewLogs;
    DELETE FROM dayActivities;
  `);
  await saveStreak(connection, EMPTY_STREAK);
  await insertMissingProgress(connection, today);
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
