import type { LocalDate } from "@/domain/localDate";
import { createProgress, type Progress } from "@/domain/progress";
import type { DueCount, WordCount } from "@/domain/wordCounts";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";
import { IS_ACTIVE_WORD, WORDS_WITH_PROGRESS } from "./words";

export async function getProgress(connection: SqlConnection, wordId: string): Promise<Progress> {
  const [progress] = await connection.getAllAsync<Progress>(
    "SELECT * FROM progress WHERE wordId = ?",
    [wordId]
  );
  if (!progress) {
    throw new Error(`No progress row exists for wordId ${wordId}`);
  }
  return progress;
}

export function saveProgress(connection: SqlConnection, progress: Progress): Promise<void> {
  return upsertRows(connection, "progress", [progress]);
}

export async function updateProgress(
  connection: SqlConnection,
  wordId: string,
  update: (progress: Progress) => Progress
): Promise<void> {
  await saveProgress(connection, update(await getProgress(connection, wordId)));
}

/** Restores the invariant that every word has one progress row. */
export async function insertMissingProgress(connection: SqlConnection, today: LocalDate) {
  const words = await connection.getAllAsync<{ id: string }>(
    "SELECT id FROM words WHERE id NOT IN (SELECT wordId FROM progress)",
    []
  );
  const rows = words.map((word) => createProgress(word.id, today));
  await upsertRows(connection, "progress", rows);
}

export function listWordCounts(connection: SqlConnection): Promise<WordCount[]> {
  return connection.getAllAsync<WordCount>(
    `SELECT packId, level, state, box, count(*) AS count FROM ${WORDS_WITH_PROGRESS}
     WHERE ${IS_ACTIVE_WORD} GROUP BY packId, level, state, box`,
    []
  );
}

export function listDueCounts(connection: SqlConnection): Promise<DueCount[]> {
  return connection.getAllAsync<DueCount>(
    `SELECT dueAt AS date, count(*) AS count FROM progress
     WHERE state = 'learning' GROUP BY dueAt ORDER BY dueAt`,
    []
  );
}
