import { getCard } from "@/database/cards";
import { listRecentReviewLogs } from "@/database/reviewLogs";

import { useDatabaseQuery } from "./useDatabaseQuery";

export const HISTORY_ENTRY_COUNT = 30;

/** The data is null when no word has `wordId`. */
export function useCard(wordId: string) {
  return useDatabaseQuery(["card", wordId], (connection) => getCard(connection, wordId));
}

export function useReviewHistory(wordId: string) {
  return useDatabaseQuery(["reviewHistory", wordId], (connection) =>
    listRecentReviewLogs(connection, wordId, HISTORY_ENTRY_COUNT)
  );
}
