import { type Backup, BackupError } from "./backup";

/** Checks what a schema cannot: unique keys, and references between entities. */
export function assertBackupIntegrity(backup: Backup): void {
  const packIds = collectUniqueKeys(backup.packs, "packs", "id");
  const wordIds = collectUniqueKeys(backup.words, "words", "id");
  const progressWordIds = collectUniqueKeys(backup.progress, "progress", "wordId");
  const threadIds = collectUniqueKeys(backup.chatThreads, "chatThreads", "id");
  collectUniqueKeys(backup.reviewLogs, "reviewLogs", "id");
  collectUniqueKeys(backup.dayActivities, "dayActivities", "date");
  collectUniqueKeys(backup.chatMessages, "chatMessages", "id");
  collectUniqueKeys(backup.sentenceChecks, "sentenceChecks", "id");
  collectUniqueKeys(backup.recordings, "recordings", "wordId");

  assertReferences(backup.words, "words", (word) => progressWordIds.has(word.id));
  assertReferences(backup.words, "words", (word) =>
    word.source === "own" ? word.packId === null : packIds.has(word.packId)
  );
  assertReferences(backup.chatMessages, "chatMessages", (row) => threadIds.has(row.threadId));
  for (const name of ["progress", "reviewLogs", "sentenceChecks", "recordings"] as const) {
    assertReferences<{ wordId: string }>(backup[name], name, (row) => wordIds.has(row.wordId));
  }
}

function collectUniqueKeys<Row>(rows: Row[], name: keyof Backup, field: keyof Row & string) {
  const keys = new Set<unknown>();
  rows.forEach((row, index) => {
    if (keys.has(row[field])) {
      throw new BackupError("duplicateKey", `${name}[${index}].${field}`);
    }
    keys.add(row[field]);
  });
  return keys;
}

function assertReferences<Row>(rows: Row[], name: keyof Backup, isValid: (row: Row) => boolean) {
  const index = rows.findIndex((row) => !isValid(row));
  if (index !== -1) {
    throw new BackupError("brokenReference", `${name}[${index}]`);
  }
}
