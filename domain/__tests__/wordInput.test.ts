import { buildWordInput } from "@/test/createLearner";

import { wordInputSchema } from "../wordInput";

function parseInput(fields) {
  return wordInputSchema.safeParse(buildWordInput(fields));
}

test.each([
  ["o’clock", "o'clock"],
  ["café", "café"],
  ["cafe\u0301", "café"],
  ["  look \u00a0 after\n", "look after"],
  ["well-known", "well-known"],
  ["I", "I"],
])("the English word %j is saved as %j", (english, expected) => {
  expect(parseInput({ english }).data.english).toBe(expected);
});

test.each([
  ["", "required"],
  ["   ", "required"],
  ["İsland", "turkishLetter"],
  ["I\u0307sland", "turkishLetter"],
  ["ısland", "turkishLetter"],
  ["-'", "notEnglish"],
  ["route 66", "notEnglish"],
  ["hello!", "notEnglish"],
  ["слово", "notEnglish"],
  ["smile 🙂", "notEnglish"],
])("the English word %j is rejected as %s", (english, expected) => {
  expect(parseInput({ english }).error.issues).toMatchObject([{ message: expected }]);
});

describe.each([
  ["english", 60, (length) => "a".repeat(length)],
  ["turkish", 120, (length) => "ş".repeat(length)],
  ["example", 200, (length) => "a".repeat(length)],
  ["exampleTurkish", 200, (length) => "ş".repeat(length)],
  ["synonyms", 8, (length) => "abcdefghi".slice(0, length).split("")],
  ["antonyms", 8, (length) => "abcdefghi".slice(0, length).split("")],
])("%s", (field, limit, buildValue) => {
  test(`accepts a length of ${limit}`, () => {
    expect(parseInput({ [field]: buildValue(limit) }).success).toBe(true);
  });

  test(`rejects a length of ${limit + 1}`, () => {
    const { error } = parseInput({ [field]: buildValue(limit + 1) });

    expect(error.issues).toMatchObject([{ path: [field] }]);
  });
});

test("the length is measured after normalization", () => {
  expect(parseInput({ turkish: ` ${"s\u0327".repeat(120)} ` }).success).toBe(true);
});
