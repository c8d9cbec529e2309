import type { SqlConnection } from "@/database/connection";
import { upsertRows } from "@/database/rows";
import { saveStreak } from "@/database/streak";
import { type AnswerResult, computeAnswerOutcome, type ReviewLog } from "@/domain/answer";
import { createDayActivity, type DayActivity } from "@/domain/dayActivity";
import { addLocalDays, type LocalDate } from "@/domain/localDate";
import { createProgress, type Progress } from "@/domain/progress";
import { isDue } from "@/domain/scheduler";
import { EMPTY_STREAK } from "@/domain/streak";
import { toInstant } from "@/domain/timeOfDay";

import { createSeededRandom } from "./seededRandom";

const SET_ASIDE_PROBABILITY = 0.07;
const ANSWER_DURATION_MS = 2000;

export type LearnerPlan = {
  /** In teaching order. */
  wordIds: string[];
  /** The dates on which the learner finishes a session, oldest first. */
  studyDates: LocalDate[];
  newPerDay: number;
  seed: number;
};

/** Lists the dates from `firstDaysAgo` to `lastDaysAgo`, without `skippedDaysAgo`. */
export function listStudyDates(
  today: LocalDate,
  firstDaysAgo: number,
  lastDaysAgo: number,
  skippedDaysAgo: number[] = []
): LocalDate[] {
  return Array.from({ length: firstDaysAgo - lastDaysAgo + 1 }, (_, index) => firstDaysAgo - index)
    .filter((daysAgo) => !skippedDaysAgo.includes(daysAgo))
    .map((daysAgo) => addLocalDays(today, -daysAgo));
}

/** Runs the real scheduler in memory over `plan`, and stores the result in a few batches. */
export async function simulateLearner(connection: SqlConnection, plan: LearnerPlan): Promise<void> {
  const random = createSeededRandom(plan.seed);
  // Most words are easy, and a few are forgotten again and again.
  const forgetProbabilities = new Map(
    plan.wordIds.map((id) => [id, 0.1 + 0.3 * random.getRatio() ** 6])
  );
  const progressByWordId = new Map<string, Progress>();
  const activities: DayActivity[] = [];
  const logs: ReviewLog[] = [];
  let streak = EMPTY_STREAK;

  function chooseResult({ wordId, state }: Progress): AnswerResult {
    if (state === "new" && random.getRatio() < SET_ASIDE_PROBABILITY) {
      return "setAside";
    }
    return random.getRatio() < (forgetProbabilities.get(wordId) ?? 0) ? "forgot" : "knew";
  }

  for (const date of plan.studyDates) {
    const newWordIds = plan.wordIds.slice(
      progressByWordId.size,
      progressByWordId.size + plan.newPerDay
    );
    const queue = [
      ...[...progressByWordId.values()].filter((progress) => isDue(progress, date)),
      ...newWordIds.map((wordId) => createProgress(wordId, date)),
    ];
    const startMs = toInstant(date, "08:00").getTime();
    let activity = createDayActivity(date);
    // The loop also visits the retries that it appends.
    for (const [index, progress] of queue.entries()) {
      const { after, log, frozenActivity } = computeAnswerOutcome(
        { progress, activity, streak },
        {
          id: random.createId(),
          wordId: progress.wordId,
          at: new Date(startMs + index * ANSWER_DURATION_MS).toISOString(),
          localDate: date,
          result: chooseResult(progress),
        }
      );
      ({ activity, streak } = after);
      progressByWordId.set(progress.wordId, after.progress);
      logs.push(log);
      if (frozenActivity) {
        activities.push(frozenActivity);
      }
      if (isDue(after.progress, date)) {
        queue.push(after.progress);
      }
    }
    if (activity.studied) {
      activities.push(activity);
    }
  }

  await upsertRows(connection, "progress", [...progressByWordId.values()]);
  await upsertRows(connection, "reviewLogs", logs);
  await upsertRows(connection, "dayActivities", activities);
  await saveStreak(connection, streak);
}
