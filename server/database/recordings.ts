import type { Pool } from "pg";

import { runInLockedTransaction } from "./pool";

/** Returns the new id, or null when `audio` would take the total above `storageLimitBytes`. */
export function insertRecording(
  pool: Pool,
  audio: Buffer,
  storageLimitBytes: number
): Promise<string | null> {
  return runInLockedTransaction(pool, "recordingStorage", async (client) => {
    // octet_length reads the stored size and does not load the audio.
    const { rows } = await client.query<{ id: string }>(
      `INSERT INTO recordings (audio)
       SELECT $1::bytea
       WHERE (SELECT coalesce(sum(octet_length(audio)), 0) FROM recordings) + $2 <= $3
       RETURNING id`,
      [audio, audio.length, storageLimitBytes]
    );
    return rows[0]?.id ?? null;
  });
}

export async function findRecording(pool: Pool, id: string): Promise<Buffer | null> {
  const { rows } = await pool.query<{ audio: Buffer }>(
    "SELECT audio FROM recordings WHERE id = $1",
    [id]
  );
  return rows[0]?.audio ?? null;
}

/** Returns false when no recording has `id`. */
export async function deleteRecording(pool: Pool, id: string): Promise<boolean> {
  const { rowCount } = await pool.query("DELETE FROM recordings WHERE id = $1", [id]);
  return rowCount === 1;
}
