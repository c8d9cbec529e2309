import type { SqlConnection } from "./connection";

const BATCH_ROW_COUNT = 2000;

/** The primary key column of each table. */
const PRIMARY_KEYS = {
  metadata: "key",
  packs: "id",
  words: "id",
  progress: "wordId",
  // Never updated. An index on its random ids would cost every answer one more page write.
  reviewLogs: null,
  dayActivities: "date",
  streak: "id",
  chatThreads: "id",
  chatMessages: "id",
  sentenceChecks: "id",
  recordings: "wordId",
} as const;

export type TableName = keyof typeof PRIMARY_KEYS;

/**
 * Inserts `rows`, or updates those whose primary key exists. The property names of the first row
 * are the column names. Booleans are stored as 0 or 1, and arrays as JSON text.
 *
 * A batch is bound as one JSON parameter, so it costs one native round trip.
 */
export async function upsertRows(
  connection: SqlConnection,
  table: TableName,
  rows: object[],
  onBatchSaved?: (rowCount: number) => void
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const source = `
    INSERT INTO ${table} (${columns.join(", ")})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join(", ")} FROM json_each(?) WHERE true
    ${createConflictClause(PRIMARY_KEYS[table], columns)}`;

  for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
    const batch = rows.slice(start, start + BATCH_ROW_COUNT);
    await connection.runAsync(source, [JSON.stringify(batch)]);
    onBatchSaved?.(batch.length);
  }
}

function createConflictClause(primaryKey: string | null, columns: string[]): string {
  const assignments = columns
    .filter((column) => column !== primaryKey)
    .map((column) => `${column} = excluded.${column}`);
  return primaryKey ? `ON CONFLICT (${primaryKey}) DO UPDATE SET ${assignments.join(", ")}` : "";
}
