import type { Database } from "./connection";

/**
 * `MIGRATIONS[n]` upgrades schema version n to n + 1. Never edit a released entry: append one.
 * Column names equal the field names of the entities in `domain/`.
 */
export const MIGRATIONS = [
  `
  CREATE TABLE metadata (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE packs (
    id TEXT PRIMARY KEY,
    level TEXT NOT NULL,
    wordCount INTEGER NOT NULL,
    active INTEGER NOT NULL DEFAULT 0
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE words (
    id TEXT PRIMARY KEY,
    english TEXT NOT NULL,
    partOfSpeech TEXT,
    turkish TEXT NOT NULL,
    synonyms TEXT NOT NULL,
    antonyms TEXT NOT NULL,
    example TEXT NOT NULL,
    exampleTurkish TEXT NOT NULL,
    level TEXT,
    source TEXT NOT NULL,
    packId TEXT REFERENCES packs,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    englishKey TEXT NOT NULL,
    searchEnglish TEXT NOT NULL,
    searchTurkish TEXT NOT NULL
  ) STRICT;
  CREATE INDEX wordsByEnglishKey ON words (englishKey);
  CREATE INDEX wordsByTeachingOrder ON words (packId, sortIndex);

  CREATE TABLE progress (
    wordId TEXT PRIMARY KEY REFERENCES words ON DELETE CASCADE,
    state TEXT NOT NULL,
    box INTEGER NOT NULL,
    ease REAL NOT NULL,
    intervalDays INTEGER NOT NULL,
    dueAt TEXT NOT NULL,
    lastReviewedAt TEXT,
    lastReviewDate TEXT,
    lastLapseDate TEXT,
    reviews INTEGER NOT NULL,
    lapses INTEGER NOT NULL,
    consecutiveCorrect INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE reviewLogs (
    id TEXT NOT NULL,
    wordId TEXT NOT NULL REFERENCES words ON DELETE CASCADE,
    at TEXT NOT NULL,
    localDate TEXT NOT NULL,
    result TEXT NOT NULL,
    boxBefore INTEGER NOT NULL,
    boxAfter INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX reviewLogsByWord ON reviewLogs (wordId);

  CREATE TABLE dayActivities (
    date TEXT PRIMARY KEY,
    reviews INTEGER NOT NULL,
    forgotCount INTEGER NOT NULL,
    newLearned INTEGER NOT NULL,
    recallAttemptCount INTEGER NOT NULL,
    recallSuccessCount INTEGER NOT NULL,
    studied INTEGER NOT NULL,
    freezeUsed INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE streak (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    current INTEGER NOT NULL,
    longest INTEGER NOT NULL,
    freezes INTEGER NOT NULL,
    consecutiveDays INTEGER NOT NULL,
    lastStudyDate TEXT
  ) STRICT;
  INSERT INTO streak VALUES (1, 0, 0, 0, 0, NULL);

  CREATE TABLE chatThreads (
    id TEXT PRIMARY KEY,
    scene TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;

  CREATE TABLE chatMessages (
    id TEXT PRIMARY KEY,
    threadId TEXT NOT NULL REFERENCES chatThreads ON DELETE CASCADE,
    role TEXT NOT NULL,
    text TEXT NOT NULL,
    at TEXT NOT NULL,
    usedWordIds TEXT NOT NULL
  ) STRICT;
  CREATE INDEX chatMessagesByThread ON chatMessages (threadId);

  CREATE TABLE sentenceChecks (
    id TEXT PRIMARY KEY,
    wordId TEXT NOT NULL REFERENCES words ON DELETE CASCADE,
    sentence TEXT NOT NULL,
    verdict TEXT NOT NULL,
    corrected TEXT NOT NULL,
    explanation TEXT NOT NULL,
    at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX sentenceChecksByWord ON sentenceChecks (wordId);

  CREATE TABLE recordings (
    wordId TEXT PRIMARY KEY REFERENCES words ON DELETE CASCADE,
    url TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE pendingUploadDeletions (
    url TEXT PRIMARY KEY
  ) STRICT, WITHOUT ROWID;
  `,
];

export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [row] = await database.read((connection) =>
    connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", [])
  );
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `Database schema version ${version} is newer than supported version ${migrations.length}`
    );
  }
  for (const [index, source] of migrations.entries()) {
    if (index >= version) {
      await database.write((connection) =>
        connection.execAsync(`${source}; PRAGMA user_version = ${index + 1}`)
      );
    }
  }
}
