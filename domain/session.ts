import type { AnswerOutcome, AnswerResult } from "./answer";
import type { Card } from "./progress";
import { isDue } from "./scheduler";
import type { Word } from "./word";

/** A forgotten card returns after this many other cards, or at the end of a shorter queue. */
const RETRY_OFFSET = 10;
export const PRACTICE_CARD_COUNT = 10;

/** `daily` is the scheduled session. The other modes are extra practice. */
export const SESSION_MODES = ["daily", "soonestDue", "mostForgotten"] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export type SessionStep = {
  card: Card;
  outcome: AnswerOutcome;
  /** The new card that took the slot of `card` when it was set aside. */
  replacement: Card | null;
};

/** `queue[0]` is the current card. `steps` is the undo stack, oldest first. */
export type Session = { queue: Card[]; steps: SessionStep[] };

export type SessionTotals = {
  reviewedCount: number;
  correctCount: number;
  setAsideCount: number;
  forgottenWords: Word[];
  hasUsedFreeze: boolean;
  hasEarnedFreeze: boolean;
};

export function advanceSession(session: Session, step: SessionStep): Session {
  const queue = session.queue.slice(1);
  const { progress } = step.outcome.after;
  if (isDue(progress, step.outcome.log.localDate)) {
    queue.splice(RETRY_OFFSET, 0, { word: step.card.word, progress });
  }
  if (step.replacement) {
    queue.push(step.replacement);
  }
  return { queue, steps: [...session.steps, step] };
}

export function revertLastStep(session: Session): Session {
  const step = session.steps.at(-1);
  if (!step) {
    return session;
  }
  const addedWordIds = [step.card.word.id, step.replacement?.word.id];
  return {
    queue: [step.card, ...session.queue.filter((card) => !addedWordIds.includes(card.word.id))],
    steps: session.steps.slice(0, -1),
  };
}

/** Keeps the current card and the undo stack, and replaces the cards that follow. */
export function replaceUpcomingCards(session: Session, cards: Card[]): Session {
  const [currentCard] = session.queue;
  if (!currentCard) {
    return session;
  }
  const upcomingCards = cards.filter((card) => card.word.id !== currentCard.word.id);
  return { ...session, queue: [currentCard, ...upcomingCards] };
}

export function getSessionProgress(session: Session): { doneCount: number; totalCount: number } {
  const doneCount = session.steps.filter((step) => step.outcome.log.result !== "setAside").length;
  return { doneCount, totalCount: doneCount + session.queue.length };
}

/** Counts each word once, by its first answer. */
export function summarizeSession(session: Session): SessionTotals {
  const answeredWordIds = new Set<string>();
  const wordsByResult: Record<AnswerResult, Word[]> = { knew: [], forgot: [], setAside: [] };
  for (const { card, outcome } of session.steps) {
    if (!answeredWordIds.has(card.word.id)) {
      answeredWordIds.add(card.word.id);
      wordsByResult[outcome.log.result].push(card.word);
    }
  }
  const outcomes = session.steps.map((step) => step.outcome);
  return {
    reviewedCount: wordsByResult.knew.length + wordsByResult.forgot.length,
    correctCount: wordsByResult.knew.length,
    setAsideCount: wordsByResult.setAside.length,
    forgottenWords: wordsByResult.forgot,
    hasUsedFreeze: outcomes.some((outcome) => outcome.frozenActivity !== null),
    hasEarnedFreeze: outcomes.some(
      ({ before, after }) => after.streak.freezes > before.streak.freezes
    ),
  };
}
