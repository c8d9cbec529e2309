import { getISODay } from "date-fns/getISODay";

import type { DayActivity } from "./dayActivity";
import { addLocalDays, listLocalDates, type LocalDate, parseLocalDate } from "./localDate";
import type { DueCount } from "./wordCounts";

export const WEEK_DAY_COUNT = 7;
export const CALENDAR_WEEK_COUNT = 16;

export type WeekSummary = {
  /** The six days before today, then today. */
  days: DayActivity[];
  reviewCount: number;
  previousReviewCount: number;
  recallRatio: number | null;
};

/** `activities` has one entry a day, ends with today, and covers at least 14 days. */
export function summarizeWeek(activities: DayActivity[]): WeekSummary {
  const days = activities.slice(-WEEK_DAY_COUNT);
  const previousDays = activities.slice(-2 * WEEK_DAY_COUNT, -WEEK_DAY_COUNT);
  return {
    days,
    reviewCount: sumField(days, "reviews"),
    previousReviewCount: sumField(previousDays, "reviews"),
    recallRatio: getRecallRatio(days),
  };
}

/** Returns null when the days hold no answer to a word that was started earlier. */
export function getRecallRatio(days: DayActivity[]): number | null {
  const attemptCount = sumField(days, "recallAttemptCount");
  return attemptCount === 0 ? null : sumField(days, "recallSuccessCount") / attemptCount;
}

/** Lists the seven days after `today`. */
export function getForecast(dueCounts: DueCount[], today: LocalDate): DueCount[] {
  return listLocalDates(addLocalDays(today, 1), WEEK_DAY_COUNT).map(
    (date) => dueCounts.find((dueCount) => dueCount.date === date) ?? { date, count: 0 }
  );
}

/** The calendar starts on a Monday and ends with `today`. */
export function countCalendarDays(today: LocalDate): number {
  return (CALENDAR_WEEK_COUNT - 1) * WEEK_DAY_COUNT + getISODay(parseLocalDate(today));
}

function sumField(
  days: DayActivity[],
  field: "reviews" | "recallAttemptCount" | "recallSuccessCount"
): number {
  return days.reduce((total, day) => total + day[field], 0);
}
