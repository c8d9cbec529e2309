import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

/**
 * `onboardingCompleted` is stored here and not with the settings, because an iOS restore brings
 * back the database without async-storage.
 */
type MetadataKey = "packContentVersion" | "onboardingCompleted" | "stagedPreferences";

export async function getMetadata(connection: SqlConnection, key: MetadataKey) {
  const [row] = await connection.getAllAsync<{ value: string }>(
    "SELECT value FROM metadata WHERE key = ?",
    [key]
  );
  return row?.value ?? null;
}

export function setMetadata(connection: SqlConnection, key: MetadataKey, value: string) {
  return upsertRows(connection, "metadata", [{ key, value }]);
}

export async function deleteMetadata(connection: SqlConnection, key: MetadataKey) {
  await connection.runAsync("DELETE FROM metadata WHERE key = ?", [key]);
}
