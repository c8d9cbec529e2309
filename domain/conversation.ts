import type { ChatMessage } from "./chat";
import { containsWord, findWordMatches } from "./inflection";
import type { Level, Word } from "./word";

const SUGGESTED_WORD_COUNT = 3;

export type LearnedWord = Pick<Word, "id" | "english">;

export type ConversationMessage = Pick<ChatMessage, "id" | "role" | "text"> & {
  /** The English of the learned words that the message used. */
  usedWords: string[];
};

export type Conversation = {
  /** Oldest first, starting with the opening line. */
  messages: ConversationMessage[];
  /** The most recently reviewed first. */
  learnedWords: LearnedWord[];
  /** The level of the lowest active pack. */
  level: Level | undefined;
};

export function findUsedWords(text: string, learnedWords: LearnedWord[]): LearnedWord[] {
  const matches = findWordMatches(text, listEnglish(learnedWords));
  const matchedWords = new Set(matches.map((match) => match.english));
  return learnedWords.filter((word) => matchedWords.has(word.english));
}

/** Lists each spelling once: a noun and a verb can share one. */
export function listEnglish(words: LearnedWord[]): string[] {
  return [...new Set(words.map((word) => word.english))];
}

/** Returns learned words that neither the conversation nor `draft` has used. */
export function listSuggestedWords({ messages, learnedWords }: Conversation, draft: string) {
  const usedWords = new Set(messages.flatMap((message) => message.usedWords));
  return listEnglish(learnedWords)
    .filter((english) => !usedWords.has(english))
    .slice(0, SUGGESTED_WORD_COUNT)
    .filter((english) => !containsWord(draft, english));
}

/** Appends `english` and a space, so that the learner can type on. */
export function appendWord(draft: string, english: string): string {
  return `${draft.trimEnd()} ${english} `.trimStart();
}
