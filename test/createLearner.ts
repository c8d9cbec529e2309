import { recordAnswer } from "@/database/answers";
import { getCard } from "@/database/cards";
import { setMetadata } from "@/database/metadata";
import { openDatabase } from "@/database/openDatabase";
import { saveOwnWord } from "@/database/ownWords";
import { BUNDLED_PACK_CONTENT, type PackContent } from "@/database/packContent";
import { setPackActive } from "@/database/packs";
import { getProgress, updateProgress } from "@/database/progress";
import type { AnswerResult } from "@/domain/answer";
import { toLocalDate } from "@/domain/localDate";
import type { Settings } from "@/domain/preferences";
import type { Progress } from "@/domain/progress";
import type { Level } from "@/domain/word";
import type { WordInput } from "@/domain/wordInput";
import { SETTINGS_STORAGE_KEY } from "@/stores/settingsStore";

import { createTestServices } from "./createTestServices";

export type Learner = Awaited<ReturnType<typeof createLearner>>;

type LearnerOptions = { levels?: Level[]; settings?: Partial<Settings>; packContent?: PackContent };

export function buildWordInput(fields: Partial<WordInput> = {}): WordInput {
  return {
    english: "resilient",
    partOfSpeech: null,
    turkish: "dayanıklı",
    synonyms: [],
    antonyms: [],
    example: "",
    exampleTurkish: "",
    level: null,
    ...fields,
  };
}

/** A learner who has finished onboarding, on Monday 2027-01-11 at 09:00, with the real packs. */
export async function createLearner({
  levels = [],
  settings = {},
  packContent = BUNDLED_PACK_CONTENT,
}: LearnerOptions = {}) {
  const services = createTestServices();
  const { connection, clock, storage } = services;
  await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(settings));
  const database = await openDatabase(connection, { packContent, now: clock.getNow() });
  await setMetadata(connection, "onboardingCompleted", "true");
  for (const level of levels) {
    await setPackActive(connection, level, true);
  }

  function getWordId(english: string): string {
    return connection.sqlite
      .prepare("SELECT id FROM words WHERE english = ? ORDER BY packId")
      .pluck()
      .get(english);
  }

  return {
    services,
    connection,
    database,
    getWordId,
    getCard: (english: string) => getCard(connection, getWordId(english)),
    getProgress: (english: string) => getProgress(connection, getWordId(english)),
    /** Puts a word into a box. By default it is due today and was last reviewed a week ago. */
    async startWord(english: string, fields: Partial<Progress> = {}) {
      await updateProgress(connection, getWordId(english), (progress) => ({
        ...progress,
        state: "learning",
        dueAt: toLocalDate(clock.getNow()),
        reviews: 1,
        lastReviewDate: "2027-01-04",
        lastReviewedAt: "2027-01-04T09:00:00.000Z",
        ...fields,
      }));
    },
    /** Records an answer at the clock's time, without a screen. */
    answerWord(english: string, result: AnswerResult) {
      const now = clock.getNow();
      const answer = {
        id: services.createId(),
        wordId: getWordId(english),
        at: now.toISOString(),
        localDate: toLocalDate(now),
        result,
      };
      return database.write((transaction) => recordAnswer(transaction, answer));
    },
    async addOwnWord(fields: Partial<WordInput> = {}) {
      const wordId = services.createId();
      await saveOwnWord(connection, wordId, buildWordInput(fields), clock.getNow());
      return wordId;
    },
  };
}
