import { type Change, diffWordsWithSpace } from "diff";

import type { TextRange } from "./inflection";
import type { SentenceCheck } from "./sentenceCheck";

/** Returns the words removed from `sentence` and the words added to `corrected`. */
export function findSentenceChanges(check: Pick<SentenceCheck, "sentence" | "corrected">) {
  const changes = diffWordsWithSpace(check.sentence, check.corrected);
  return {
    removedRanges: listChangedRanges(changes.filter((change) => !change.added)),
    addedRanges: listChangedRanges(changes.filter((change) => !change.removed)),
  };
}

/** `changes` must spell one of the two texts. A range excludes its surrounding spaces. */
function listChangedRanges(changes: Change[]): TextRange[] {
  const ranges: TextRange[] = [];
  let offset = 0;
  for (const { value, added, removed } of changes) {
    const words = value.trim();
    if ((added || removed) && words !== "") {
      const start = offset + value.indexOf(words);
      ranges.push({ start, end: start + words.length });
    }
    offset += value.length;
  }
  return ranges;
}
