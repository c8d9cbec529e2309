import { createStore } from "zustand/vanilla";

import { recordAnswer, undoAnswer } from "@/database/answers";
import type { Database } from "@/database/connection";
import {
  findReplacementCard,
  loadSessionQueue,
  type SessionOptions,
} from "@/database/sessionQueue";
import type { AnswerResult } from "@/domain/answer";
import { toLocalDate } from "@/domain/localDate";
import {
  advanceSession,
  replaceUpcomingCards,
  revertLastStep,
  type Session,
} from "@/domain/session";
import type { Services } from "@/services/services";

/** An answer this soon after a card face appears is the second half of a double tap. */
export const ANSWER_DELAY_MS = 200;

export type SessionState = {
  /** Null until the queue has loaded. */
  session: Session | null;
  isRevealed: boolean;
  /** Why the session did not load, or why the last write failed. The next success clears it. */
  error: unknown;
  /** Starts the session. In a running session, replaces the cards after the current one. */
  loadQueue: (options: SessionOptions) => Promise<void>;
  revealCard: () => void;
  /** Resolves to whether the answer was recorded. */
  answerCard: (result: AnswerResult) => Promise<boolean>;
  undoLastAnswer: () => Promise<void>;
};

export function createSessionStore(
  database: Database,
  { clock, createId, haptics }: Pick<Services, "clock" | "createId" | "haptics">
) {
  let isWriting = false;
  let queueOptions: SessionOptions | null = null;
  let faceShownAtMs = Number.NEGATIVE_INFINITY;

  return createStore<SessionState>((set, get) => {
    function showFace(state: Pick<SessionState, "session" | "isRevealed">) {
      faceShownAtMs = clock.getNow().getTime();
      set({ ...state, error: null });
    }

    /** Ignores the call while another write is pending. A failure keeps the current card. */
    async function writeExclusively(write: () => Promise<(session: Session) => Session>) {
      if (isWriting) {
        return false;
      }
      isWriting = true;
      try {
        const updateSession = await write();
        const { session } = get();
        showFace({ session: session && updateSession(session), isRevealed: false });
        return true;
      } catch (error) {
        set({ error });
        return false;
      } finally {
        isWriting = false;
      }
    }

    return {
      session: null,
      isRevealed: false,
      error: null,

      async loadQueue(options) {
        try {
          const queue = await database.read((connection) => loadSessionQueue(connection, options));
          const { session } = get();
          queueOptions = options;
          set({
            session: session ? replaceUpcomingCards(session, queue) : { queue, steps: [] },
            error: null,
          });
        } catch (error) {
          // A running session continues with the cards that it has.
          if (get().session === null) {
            set({ error });
          }
        }
      },

      revealCard() {
        const { session, isRevealed } = get();
        if (!isRevealed) {
          showFace({ session, isRevealed: true });
        }
      },

      async answerCard(result) {
        const { session, isRevealed } = get();
        const card = session?.queue[0];
        const now = clock.getNow();
        // The absolute value keeps a clock that was set back from blocking every answer.
        const isTooEarly = Math.abs(now.getTime() - faceShownAtMs) < ANSWER_DELAY_MS;
        const isOffered = result === "setAside" ? card?.progress.state === "new" : isRevealed;
        if (!card || !isOffered || isTooEarly) {
          return false;
        }

        return writeExclusively(async () => {
          const step = await database.write(async (connection) => ({
            card,
            replacement:
              result === "setAside" ? await findReplacementCard(connection, session.queue) : null,
            outcome: await recordAnswer(connection, {
              id: createId(),
              wordId: card.word.id,
              at: now.toISOString(),
              localDate: toLocalDate(now),
              result,
            }),
          }));
          haptics.playAnswerFeedback(result);
          return (current) => advanceSession(current, step);
        });
      },

      async undoLastAnswer() {
        const step = get().session?.steps.at(-1);
        if (!step) {
          return;
        }
        const isUndone = await writeExclusively(async () => {
          await database.write((connection) => undoAnswer(connection, step.outcome));
          return revertLastStep;
        });
        // A queue that was loaded after midnight has not counted the returning card in its quota.
        if (isUndone && queueOptions && step.outcome.log.localDate < queueOptions.today) {
          await get().loadQueue(queueOptions);
        }
      },
    };
  });
}
