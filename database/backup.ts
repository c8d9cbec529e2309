import type { ReviewLog } from "@/domain/answer";
import { type Backup, BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from "@/domain/backup";
import type { ChatThread } from "@/domain/chat";
import { type Preferences, preferencesSchema } from "@/domain/preferences";
import type { Progress } from "@/domain/progress";
import type { Recording } from "@/domain/recording";
import type { SentenceCheck } from "@/domain/sentenceCheck";

import { type ChatMessageRow, toChatMessage } from "./chatMessages";
import type { Database, SqlConnection } from "./connection";
import { listDayActivities } from "./dayActivities";
import { deleteMetadata, getMetadata, setMetadata } from "./metadata";
import { applyPackContent, type PackContent } from "./packContent";
import { listPacks } from "./packs";
import { type TableName, upsertRows } from "./rows";
import { getStreak, saveStreak } from "./streak";
import { listWords, saveWords } from "./words";

/** Parents come before the tables that reference them. */
const DEPENDENT_TABLES = [
  "progress",
  "reviewLogs",
  "dayActivities",
  "chatThreads",
  "chatMessages",
  "sentenceChecks",
  "recordings",
] as const;

export async function createBackup(
  connection: SqlConnection,
  preferences: Preferences,
  now: Date
): Promise<Backup> {
  function selectAll<Row>(table: TableName, order: "rowid" | "wordId") {
    return connection.getAllAsync<Row>(`SELECT * FROM ${table} ORDER BY ${order}`, []);
  }

  return {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    // Parsing strips the device's fields when the caller passes all settings.
    preferences: preferencesSchema.parse(preferences),
    streak: await getStreak(connection),
    packs: await listPacks(connection),
    words: await listWords(connection),
    progress: await selectAll<Progress>("progress", "wordId"),
    reviewLogs: await selectAll<ReviewLog>("reviewLogs", "rowid"),
    dayActivities: await listDayActivities(connection),
    chatThreads: await selectAll<ChatThread>("chatThreads", "rowid"),
    chatMessages: (await selectAll<ChatMessageRow>("chatMessages", "rowid")).map(toChatMessage),
    sentenceChecks: await selectAll<SentenceCheck>("sentenceChecks", "rowid"),
    recordings: await selectAll<Recording>("recordings", "wordId"),
  };
}

type RestoreOptions = {
  packContent: PackContent;
  now: Date;
  /** Receives the share of rows written so far, from 0 to 1. */
  onProgress?: (ratio: number) => void;
};

/**
 * Replaces all learner data. The preferences are staged in the same transaction, because
 * async-storage cannot join it. Call `applyStagedPreferences` after the commit.
 */
export async function restoreBackup(
  connection: SqlConnection,
  backup: Backup,
  { packContent, now, onProgress }: RestoreOptions
): Promise<void> {
  const totalRowCount = DEPENDENT_TABLES.reduce(
    (total, table) => total + backup[table].length,
    backup.words.length
  );
  let savedRowCount = 0;
  function reportBatch(rowCount: number) {
    savedRowCount += rowCount;
    onProgress?.(savedRowCount / totalRowCount);
  }

  for (const table of [...DEPENDENT_TABLES, "words", "packs"]) {
    await connection.execAsync(`DELETE FROM ${table}`);
  }
  await upsertRows(connection, "packs", backup.packs);
  await saveWords(connection, backup.words, reportBatch);
  for (const table of DEPENDENT_TABLES) {
    await upsertRows(connection, table, backup[table], reportBatch);
  }
  await saveStreak(connection, backup.streak);
  await applyPackContent(connection, packContent, now);
  await connection.execAsync(
    "DELETE FROM pendingUploadDeletions WHERE url IN (SELECT url FROM recordings)"
  );
  await setMetadata(connection, "stagedPreferences", JSON.stringify(backup.preferences));
  await setMetadata(connection, "onboardingCompleted", "true");
}

/** Does nothing unless an import staged preferences that `save` has not yet accepted. */
export async function applyStagedPreferences(
  database: Database,
  save: (preferences: Preferences) => Promise<void>
): Promise<void> {
  const json = await database.read((connection) => getMetadata(connection, "stagedPreferences"));
  if (json !== null) {
    await save(preferencesSchema.parse(JSON.parse(json)));
    await database.write((connection) => deleteMetadata(connection, "stagedPreferences"));
  }
}
