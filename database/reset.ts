import type { LocalDate } from "@/domain/localDate";
import { EMPTY_STREAK } from "@/domain/streak";

import type { SqlConnection } from "./connection";
import { insertMissingProgress } from "./progress";
import { saveStreak } from "./streak";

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
