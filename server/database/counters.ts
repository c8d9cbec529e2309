import type { Pool } from "pg";

import type { LocalDate } from "@/domain/localDate";

export interface InstallCounter {
  installId: string;
  feature: "fill" | "check" | "chat" | "upload";
  date: LocalDate;
}

/** Returns the new count, or null when the counter is already at `limit`. */
export async function incrementInstallCounter(
  pool: Pool,
  { date, installId, feature }: InstallCounter,
  limit: number
): Promise<number | null> {
  const { rows } = await pool.query<{ used_count: number }>(
    `INSERT INTO install_counters AS counter (date, install_id, feature, used_count)
     VALUES ($1, $2, $3, 1)
     ON CONFLICT (date, install_id, feature) DO UPDATE SET used_count = counter.used_count + 1
     WHERE counter.used_count < $4
     RETURNING used_count`,
    [date, installId, feature, limit]
  );
  return rows[0]?.used_count ?? null;
}

export async function decrementInstallCounter(
  pool: Pool,
  { date, installId, feature }: InstallCounter
): Promise<void> {
  await pool.query(
    `UPDATE install_counters SET used_count = used_count - 1
     WHERE date = $1 AND install_id = $2 AND feature = $3`,
    [date, installId, feature]
  );
}

/**
 * Returns false when the counter is already at `limit`.
 *
 * Every model call locks the same row until its commit, so waiting for the disk would cap the
 * throughput of all instances. With an asynchronous commit, a PostgreSQL crash loses the counts of
 * its last moments.
 */
export async function incrementModelCallCounter(
  pool: Pool,
  date: LocalDate,
  limit: number
): Promise<boolean> {
  const { rowCount } = await pool.query(
    `INSERT INTO model_call_counters AS counter (date, used_count)
     SELECT $1, 1 FROM set_config('synchronous_commit', 'off', true)
     ON CONFLICT (date) DO UPDATE SET used_count = counter.used_count + 1
     WHERE counter.used_count < $2`,
    [date, limit]
  );
  return rowCount === 1;
}

export async function deleteCountersBefore(pool: Pool, date: LocalDate): Promise<void> {
  await pool.query("DELETE FROM install_counters WHERE date < $1", [date]);
  await pool.query("DELETE FROM model_call_counters WHERE date < $1", [date]);
}
