import type { SqlConnection } from "./connection";

/** Deletes the word's recording, if any, and queues the deletion of its upload. */
export async function deleteRecording(connection: SqlConnection, wordId: string): Promise<void> {
  await connection.runAsync(
    "INSERT OR IGNORE INTO pendingUploadDeletions SELECT url FROM recordings WHERE wordId = ?",
    [wordId]
  );
  await connection.runAsync("DELETE FROM recordings WHERE wordId = ?", [wordId]);
}
