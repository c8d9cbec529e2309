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

// The edges of one meaning in a text such as "ince, zayif (kisi)". A gloss is not a meaning.
const MEANING_START = "(?:^|[,;/] ?)";
const MEANING_END = "(?:$| ?[,;/(])";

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
  const literalQuery = query.replace(/[\\^$.*+?()[\]{}|]/g, "\\$&");
  const prefixPattern = new RegExp(MEANING_START + literalQuery);
  const exactPattern = new RegExp(MEANING_START + literalQuery + MEANING_END);
  const exactMatches: WordListItem[] = [];
  const prefixMatches: WordListItem[] = [];
  const otherMatches: WordListItem[] = [];
  for (const item of items) {
    const { searchEnglish, searchTurkish } = item;
    if (!searchEnglish.includes(query) && !searchTurkish.includes(query)) {
      continue;
    }
    if (searchEnglish === query || exactPattern.test(searchTurkish)) {
      exactMatches.push(item);
    } else if (searchEnglish.startsWith(query) || prefixPattern.test(searchTurkish)) {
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
