import type { LocalDate } from "./localDate";
import { type Box, FIRST_LEARNED_BOX, type Progress } from "./progress";
import type { Level, Word } from "./word";

/** Where a word is: in a box, not started, or set aside. */
export type WordStatus = Box | "new" | "setAside";

/** The number of active words that share these fields. */
export type WordCount = Pick<Word, "packId" | "level"> &
  Pick<Progress, "state" | "box"> & { count: number };

/** The number of words in state `learning` that are due on `date`. */
export type DueCount = { date: LocalDate; count: number };

export type BoxDistribution = Record<WordStatus, number>;

export function getWordStatus({ state, box }: Pick<Progress, "state" | "box">): WordStatus {
  return state === "learning" ? box : state;
}

export function getBoxDistribution(wordCounts: WordCount[]): BoxDistribution {
  const distribution = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, new: 0, setAside: 0 };
  for (const wordCount of wordCounts) {
    distribution[getWordStatus(wordCount)] += wordCount.count;
  }
  return distribution;
}

export function countLearnedWords(wordCounts: WordCount[]): number {
  return sumCounts(wordCounts.filter(isLearned));
}

/** Pack progress counts learned and set-aside words. */
export function countPackProgress(wordCounts: WordCount[], packId: Level): number {
  return sumCounts(
    wordCounts.filter(
      (row) => row.packId === packId && (isLearned(row) || row.state === "setAside")
    )
  );
}

/** Includes the overdue words. */
export function countDueBy(dueCounts: DueCount[], date: LocalDate): number {
  return sumCounts(dueCounts.filter((dueCount) => dueCount.date <= date));
}

export function sumCounts(rows: { count: number }[]): number {
  return rows.reduce((total, row) => total + row.count, 0);
}

function isLearned({ state, box }: WordCount): boolean {
  return state === "learning" && box >= FIRST_LEARNED_BOX;
}
