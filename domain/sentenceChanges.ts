import { type ArrayChange, diffArrays } from "diff";

import type { TextRange } from "./inflection";
import type { SentenceCheck } from "./sentenceCheck";

// A word or any single character. jsdiff's own word tokenizer would split "don't".
const TOKEN_PATTERN = /[\p{L}\p{M}\d'’]+|\S|\s/gu;

/** Returns the words removed from `sentence` and the words added to `corrected`. */
export function findSentenceChanges(check: Pick<SentenceCheck, "sentence" | "corrected">) {
  const changes = diffArrays(tokenize(check.sentence), tokenize(check.corrected));
  return {
    removedRanges: listChangedRanges(changes.filter((change) => !change.added)),
    addedRanges: listChangedRanges(changes.filter((change) => !change.removed)),
  };
}

function tokenize(text: string): string[] {
  return text.match(TOKEN_PATTERN) ?? [];
}

/** `changes` must spell one of the two texts. A range excludes its surrounding spaces. */
function listChangedRanges(changes: ArrayChange<string>[]): TextRange[] {
  const ranges: TextRange[] = [];
  let offset = 0;
  for (const { value, added, removed } of changes) {
    const text = value.join("");
    const words = text.trim();
    if ((added || removed) && words !== "") {
      const start = offset + text.indexOf(words);
      ranges.push({ start, end: start + words.length });
    }
    offset += text.length;
  }
  return ranges;
}
