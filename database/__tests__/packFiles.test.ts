import { createHash } from "node:crypto";

import { containsWord } from "@/domain/inflection";
import { packEntrySchema } from "@/domain/pack";
import { wordInputSchema } from "@/domain/wordInput";

import { BUNDLED_PACK_CONTENT } from "../packContent";

const packs = BUNDLED_PACK_CONTENT.loadEntries();
const entries = Object.values(packs).flat();

function listHeadwords(predicate) {
  return entries.filter(predicate).map((entry) => entry.english);
}

test("the content version is the hash of the packs, so that a correction reaches installed apps", () => {
  const hash = createHash("sha256").update(JSON.stringify(packs)).digest("hex").slice(0, 12);

  expect(BUNDLED_PACK_CONTENT.version).toBe(hash);
});

test("the six packs hold 1,650 words", () => {
  const wordCounts = Object.entries(packs).map(([level, { length }]) => [level, length]);

  expect(Object.fromEntries(wordCounts)).toEqual({
    A1: 300,
    A2: 300,
    B1: 350,
    B2: 350,
    C1: 200,
    C2: 150,
  });
});

test("every entry has exactly the fields of the schema", () => {
  const strictSchema = packEntrySchema.strict();

  expect(listHeadwords((entry) => !strictSchema.safeParse(entry).success)).toEqual([]);
});

test("every entry passes the word form unchanged", () => {
  for (const { id: _, ...fields } of entries) {
    const input = { ...fields, level: null };

    expect(wordInputSchema.safeParse(input).data).toEqual(input);
  }
});

test.each(["id", "english", "example"])("no %s appears twice", (field) => {
  const values = entries.map((entry) => entry[field].toLowerCase());

  expect(values.filter((value, index) => values.indexOf(value) !== index)).toEqual([]);
});

test("every example contains its word or an inflection", () => {
  expect(listHeadwords((entry) => !containsWord(entry.example, entry.english))).toEqual([]);
});

test("every example has a Turkish translation", () => {
  expect(listHeadwords((entry) => entry.exampleTurkish === "")).toEqual([]);
});

test("every verb has a Turkish meaning in -mak or -mek", () => {
  expect(
    listHeadwords((entry) => entry.partOfSpeech === "verb" && !/m[ae]k\b/.test(entry.turkish))
  ).toEqual([]);
});

test("a word, its synonyms and its antonyms do not overlap", () => {
  const overlappingWords = listHeadwords(({ english, synonyms, antonyms }) => {
    const words = [english, ...synonyms, ...antonyms];
    return new Set(words).size < words.length;
  });

  expect(overlappingWords).toEqual([]);
});

test.each([
  ["synonyms", 0.92],
  ["antonyms", 0.6],
])("the share of words with %s is at least %d", (field, minRatio) => {
  const wordCount = listHeadwords((entry) => entry[field].length > 0).length;

  expect(wordCount / entries.length).toBeGreaterThanOrEqual(minRatio);
});

test("of the words that the acceptance checks use, only borrow is a pack word", () => {
  const words = ["borrow", "resilient", "ambiguous"];

  expect(listHeadwords((entry) => words.includes(entry.english))).toEqual(["borrow"]);
});
