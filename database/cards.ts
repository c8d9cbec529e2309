import type { LocalDate } from "@/domain/localDate";
import { type Card, type Progress, progressSchema } from "@/domain/progress";
import { PRACTICE_CARD_COUNT } from "@/domain/session";

import type { SqlConnection, SqlValue } from "./connection";
import {
  IS_IN_ACTIVE_PACK,
  toWord,
  WORD_COLUMNS,
  type WordRow,
  WORDS_WITH_PROGRESS,
} from "./words";

const PROGRESS_JSON = `json_object(${Object.keys(progressSchema.shape)
  .map((column) => `'${column}', progress.${column}`)
  .join(", ")})`;

// Own words have a null packId, which sorts before "A1".
const TEACHING_ORDER = "words.packId, words.sortIndex";

// A pack word that duplicates an own word is not offered. CASE runs that lookup last.
const IS_OFFERED_AS_NEW = `CASE
  WHEN progress.state <> 'new' THEN false
  WHEN words.source = 'own' THEN true
  ELSE ${IS_IN_ACTIVE_PACK} AND NOT EXISTS (
    SELECT 1 FROM words AS own
    WHERE own.englishKey = words.englishKey
      AND own.partOfSpeech IS words.partOfSpeech
      AND own.source = 'own'
  )
END`;

export async function getCard(connection: SqlConnection, wordId: string): Promise<Card | null> {
  const [card] = await selectCards(connection, "WHERE words.id = ?", [wordId]);
  return card ?? null;
}

export function listDueCards(connection: SqlConnection, today: LocalDate): Promise<Card[]> {
  return selectCards(
    connection,
    `WHERE state = 'learning' AND dueAt <= ? ORDER BY dueAt, lastReviewedAt, ${TEACHING_ORDER}`,
    [today]
  );
}

export function listNewCards(connection: SqlConnection, maxCount: number): Promise<Card[]> {
  return selectCards(connection, `WHERE ${IS_OFFERED_AS_NEW} ORDER BY ${TEACHING_ORDER} LIMIT ?`, [
    maxCount,
  ]);
}

/** Counts the cards that `listNewCards` would return, without reading their content. */
export async function countNewCards(connection: SqlConnection, maxCount: number): Promise<number> {
  const rows = await connection.getAllAsync(
    `SELECT 1 FROM ${WORDS_WITH_PROGRESS} WHERE ${IS_OFFERED_AS_NEW} LIMIT ?`,
    [maxCount]
  );
  return rows.length;
}

export function listSoonestDueCards(connection: SqlConnection): Promise<Card[]> {
  return selectCards(
    connection,
    `WHERE state = 'learning' ORDER BY dueAt, lastReviewedAt, ${TEACHING_ORDER} LIMIT ?`,
    [PRACTICE_CARD_COUNT]
  );
}

export function listMostForgottenCards(connection: SqlConnection): Promise<Card[]> {
  return selectCards(
    connection,
    `WHERE state = 'learning' AND lapses > 0
     ORDER BY lapses DESC, lastReviewedAt DESC, searchEnglish LIMIT ?`,
    [PRACTICE_CARD_COUNT]
  );
}

async function selectCards(connection: SqlConnection, clauses: string, params: SqlValue[]) {
  const rows = await connection.getAllAsync<WordRow & { progressJson: string }>(
    `SELECT ${WORD_COLUMNS}, ${PROGRESS_JSON} AS progressJson FROM ${WORDS_WITH_PROGRESS} ${clauses}`,
    params
  );
  return rows.map(({ progressJson, ...wordRow }): Card => {
    const progress: Progress = JSON.parse(progressJson);
    return { word: toWord(wordRow), progress };
  });
}
