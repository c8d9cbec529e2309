import { createDayActivity, getNewWordQuota } from "@/domain/dayActivity";
import type { LocalDate } from "@/domain/localDate";
import { countCalendarDays, getForecast, summarizeWeek, WEEK_DAY_COUNT } from "@/domain/stats";
import { countDueBy, countPackProgress, type WordCount } from "@/domain/wordCounts";

import { countNewCards, listMostForgottenCards } from "./cards";
import type { SqlConnection } from "./connection";
import { listRecentDayActivities } from "./dayActivities";
import { listPacks } from "./packs";
import { listDueCounts, listWordCounts } from "./progress";
import { getStreak } from "./streak";

// What each overview screen shows. None of these reads the review log.

export type PackProgress = Awaited<ReturnType<typeof listPackProgress>>[number];
export type HomeOverview = Awaited<ReturnType<typeof loadHomeOverview>>;
export type StatsOverview = Awaited<ReturnType<typeof loadStatsOverview>>;

export async function loadHomeOverview(
  connection: SqlConnection,
  today: LocalDate,
  newPerDay: number
) {
  const wordCounts = await listWordCounts(connection);
  const dueCounts = await listDueCounts(connection);
  const week = await listRecentDayActivities(connection, today, WEEK_DAY_COUNT);
  const todayActivity = week.at(-1) ?? createDayActivity(today);
  const quota = getNewWordQuota(todayActivity, newPerDay);
  const availableNewCount = await countNewCards(connection, Math.max(quota, 1));
  const activePacks = (await listPackProgress(connection, wordCounts)).filter(
    (pack) => pack.active
  );
  return {
    today,
    wordCounts,
    activePacks,
    todayActivity,
    dueCount: countDueBy(dueCounts, today),
    nextDue: dueCounts.find((dueCount) => dueCount.date > today) ?? null,
    newCount: Math.min(availableNewCount, quota),
    hasNewWords: availableNewCount > 0,
    hasWordSource: activePacks.length > 0 || wordCounts.some((row) => row.packId === null),
    streak: await getStreak(connection),
    week,
  };
}

export async function loadStatsOverview(connection: SqlConnection, today: LocalDate) {
  const calendarDays = await listRecentDayActivities(connection, today, countCalendarDays(today));
  const dueCounts = await listDueCounts(connection);
  return {
    today,
    calendarDays,
    week: summarizeWeek(calendarDays),
    wordCounts: await listWordCounts(connection),
    dueCount: countDueBy(dueCounts, today),
    forecast: getForecast(dueCounts, today),
    mostForgotten: await listMostForgottenCards(connection),
    longestStreak: (await getStreak(connection)).longest,
  };
}

export async function loadPacksOverview(connection: SqlConnection): Promise<PackProgress[]> {
  return listPackProgress(connection, await listWordCounts(connection));
}

async function listPackProgress(connection: SqlConnection, wordCounts: WordCount[]) {
  const packs = await listPacks(connection);
  return packs.map((pack) => ({ ...pack, doneCount: countPackProgress(wordCounts, pack.id) }));
}
