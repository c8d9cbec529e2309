import { normalizeSearchText } from "@/domain/search";
import { toEnglishKey, type Word, wordSchema } from "@/domain/word";
import type { WordListItem } from "@/domain/wordList";

import type { SqlConnection } from "./connection";
import { upsertRows } from "./rows";

export type WordRow = Omit<Word, "synonyms" | "antonyms"> & { synonyms: string; antonyms: string };
export type WordSummary = Pick<Word, "id" | "english" | "partOfSpeech" | "turkish">;

export const WORD_COLUMNS = Object.keys(wordSchema.shape).join(", ");
export const WORDS_WITH_PROGRESS = "words JOIN progress ON progress.wordId = words.id";

export const IS_IN_ACTIVE_PACK = "words.packId IN (SELECT id FROM packs WHERE active)";

/** Own words, the words of active packs, and every word that is started or set aside. */
export const IS_ACTIVE_WORD = `(
  words.packId IS NULL
  OR progress.state <> 'new'
  OR ${IS_IN_ACTIVE_PACK}
)`;

export function toWord(row: WordRow): Word {
  return { ...row, synonyms: JSON.parse(row.synonyms), antonyms: JSON.parse(row.antonyms) };
}

/** Also stores the normalized columns, because SQLite folds the case of ASCII only. */
export function saveWords(
  connection: SqlConnection,
  words: Word[],
  onBatchSaved?: (rowCount: number) => void
): Promise<void> {
  const rows = words.map((word) => ({
    ...word,
    englishKey: toEnglishKey(word.english),
    searchEnglish: normalizeSearchText(word.english),
    searchTurkish: normalizeSearchText(word.turkish),
  }));
  return upsertRows(connection, "words", rows, onBatchSaved);
}

export async function listWords(connection: SqlConnection): Promise<Word[]> {
  const rows = await connection.getAllAsync<WordRow>(
    `SELECT ${WORD_COLUMNS} FROM words ORDER BY packId, sortIndex`,
    []
  );
  return rows.map(toWord);
}

/** Lists every word alphabetically, inactive ones included. */
export async function listWordListItems(connection: SqlConnection): Promise<WordListItem[]> {
  const rows = await connection.getAllAsync<Omit<WordListItem, "isActive"> & { isActive: number }>(
    `SELECT id, english, turkish, searchEnglish, searchTurkish, level, source, state, box,
       ${IS_ACTIVE_WORD} AS isActive
     FROM ${WORDS_WITH_PROGRESS} ORDER BY searchEnglish, id`,
    []
  );
  return rows.map((row) => ({ ...row, isActive: row.isActive === 1 }));
}

export function listActiveWordsByEnglish(connection: SqlConnection, english: string) {
  return connection.getAllAsync<WordSummary>(
    `SELECT id, english, partOfSpeech, turkish FROM ${WORDS_WITH_PROGRESS}
     WHERE englishKey = ? AND ${IS_ACTIVE_WORD}`,
    [toEnglishKey(english)]
  );
}
