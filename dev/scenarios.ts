import { restoreBackup } from "@/database/backup";
import type { SqlConnection } from "@/database/connection";
import { deleteMetadata } from "@/database/metadata";
import { openDatabase } from "@/database/openDatabase";
import { saveOwnWord } from "@/database/ownWords";
import { BUNDLED_PACK_CONTENT } from "@/database/packContent";
import { setPackActive } from "@/database/packs";
import { insertMissingProgress } from "@/database/progress";
import { listWords, saveWords } from "@/database/words";
import { type Backup, BACKUP_APP_ID, BACKUP_FORMAT_VERSION } from "@/domain/backup";
import { type LocalDate, toLocalDate } from "@/domain/localDate";
import { DEFAULT_PREFERENCES } from "@/domain/preferences";
import { EMPTY_STREAK } from "@/domain/streak";
import { type Level, LEVELS } from "@/domain/word";
import type { WordInput } from "@/domain/wordInput";

import { createCompoundWords, DEMO_WORD, DEMO_WORD_ID, LONGEST_WORD } from "./sampleWords";
import { listStudyDates, simulateLearner } from "./simulateLearner";

type Scenario = {
  levels: Level[];
  /** The first and last study day, and the missed days between them, in days before today. */
  history?: {
    firstDaysAgo: number;
    lastDaysAgo: number;
    missedDaysAgo?: number[];
    newPerDay: number;
  };
  ownWord?: WordInput;
  compoundWordCount?: number;
};

const DEMO_HISTORY = {
  firstDaysAgo: 60,
  lastDaysAgo: 1,
  missedDaysAgo: [3, 26, 27, 41],
  newPerDay: 7,
};
const DEMO: Scenario = { levels: ["B1", "B2"], history: DEMO_HISTORY, ownWord: DEMO_WORD };

const SCENARIOS = {
  freshInstall: { levels: [] },
  noPacks: { levels: [] },
  beginner: { levels: ["A1"] },
  firstDay: { levels: ["A1"], history: { firstDaysAgo: 0, lastDaysAgo: 0, newPerDay: 11 } },
  demo: DEMO,
  doneToday: {
    ...DEMO,
    ownWord: undefined,
    history: { ...DEMO_HISTORY, firstDaysAgo: 24, lastDaysAgo: 0, newPerDay: 14 },
  },
  freezePending: { ...DEMO, history: { ...DEMO_HISTORY, lastDaysAgo: 2, missedDaysAgo: [] } },
  streakLost: { ...DEMO, history: { ...DEMO_HISTORY, lastDaysAgo: 5 } },
  allStarted: { levels: ["C2"], history: { ...DEMO_HISTORY, firstDaysAgo: 20, newPerDay: 10 } },
  overdue: {
    levels: ["B2", "C1"],
    history: { firstDaysAgo: 190, lastDaysAgo: 150, newPerDay: 13 },
  },
  longestContent: { levels: [], ownWord: LONGEST_WORD },
  fiveDigits: {
    levels: [...LEVELS],
    compoundWordCount: 14_850,
    history: { firstDaysAgo: 0, lastDaysAgo: 0, newPerDay: 15_000 },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;
export const SCENARIO_NAMES = Object.keys(SCENARIOS) as ScenarioName[];

/** Replaces all data and preferences with those of the named learner. */
export async function loadScenario(rawConnection: SqlConnection, name: ScenarioName, now: Date) {
  const options = { packContent: BUNDLED_PACK_CONTENT, now };
  const database = await openDatabase(rawConnection, options);
  await database.write(async (connection) => {
    await restoreBackup(connection, createEmptyBackup(now), options);
    await applyScenario(connection, SCENARIOS[name], now);
    if (name === "freshInstall") {
      await deleteMetadata(connection, "onboardingCompleted");
    }
  });
}

/** Adds the learner of `scenario` to a database that holds only the packs. */
export async function applyScenario(connection: SqlConnection, scenario: Scenario, now: Date) {
  const { levels, history, ownWord, compoundWordCount = 0 } = scenario;
  const today: LocalDate = toLocalDate(now);
  for (const level of levels) {
    await setPackActive(connection, level, true);
  }
  const packWords = (await listWords(connection)).filter(
    (word) => word.packId && levels.includes(word.packId)
  );
  const compoundWords = createCompoundWords(packWords, compoundWordCount);
  await saveWords(connection, compoundWords);
  await insertMissingProgress(connection, today);
  if (ownWord) {
    await saveOwnWord(connection, DEMO_WORD_ID, ownWord, now);
  }
  if (history) {
    await simulateLearner(connection, {
      wordIds: [...compoundWords, ...packWords].map((word) => word.id),
      studyDates: listStudyDates(
        today,
        history.firstDaysAgo,
        history.lastDaysAgo,
        history.missedDaysAgo
      ),
      newPerDay: history.newPerDay,
      seed: 5,
    });
  }
}

function createEmptyBackup(now: Date): Backup {
  return {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: now.toISOString(),
    preferences: DEFAULT_PREFERENCES,
    streak: EMPTY_STREAK,
    packs: [],
    words: [],
    progress: [],
    reviewLogs: [],
    dayActivities: [],
    chatThreads: [],
    chatMessages: [],
    sentenceChecks: [],
    recordings: [],
  };
}
