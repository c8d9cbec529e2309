import type { Progress } from "./progress";
import { normalizeSearchText } from "./search";
import type { Level, Word } from "./word";
import { getWordStatus, type WordStatus } from "./wordCounts";

export type WordListItem = Pick<Word, "id" | "english" | "turkish" | "level" | "source"> &
  Pick<Progress, "state" | "box"> & {
    searchEnglish: string;
    searchTurkish: string;
    isActive: boolean;
  };

/** A word must satisfy every field. An empty array allows any value. */
export type WordFilter = {
  query: string;
  statuses: WordStatus[];
  levels: Level[];
  isOwnOnly: boolean;
};

export const EMPTY_WORD_FILTER: WordFilter = {
  query: "",
  statuses: [],
  levels: [],
  isOwnOnly: false,
};

export type WordSearchResult = {
  /** Exact matches, then prefixes, then the rest, each in the order of the input. */
  words: WordListItem[];
  /** The best match of the query among the words of inactive packs. */
  inactiveMatch: WordListItem | null;
  /** Active words that match the query but not the other filters. */
  filteredOutCount: number;
};

// Separates the meanings of "ince, zayıf (kişi)" and their glosses.
const MEANING_SEPARATOR_PATTERN = / ?[,;/(] ?/;

export function searchWords(items: WordListItem[], filter: WordFilter): WordSearchResult {
  const matches = rankMatches(items, normalizeSearchText(filter.query));
  const activeMatches = matches.filter((item) => item.isActive);
  const words = activeMatches.filter((item) => satisfiesFilter(item, filter));
  return {
    words,
    inactiveMatch: matches.find((item) => !item.isActive) ?? null,
    filteredOutCount: activeMatches.length - words.length,
  };
}

function rankMatches(items: WordListItem[], query: string): WordListItem[] {
  if (query === "") {
    return items;
  }
  const exactMatches: WordListItem[] = [];
  const prefixMatches: WordListItem[] = [];
  const otherMatches: WordListItem[] = [];
  for (const item of items) {
    if (!item.searchEnglish.includes(query) && !item.searchTurkish.includes(query)) {
      continue;
    }
    const terms = [item.searchEnglish, ...item.searchTurkish.split(MEANING_SEPARATOR_PATTERN)];
    if (terms.includes(query)) {
      exactMatches.push(item);
    } else if (terms.some((term) => term.startsWith(query))) {
      prefixMatches.push(item);
    } else {
      otherMatches.push(item);
    }
  }
  return exactMatches.concat(prefixMatches, otherMatches);
}

function satisfiesFilter(item: WordListItem, { statuses, levels, isOwnOnly }: WordFilter): boolean {
  return (
    (statuses.length === 0 || statuses.includes(getWordStatus(item))) &&
    (levels.length === 0 || (item.level !== null && levels.includes(item.level))) &&
    (!isOwnOnly || item.source === "own")
  );
}
