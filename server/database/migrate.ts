import path from "node:path";

import type { Pool } from "pg";
import Postgrator from "postgrator";

import { runInLockedTransaction } from "./pool";

/** Applies the pending files in migrations/. Instances that start together take turns. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  await runInLockedTransaction(pool, "migration", (client) =>
    new Postgrator({
      driver: "pg",
      migrationPattern: path.join(__dirname, "migrations", "*.sql").replaceAll(path.sep, "/"),
      newline: "LF",
      execQuery: (sql) => client.query(sql),
    }).migrate()
  );
}
