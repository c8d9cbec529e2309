import { toLocalDate } from "@/domain/localDate";
import { createProgress } from "@/domain/progress";
import type { WordInput } from "@/domain/wordInput";

import { getCard } from "./cards";
import type { SqlConnection } from "./connection";
import { saveProgress } from "./progress";
import { deleteRecording } from "./recordings";
import { listActiveWordsByEnglish, saveWords } from "./words";

/** Adds the word with `wordId`, or replaces its text and keeps its progress. */
export async function saveOwnWord(
  connection: SqlConnection,
  wordId: string,
  input: WordInput,
  now: Date
): Promise<"saved" | "duplicate"> {
  const storedWord = (await getCard(connection, wordId))?.word;
  if (storedWord?.source === "pack") {
    throw new Error(`wordId ${wordId} is a pack word, which is read-only`);
  }

  // A pack that was activated later can hold a duplicate, which must not block other edits.
  const homonyms = await listActiveWordsByEnglish(connection, input.english);
  const duplicates = homonyms.filter((word) => word.partOfSpeech === input.partOfSpeech);
  if (duplicates.length > 0 && !duplicates.some((word) => word.id === wordId)) {
    return "duplicate";
  }

  const timestamp = now.toISOString();
  await saveWords(connection, [
    {
      ...input,
      id: wordId,
      source: "own",
      packId: null,
      sortIndex: storedWord?.sortIndex ?? (await getNextSortIndex(connection)),
      createdAt: storedWord?.createdAt ?? timestamp,
      updatedAt: timestamp,
    },
  ]);
  if (!storedWord) {
    await saveProgress(connection, createProgress(wordId, toLocalDate(now)));
  }
  return "saved";
}

/** Progress, review logs and sentence checks are deleted by cascade. */
export async function deleteOwnWord(connection: SqlConnection, wordId: string): Promise<void> {
  if ((await getCard(connection, wordId))?.word.source !== "own") {
    throw new Error(`wordId ${wordId} is not an own word`);
  }
  await deleteRecording(connection, wordId);
  await connection.runAsync("DELETE FROM words WHERE id = ?", [wordId]);
}

async function getNextSortIndex(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ sortIndex: number }>(
    "SELECT sortIndex FROM words WHERE packId IS NULL ORDER BY sortIndex DESC LIMIT 1",
    []
  );
  return row ? row.sortIndex + 1 : 0;
}
