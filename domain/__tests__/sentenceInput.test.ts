import { createSentenceInputSchema } from "../sentenceInput";

const schema = createSentenceInputSchema("go");

function listErrors(sentence: string): string[] {
  return schema.safeParse({ sentence }).error?.issues.map((issue) => issue.message) ?? [];
}

test.each([
  ["3 characters", "Go!"],
  ["300 characters", "Go".padEnd(300, "!")],
  ["an inflection", "We went home."],
])("accepts %s", (_name, sentence) => {
  expect(listErrors(sentence)).toEqual([]);
});

test.each([
  ["2 characters between spaces", "  Go  ", "tooShort"],
  ["301 characters", "Go".padEnd(301, "!"), "tooLong"],
  ["the word only inside another", "It is good.", "missingWord"],
])("rejects %s", (_name, sentence, expectedError) => {
  expect(listErrors(sentence)).toEqual([expectedError]);
});

test("normalizes spaces and apostrophes", () => {
  expect(schema.parse({ sentence: " Let’s\n go. " })).toEqual({ sentence: "Let's go." });
});
