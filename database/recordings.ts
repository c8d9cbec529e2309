import type { Recording } from "@/domain/recording";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export async function getRecording(connection: SqlConnection, wordId: string) {
  const [recording] = await connection.getAllAsync<Recording>(
    "SELECT * FROM recordings WHERE wordId = ?",
    [wordId]
  );
  return recording ?? null;
}

export function listRecordings(connection: SqlConnection): Promise<Recording[]> {
  return connection.getAllAsync<Recording>("SELECT * FROM recordings", []);
}

/** Queues the deletion of the upload that `recording` replaces, if any. */
export async function saveRecording(connection: SqlConnection, recording: Recording) {
  await deleteRecording(connection, recording.wordId);
  await upsertRows(connection, "recordings", [recording]);
}

/** Deletes the word's recording, if any, and queues the deletion of its upload. */
export async function deleteRecording(connection: SqlConnection, wordId: string): Promise<void> {
  await connection.runAsync(
    "INSERT OR IGNORE INTO pendingUploadDeletions SELECT url FROM recordings WHERE wordId = ?",
    [wordId]
  );
  await connection.runAsync("DELETE FROM recordings WHERE wordId = ?", [wordId]);
}

export async function listPendingDeletions(connection: SqlConnection): Promise<string[]> {
  const rows = await connection.getAllAsync<{ url: string }>(
    "SELECT url FROM pendingUploadDeletions",
    []
  );
  return rows.map((row) => row.url);
}

export async function removePendingDeletion(connection: SqlConnection, url: string) {
  await connection.runAsync("DELETE FROM pendingUploadDeletions WHERE url = ?", [url]);
}

/** One statement, because it runs after every commit. */
export async function getRecordingCounts(connection: SqlConnection) {
  const [counts] = await connection.getAllAsync<{ savedCount: number; pendingCount: number }>(
    `SELECT (SELECT count(*) FROM recordings) AS savedCount,
       (SELECT count(*) FROM pendingUploadDeletions) AS pendingCount`,
    []
  );
  return counts ?? null;
}
