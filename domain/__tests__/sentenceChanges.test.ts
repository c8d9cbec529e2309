import type { TextRange } from "../inflection";
import { findSentenceChanges } from "../sentenceChanges";

function sliceRanges(text: string, ranges: TextRange[]): string[] {
  return ranges.map(({ start, end }) => text.slice(start, end));
}

test.each([
  ["a replacement", "He borrowed me his pen.", "He lent me his pen.", ["borrowed"], ["lent"]],
  ["a deletion", "I am agree.", "I agree.", ["am"], []],
  ["an insertion", "I have cat.", "I have a cat.", [], ["a"]],
  ["punctuation", "I agree", "I agree.", [], ["."]],
  ["a change of case", "Yes, i agree.", "Yes, I agree.", ["i"], ["I"]],
  ["a contraction", "She don't agree.", "She doesn't agree.", ["don't"], ["doesn't"]],
  ["nothing in an unchanged sentence", "I agree.", "I agree.", [], []],
])("marks %s", (_name, sentence, corrected, expectedRemoved, expectedAdded) => {
  const { removedRanges, addedRanges } = findSentenceChanges({ sentence, corrected });

  expect(sliceRanges(sentence, removedRanges)).toEqual(expectedRemoved);
  expect(sliceRanges(corrected, addedRanges)).toEqual(expectedAdded);
});
