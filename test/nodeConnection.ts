import Sqlite from "better-sqlite3";

import type { SqlConnection } from "@/database/connection";

export type NodeConnection = SqlConnection & {
  sqlite: Sqlite.Database;
  /** Runs before each statement. Throwing from it fails that statement. */
  onStatement: ((source: string) => void | Promise<void>) | null;
};

/** Real SQLite behind the interface that expo-sqlite has on a phone. */
export function openNodeConnection(path = ":memory:"): NodeConnection {
  const sqlite = new Sqlite(path);

  async function runStatement<Result>(source: string, run: () => Result): Promise<Result> {
    await connection.onStatement?.(source);
    try {
      return run();
    } catch (cause) {
      // The native error class belongs to the first Jest sandbox that loaded it.
      throw new Error(String(cause), { cause });
    }
  }

  const connection: NodeConnection = {
    sqlite,
    onStatement: null,
    execAsync: (source) => runStatement(source, () => void sqlite.exec(source)),
    runAsync: (source, params) => runStatement(source, () => sqlite.prepare(source).run(params)),
    getAllAsync: <Row>(source: string, params: unknown[]) =>
      runStatement(source, () => sqlite.prepare<unknown[], Row>(source).all(params)),
    // The handle stays open, so that a test can start the app again on the same data.
    closeAsync: async () => {},
  };
  return connection;
}

/** Returns every row of every table, for comparing two states of a database. */
export function dumpDatabase({ sqlite }: NodeConnection): Record<string, unknown[]> {
  const tables = sqlite
    .prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'")
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((table) => [table, sqlite.prepare(`SELECT * FROM ${table} ORDER BY 1`).all()])
  );
}
