import type { Pack } from "@/domain/pack";
import type { Level } from "@/domain/word";

import type { SqlConnection } from "./connection";

export async function listPacks(connection: SqlConnection): Promise<Pack[]> {
  const rows = await connection.getAllAsync<Omit<Pack, "active"> & { active: number }>(
    "SELECT * FROM packs ORDER BY id",
    []
  );
  return rows.map((row) => ({ ...row, active: row.active === 1 }));
}

export async function setPackActive(connection: SqlConnection, packId: Level, active: boolean) {
  await connection.runAsync("UPDATE packs SET active = ? WHERE id = ?", [Number(active), packId]);
}

/** Lists `sampleCount` headwords of each pack, from its start. */
export function listSampleWords(connection: SqlConnection, sampleCount: number) {
  return connection.getAllAsync<{ packId: Level; english: string }>(
    `SELECT packId, english FROM words
     WHERE packId IS NOT NULL AND sortIndex < ? ORDER BY packId, sortIndex`,
    [sampleCount]
  );
}
