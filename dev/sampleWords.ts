import type { Word } from "@/domain/word";
import type { WordInput } from "@/domain/wordInput";

import { createSeededRandom } from "./seededRandom";

export const DEMO_WORD_ID = "00000000-0000-4000-8000-000000000001";

export const DEMO_WORD: WordInput = {
  english: "look after",
  partOfSpeech: "phrase",
  turkish: "bakmak, göz kulak olmak",
  synonyms: ["take care of", "watch over"],
  antonyms: ["neglect"],
  example: "Our neighbor looked after the cat while we were away.",
  exampleTurkish: "Biz yokken kediye komşumuz baktı.",
  level: "B1",
};

/** Every field is at, or within a few characters of, its limit. */
export const LONGEST_WORD: WordInput = {
  english: "pneumonoultramicroscopicsilicovolcanoconiosis-related damage",
  partOfSpeech: "conjunction",
  turkish:
    "yanardağ külündeki çok ince silis tozunun uzun süre solunmasıyla ortaya çıkan akciğer hastalığına bağlı kalıcı zedelenme",
  synonyms: [
    "pneumonoultramicroscopicsilicovolcanoconiosis-related injury",
    "silicosis",
    "lung damage",
    "scarring",
    "fibrosis",
    "impairment",
    "lesion",
    "harm",
  ],
  antonyms: ["health", "recovery", "fitness", "healing", "wellness", "repair", "vigor", "cure"],
  example:
    "After thirty years in the quarry beside the volcano, he was told that pneumonoultramicroscopicsilicovolcanoconiosis-related damage was the reason why he could no longer climb the stairs to his home.",
  exampleTurkish:
    "Yanardağın yanındaki taş ocağında geçirdiği otuz yılın ardından, evinin merdivenlerini artık çıkamamasının nedeninin soluduğu ince toza bağlı kalıcı akciğer zedelenmesi olduğu kendisine söylendi.",
  level: null,
};

/** Creates `count` own words by pairing the headwords of `packWords`, for tests of scale. */
export function createCompoundWords(packWords: Word[], count: number): Word[] {
  const random = createSeededRandom(count);
  return Array.from({ length: count }).flatMap((_, index) => {
    const first = packWords[index % packWords.length];
    const second = packWords[Math.floor(index / packWords.length)];
    if (!first || !second) {
      return [];
    }
    const english = `${first.english} ${second.english}`;
    return {
      ...first,
      english,
      id: random.createId(),
      source: "own",
      packId: null,
      sortIndex: index,
    };
  });
}
