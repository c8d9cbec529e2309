import { listDueCounts } from "@/database/progress";
import { getStreak } from "@/database/streak";
import { addLocalDays } from "@/domain/localDate";
import { getStreakLength } from "@/domain/streak";
import { countDueBy } from "@/domain/wordCounts";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export function useSessionOutlook() {
  const today = useToday();
  return useDatabaseQuery(["sessionOutlook", today], async (connection) => ({
    streakLength: getStreakLength(await getStreak(connection), today),
    dueTomorrowCount: countDueBy(await listDueCounts(connection), addLocalDays(today, 1)),
  }));
}
