import { randomUUID } from "node:crypto";

import type { PackContent } from "@/database/packContent";
import { createDayActivity, type DayActivity } from "@/domain/dayActivity";
import type { PackEntry } from "@/domain/pack";
import { createProgress, type Progress } from "@/domain/progress";
import { EMPTY_STREAK, type Streak } from "@/domain/streak";
import type { Level } from "@/domain/word";

/** The date on which the fake clock starts, a Monday. */
export const TODAY = "2027-01-11";
export const YESTERDAY = "2027-01-10";
export const TOMORROW = "2027-01-12";

export function buildNewProgress(wordId = "word"): Progress {
  return createProgress(wordId, TODAY);
}

/** By default the word is in box 1, is due today and was last reviewed a week ago. */
export function buildProgress(fields: Partial<Progress> = {}): Progress {
  return {
    ...buildNewProgress(),
    state: "learning",
    reviews: 1,
    lastReviewDate: "2027-01-04",
    lastReviewedAt: "2027-01-04T09:00:00.000Z",
    ...fields,
  };
}

/** By default the streak is the longest so far, has no frozen day and ends yesterday. */
export function buildStreak(current: number, fields: Partial<Streak> = {}): Streak {
  return {
    ...EMPTY_STREAK,
    current,
    longest: current,
    consecutiveDays: current,
    lastStudyDate: YESTERDAY,
    ...fields,
  };
}

export function buildDayActivity(date: string, fields: Partial<DayActivity> = {}): DayActivity {
  return { ...createDayActivity(date), studied: Boolean(fields.reviews), ...fields };
}

export function buildPackEntry(english: string): PackEntry {
  return {
    id: randomUUID(),
    english,
    partOfSpeech: "noun",
    turkish: "anlam",
    synonyms: [],
    antonyms: [],
    example: "",
    exampleTurkish: "",
  };
}

export function buildPackContent(
  entries: Partial<Record<Level, PackEntry[]>>,
  version = "1"
): PackContent {
  return {
    version,
    loadEntries: () => ({ A1: [], A2: [], B1: [], B2: [], C1: [], C2: [], ...entries }),
  };
}
