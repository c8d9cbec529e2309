import pLimit from "p-limit";

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type DatabaseTask<Result> = (connection: SqlConnection) => Promise<Result>;

export interface Database {
  read<Result>(task: DatabaseTask<Result>): Promise<Result>;
  /** Runs `task` in one transaction, which is rolled back if `task` rejects. */
  write<Result>(task: DatabaseTask<Result>): Promise<Result>;
}

// `synchronous = FULL` makes a committed answer survive a power loss. The cache may grow to 32 MB,
// which holds the review log's index during a large import.
export const CONNECTION_PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -32000;
`;

/**
 * Serializes all tasks, because a statement on a shared connection joins whichever transaction is
 * open. `onCommit` runs after every successful `write`.
 */
export function createDatabase(connection: SqlConnection, onCommit?: () => void): Database {
  const enqueue = pLimit(1);
  return {
    read: (task) => enqueue(() => task(connection)),
    async write(task) {
      const result = await enqueue(() => runTransaction(connection, task));
      onCommit?.();
      return result;
    },
  };
}

async function runTransaction<Result>(connection: SqlConnection, task: DatabaseTask<Result>) {
  await connection.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await task(connection);
    await connection.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execAsync("ROLLBACK").catch(() => {});
    throw error;
  }
}
