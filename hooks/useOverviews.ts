import { loadHomeOverview, loadStatsOverview } from "@/database/overview";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSetting } from "./useSettings";
import { useToday } from "./useToday";

export function useHomeOverview() {
  const today = useToday();
  const newPerDay = useSetting("newPerDay");
  return useDatabaseQuery(["home", today, newPerDay], (connection) =>
    loadHomeOverview(connection, today, newPerDay)
  );
}

export function useStatsOverview() {
  const today = useToday();
  return useDatabaseQuery(["stats", today], (connection) => loadStatsOverview(connection, today));
}
