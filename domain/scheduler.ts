import { clamp } from "./clamp";
import { addLocalDays, type LocalDate } from "./localDate";
import {
  type Box,
  DEFAULT_EASE,
  MAX_EASE,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  type Progress,
} from "./progress";

export type ReviewResult = "knew" | "forgot";
export type Review = { result: ReviewResult; today: LocalDate; reviewedAt: string };

export const BASE_INTERVAL_DAYS: Record<Box, number> = { 1: 0, 2: 1, 3: 3, 4: 7, 5: 16 };

const NEXT_BOX: Record<Box, Box> = { 1: 2, 2: 3, 3: 4, 4: 5, 5: 5 };
const KNEW_EASE_CHANGE_TENTHS = 1;
const FORGOT_EASE_CHANGE_TENTHS = -2;

/** Returns the progress after `review`. Both the button preview and the saved answer call it. */
export function scheduleReview(progress: Progress, review: Review): Progress {
  const { result, today, reviewedAt } = review;
  return {
    ...(result === "knew" ? promoteCard(progress, today) : demoteCard(progress, today)),
    state: "learning",
    reviews: progress.reviews + 1,
    consecutiveCorrect: result === "knew" ? progress.consecutiveCorrect + 1 : 0,
    lastReviewedAt: reviewedAt,
    lastReviewDate: today,
  };
}

export function isDue(progress: Progress, today: LocalDate): boolean {
  return progress.state === "learning" && progress.dueAt <= today;
}

/** Knowing a word before it is due leaves its box, ease and due date unchanged. */
export function isExtraPractice(progress: Progress, today: LocalDate): boolean {
  return progress.state === "learning" && !isDue(progress, today);
}

function promoteCard(progress: Progress, today: LocalDate): Progress {
  if (isExtraPractice(progress, today)) {
    return progress;
  }

  const box = NEXT_BOX[progress.box];
  const ease = changeEase(progress.ease, KNEW_EASE_CHANGE_TENTHS);
  const scaledDays =
    progress.box === 5
      ? (progress.intervalDays * toTenths(ease)) / 10
      : (BASE_INTERVAL_DAYS[box] * toTenths(ease)) / toTenths(DEFAULT_EASE);
  const intervalDays = clamp(Math.round(scaledDays), 1, MAX_INTERVAL_DAYS);
  return { ...progress, box, ease, intervalDays, dueAt: addLocalDays(today, intervalDays) };
}

function demoteCard(progress: Progress, today: LocalDate): Progress {
  const isRetry = progress.lastLapseDate === today;
  const intervalDays = isRetry ? 1 : 0;
  return {
    ...progress,
    box: 1,
    ease: changeEase(progress.ease, FORGOT_EASE_CHANGE_TENTHS),
    intervalDays,
    dueAt: addLocalDays(today, intervalDays),
    lapses: progress.lapses + 1,
    lastLapseDate: today,
  };
}

function changeEase(ease: number, changeTenths: number): number {
  return clamp((toTenths(ease) + changeTenths) / 10, MIN_EASE, MAX_EASE);
}

/** Integer tenths keep floating-point error out of the ease and of half-up rounding. */
function toTenths(ease: number): number {
  return Math.round(ease * 10);
}
