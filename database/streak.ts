import type { Streak } from "@/domain/streak";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export async function getStreak(connection: SqlConnection): Promise<Streak> {
  const [streak] = await connection.getAllAsync<Streak>(
    "SELECT current, longest, freezes, consecutiveDays, lastStudyDate FROM streak",
    []
  );
  if (!streak) {
    throw new Error("The streak table has no row");
  }
  return streak;
}

export function saveStreak(connection: SqlConnection, streak: Streak): Promise<void> {
  return upsertRows(connection, "streak", [{ id: 1, ...streak }]);
}
