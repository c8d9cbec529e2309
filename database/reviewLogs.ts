import type { ReviewLog } from "@/domain/answer";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export function saveReviewLog(connection: SqlConnection, log: ReviewLog): Promise<void> {
  return upsertRows(connection, "reviewLogs", [log]);
}

export async function deleteReviewLog(
  connection: SqlConnection,
  { id, wordId }: ReviewLog
): Promise<void> {
  await connection.runAsync("DELETE FROM reviewLogs WHERE wordId = ? AND id = ?", [wordId, id]);
}

/** Newest first. */
export function listRecentReviewLogs(connection: SqlConnection, wordId: string, maxCount: number) {
  return connection.getAllAsync<ReviewLog>(
    "SELECT * FROM reviewLogs WHERE wordId = ? ORDER BY rowid DESC LIMIT ?",
    [wordId, maxCount]
  );
}
