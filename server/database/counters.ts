import type { Pool } from "pg";

import type { LocalDate } from "@/domain/localDate";

export interface InstallCounter {
  installId: string;
  feature: "fill" | "check" | "chat" | "upload";
  date: LocalDate;
}

interface CounterLimits {
  installLimit: number;
  modelCallLimit: number;
  /** The date of the model call counter. */
  serverDate: LocalDate;
}

interface IncrementResult {
  usedCount: number;
  /** When true, only the install's counter was incremented. */
  isModelCallLimitReached: boolean;
}

// Every model call locks the same row until its commit, so waiting for the disk would cap the
// throughput of all instances. With synchronous_commit off, a PostgreSQL crash can lose the last
// increments, which gives away a few uses.
const INCREMENT_COUNTERS_SQL = `
  WITH install AS (
    INSERT INTO install_counters AS counter (date, install_id, feature, used_count)
    VALUES ($1, $2, $3, 1)
    ON CONFLICT (date, install_id, feature) DO UPDATE SET used_count = counter.used_count + 1
    WHERE counter.used_count < $4
    RETURNING used_count, feature <> 'upload' AS calls_model
  ), model_call AS (
    INSERT INTO model_call_counters AS counter (date, used_count)
    SELECT $5, 1 FROM install, set_config('synchronous_commit', 'off', true) WHERE calls_model
    ON CONFLICT (date) DO UPDATE SET used_count = counter.used_count + 1
    WHERE counter.used_count < $6
    RETURNING used_count
  )
  SELECT used_count AS "usedCount",
    calls_model AND NOT EXISTS (SELECT FROM model_call) AS "isModelCallLimitReached"
  FROM install`;

/**
 * Increments the install's counter and, for an AI feature, the model call counter. Returns null
 * and changes nothing when the install's counter is already at `installLimit`.
 */
export async function incrementCounters(
  pool: Pool,
  { date, installId, feature }: InstallCounter,
  { installLimit, modelCallLimit, serverDate }: CounterLimits
): Promise<IncrementResult | null> {
  const { rows } = await pool.query<IncrementResult>({
    name: "increment-counters",
    text: INCREMENT_COUNTERS_SQL,
    values: [date, installId, feature, installLimit, serverDate, modelCallLimit],
  });
  return rows[0] ?? null;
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

export async function deleteCountersBefore(pool: Pool, date: LocalDate): Promise<void> {
  await pool.query("DELETE FROM install_counters WHERE date < $1", [date]);
  await pool.query("DELETE FROM model_call_counters WHERE date < $1", [date]);
}
