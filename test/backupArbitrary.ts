import fc from "fast-check";

import { SCENES } from "@/domain/chat";
import { LEVELS, PARTS_OF_SPEECH } from "@/domain/word";

const id = fc.uuid({ version: 4 });
const count = fc.nat(100_000);
const box = fc.integer({ min: 1, max: 5 });
const instant = fc
  .date({ min: new Date("2020-01-01"), max: new Date("2040-01-01"), noInvalidDate: true })
  .map((date) => date.toISOString());
const localDate = instant.map((text) => text.slice(0, 10));

/** Any Unicode text, with a bias to what JSON, SQL and Turkish case mapping treat specially. */
function generateText(minLength = 1) {
  const special = fc.constantFrom(...`ışİğ'"\\%_ \n\0\uFFFD\u2028`.split(""), "🙂", "null", "1e3");
  const unit = fc.oneof(special, fc.string({ unit: "binary", minLength: 1, maxLength: 1 }));
  return fc.string({ unit, minLength, maxLength: 12 });
}

function generateTenths(min: number, max: number) {
  return fc.integer({ min, max }).map((tenths) => tenths / 10);
}

function generateRows(fields: Record<string, fc.Arbitrary<unknown>>, key = "id") {
  return fc.uniqueArray(fc.record(fields), { selector: (row) => row[key], maxLength: 6 });
}

function generateWord(wordId: string, sortIndex: number) {
  return fc
    .record({
      english: generateText(),
      partOfSpeech: fc.constantFrom(null, ...PARTS_OF_SPEECH),
      turkish: generateText(),
      synonyms: fc.array(generateText(), { maxLength: 8 }),
      antonyms: fc.array(generateText(), { maxLength: 8 }),
      example: generateText(0),
      exampleTurkish: generateText(0),
      level: fc.constantFrom(null, ...LEVELS),
      packId: fc.constantFrom(null, ...LEVELS),
      createdAt: instant,
      updatedAt: instant,
    })
    .map((word) => ({ ...word, id: wordId, sortIndex, source: word.packId ? "pack" : "own" }));
}

function generateProgress(wordId: string) {
  return fc.record({
    wordId: fc.constant(wordId),
    state: fc.constantFrom("new", "learning", "setAside"),
    box,
    ease: generateTenths(13, 30),
    intervalDays: fc.nat(120),
    dueAt: localDate,
    lastReviewedAt: fc.option(instant),
    lastReviewDate: fc.option(localDate),
    lastLapseDate: fc.option(localDate),
    reviews: count,
    lapses: count,
    consecutiveCorrect: count,
  });
}

function generateContent([wordIds, threadIds]: string[][]) {
  const wordId = fc.constantFrom(...wordIds);
  const scene = fc.constantFrom(...SCENES);
  return fc.record({
    preferences: fc.record({
      reminderOn: fc.boolean(),
      reminderTime: instant.map((text) => text.slice(11, 16)),
      newPerDay: fc.nat(50),
      speechRate: generateTenths(5, 15),
      language: fc.constantFrom("system", "tr", "en"),
    }),
    streak: fc.record({
      current: count,
      longest: count,
      freezes: fc.nat(2),
      consecutiveDays: count,
      lastStudyDate: fc.option(localDate),
    }),
    packs: fc.tuple(
      ...LEVELS.map((level) =>
        fc.boolean().map((active) => ({ id: level, level, wordCount: 0, active }))
      )
    ),
    words: fc.tuple(...wordIds.map(generateWord)),
    progress: fc.tuple(...wordIds.map(generateProgress)),
    reviewLogs: generateRows({
      id,
      wordId,
      at: instant,
      localDate,
      result: fc.constantFrom("knew", "forgot", "setAside"),
      boxBefore: box,
      boxAfter: box,
    }),
    dayActivities: generateRows(
      {
        date: localDate,
        reviews: count,
        forgotCount: count,
        newLearned: count,
        recallAttemptCount: count,
        recallSuccessCount: count,
        studied: fc.boolean(),
        freezeUsed: fc.boolean(),
      },
      "date"
    ),
    chatThreads: fc.tuple(
      ...threadIds.map((threadId) =>
        fc.record({ id: fc.constant(threadId), scene, createdAt: instant })
      )
    ),
    chatMessages: generateRows({
      id,
      threadId: fc.constantFrom(...threadIds),
      role: fc.constantFrom("user", "assistant"),
      text: generateText(),
      at: instant,
      usedWordIds: fc.array(fc.oneof(wordId, id), { maxLength: 3 }),
    }),
    sentenceChecks: generateRows({
      id,
      wordId,
      sentence: generateText(3),
      verdict: fc.constantFrom("correct", "minorIssues", "incorrect"),
      corrected: generateText(),
      explanation: generateText(),
      at: instant,
    }),
    recordings: generateRows(
      { wordId, url: id.map((name) => `https://beskutu.example/${name}`), createdAt: instant },
      "wordId"
    ),
  });
}

const ids = fc.uniqueArray(id, { minLength: 1, maxLength: 6 });

/** Every entity and preference of a backup, with valid references and without the header. */
export const backupContentArbitrary = fc.tuple(ids, ids).chain(generateContent);
