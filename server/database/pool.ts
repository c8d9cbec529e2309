import { Pool, type PoolClient } from "pg";

const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 10_000;

/** Keys of PostgreSQL advisory locks. */
const LOCK_KEYS = { migration: 1, recordingStorage: 2 } as const;

export function createPool(databaseUrl: string, onConnectionError: (error: Error) => void): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // An "error" event without a listener ends the process. The pool emits one for an idle
  // connection only; a checked-out connection emits its own.
  pool.on("error", onConnectionError);
  pool.on("acquire", (client) => client.on("error", onConnectionError));
  pool.on("release", (_error, client) => client.off("error", onConnectionError));
  return pool;
}

/** Runs `task` in a transaction that holds the lock `lockName` across all server instances. */
export async function runInLockedTransaction<Result>(
  pool: Pool,
  lockName: keyof typeof LOCK_KEYS,
  task: (client: PoolClient) => Promise<Result>
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query("BEGIN");
    await client.query("SELECT pg_advisory_xact_lock($1)", [LOCK_KEYS[lockName]]);
    const result = await task(client);
    await client.query("COMMIT");
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works when the connection is broken.
    client.release(true);
    throw error;
  }
}
