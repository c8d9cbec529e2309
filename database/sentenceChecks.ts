import type { SentenceCheck } from "@/domain/sentenceCheck";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export function saveSentenceCheck(connection: SqlConnection, check: SentenceCheck): Promise<void> {
  return upsertRows(connection, "sentenceChecks", [check]);
}

/** Newest first. */
export function listRecentSentenceChecks(
  connection: SqlConnection,
  wordId: string,
  maxCount: number
) {
  return connection.getAllAsync<SentenceCheck>(
    "SELECT * FROM sentenceChecks WHERE wordId = ? ORDER BY rowid DESC LIMIT ?",
    [wordId, maxCount]
  );
}
