import { appendWord, type Conversation, findUsedWords, listSuggestedWords } from "../conversation";

function buildLearnedWords(...englishWords: string[]) {
  return englishWords.map((english, index) => ({ id: `word${index}`, english }));
}

function buildConversation(englishWords: string[], usedWords: string[] = []): Conversation {
  return {
    messages: [{ id: "message", role: "user", text: usedWords.join(" "), usedWords }],
    learnedWords: buildLearnedWords(...englishWords),
    level: undefined,
  };
}

describe("findUsedWords", () => {
  test("finds inflections as whole words", () => {
    const learnedWords = buildLearnedWords("go", "art", "look after");

    const usedWords = findUsedWords("I went to a party and looked after a cat.", learnedWords);

    expect(usedWords.map((word) => word.english)).toEqual(["go", "look after"]);
  });

  test("finds both words that share a spelling", () => {
    expect(findUsedWords("My order", buildLearnedWords("order", "order"))).toHaveLength(2);
  });
});

describe("listSuggestedWords", () => {
  test("returns the first three spellings", () => {
    const conversation = buildConversation(["order", "order", "pay", "tip", "bill"]);

    expect(listSuggestedWords(conversation, "")).toEqual(["order", "pay", "tip"]);
  });

  test("replaces a word that a message has used", () => {
    const conversation = buildConversation(["order", "pay", "tip", "bill"], ["pay"]);

    expect(listSuggestedWords(conversation, "")).toEqual(["order", "tip", "bill"]);
  });

  test("omits a word that the draft uses", () => {
    expect(listSuggestedWords(buildConversation(["order", "pay"]), "I paid")).toEqual(["order"]);
  });
});

test.each([
  ["", "pay "],
  ["Can I", "Can I pay "],
  ["Can I ", "Can I pay "],
])("appendWord turns %j into %j", (draft, expected) => {
  expect(appendWord(draft, "pay")).toBe(expected);
});
