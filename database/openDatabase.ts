import {
  CONNECTION_PRAGMAS,
  createDatabase,
  type Database,
  type SqlConnection,
} from "./connection";
import { migrateDatabase } from "./migrations";
import { type PackContent, syncPackContent } from "./packContent";

type OpenOptions = { packContent: PackContent; now: Date; onCommit?: () => void };

/** Configures and migrates `connection`, and loads the packs. A failure only closes it. */
export async function openDatabase(
  connection: SqlConnection,
  { packContent, now, onCommit }: OpenOptions
): Promise<Database> {
  try {
    await connection.execAsync(CONNECTION_PRAGMAS);
    const database = createDatabase(connection, onCommit);
    await migrateDatabase(database);
    await syncPackContent(database, packContent, now);
    return database;
  } catch (error) {
    // A failure to close must not hide the cause.
    await connection.closeAsync().catch(() => {});
    throw error;
  }
}
