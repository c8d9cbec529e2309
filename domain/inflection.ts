import type * as Lemmatizer from "wink-lemmatizer";

import { normalizeSearchText } from "./search";

/** A range of a text, as UTF-16 offsets with an exclusive `end`. */
export type TextRange = { start: number; end: number };
export type WordMatch = TextRange & { english: string };

type Token = TextRange & { text: string };

// A hyphen separates tokens, so "well-known" and "well known" match each other.
const TOKEN_PATTERN = /[\p{L}\p{M}\d]+(?:['’][\p{L}\p{M}]+)*/gu;

/** Forms of pack words that WordNet lists as words of their own. */
const IRREGULAR_LEMMAS = new Map([
  ["people", "person"],
  ["farther", "far"],
  ["further", "far"],
  ["farthest", "far"],
  ["furthest", "far"],
  ["less", "little"],
  ["least", "little"],
]);

/** Evaluates the WordNet tables on first call, which keeps them off the start-up path. */
function loadLemmatizer(): typeof Lemmatizer {
  return require("wink-lemmatizer");
}

/** Finds each of `englishWords`, or an inflection of it, as whole words in `text`. */
export function findWordMatches(text: string, englishWords: string[]): WordMatch[] {
  const tokens = tokenize(text).map((token) => ({ ...token, lemmas: listLemmas(token.text) }));
  const matches: WordMatch[] = [];
  for (const english of englishWords) {
    const parts = tokenize(english);
    tokens.forEach((firstToken, index) => {
      const lastToken = tokens[index + parts.length - 1];
      const isMatch = parts.every((part, offset) => tokens[index + offset]?.lemmas.has(part.text));
      if (isMatch && lastToken && parts.length > 0) {
        matches.push({ english, start: firstToken.start, end: lastToken.end });
      }
    });
  }
  return matches.sort((left, right) => left.start - right.start || right.end - left.end);
}

export function containsWord(sentence: string, english: string): boolean {
  return findWordMatches(sentence, [english]).length > 0;
}

function tokenize(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), (match) => ({
    text: normalizeSearchText(match[0]),
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function listLemmas(token: string): Set<string> {
  const lemmatizer = loadLemmatizer();
  const base = token.replace(/'s$/, "");
  const lemmas = new Set([
    base,
    lemmatizer.verb(base),
    lemmatizer.noun(base),
    lemmatizer.adjective(base),
  ]);
  const stem = base.replace(/(ed|ing)$/, "");
  if (stem !== base && lemmatizer.verb(base) !== base) {
    // The lemmatizer returns one candidate only: "hop" for "hoped", "fulfil" for "fulfilled".
    lemmas.add(stem.endsWith("ll") ? stem : `${stem}e`);
  } else if (lemmas.size === 1 && !isDictionaryNoun(base)) {
    // WordNet lacks recent words, which inflect regularly: "selfies", "texted", "vaping".
    lemmas
      .add(base.replace(/s$/, ""))
      .add(stem)
      .add(base.replace(/(ed|ing)$/, "e"));
  }
  return lemmas.add(token).add(IRREGULAR_LEMMAS.get(base) ?? base);
}

/** The lemmatizer removes a plural "s" only from a noun that WordNet lists. */
function isDictionaryNoun(word: string): boolean {
  return loadLemmatizer().noun(`${word}s`) === word;
}
