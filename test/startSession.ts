import type { AnswerResult } from "@/domain/answer";
import { toLocalDate } from "@/domain/localDate";
import { ANSWER_DELAY_MS, createSessionStore } from "@/stores/sessionStore";

import type { Learner } from "./createLearner";

/** Starts a daily session without a screen. */
export async function startSession({ database, services }: Learner, newPerDay = 10) {
  const { clock } = services;
  const { getState } = createSessionStore(database, services);

  function loadQueue() {
    return getState().loadQueue({ mode: "daily", today: toLocalDate(clock.getNow()), newPerDay });
  }

  await loadQueue();
  return {
    getState,
    loadQueue,
    getCurrentCard: () => getState().session?.queue[0],
    listQueuedWords: () => getState().session?.queue.map((card) => card.word.english),
    /** Reveals the current card and answers it at a human pace. */
    answerCard(result: AnswerResult) {
      getState().revealCard();
      clock.advanceMs(ANSWER_DELAY_MS);
      return getState().answerCard(result);
    },
  };
}
