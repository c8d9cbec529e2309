import fc from "fast-check";

import { saveStreak } from "@/database/streak";
import { addLocalDays } from "@/domain/localDate";
import { buildPackContent, buildPackEntry, buildStreak, TODAY, TOMORROW } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { dumpDatabase } from "@/test/nodeConnection";
import { startSession } from "@/test/startSession";
import { failStatements } from "@/test/statements";

const WORDS = "abcdefghijklmnop".split("");
const packContent = buildPackContent({ A1: WORDS.map((english) => buildPackEntry(english)) });

async function startShortSession(newPerDay = 3) {
  const learner = await createLearner({ levels: ["A1"], packContent });
  return {
    learner,
    clock: learner.services.clock,
    session: await startSession(learner, newPerDay),
  };
}

describe("accidental taps", () => {
  test("a card that is not revealed cannot be answered", async () => {
    const { session } = await startShortSession();

    expect(await session.getState().answerCard("knew")).toBe(false);
  });

  test("a tap within 200 ms of the reveal is ignored and does not restart the timer", async () => {
    const { session, clock } = await startShortSession();
    session.getState().revealCard();

    clock.advanceMs(199);
    expect(await session.getState().answerCard("knew")).toBe(false);

    clock.advanceMs(1);
    expect(await session.getState().answerCard("knew")).toBe(true);
  });

  test("a double tap on I already know it does not set the next card aside", async () => {
    const { session, clock } = await startShortSession();
    await session.getState().answerCard("setAside");

    clock.advanceMs(50);
    await session.getState().answerCard("setAside");

    expect(session.listQueuedWords()).toEqual(["b", "c", "d"]);
  });

  test("a clock that is set back does not block answers", async () => {
    const { session, clock } = await startShortSession();
    session.getState().revealCard();

    clock.advanceMs(-3_600_000);

    expect(await session.getState().answerCard("knew")).toBe(true);
  });
});

describe("setting aside", () => {
  test("each set-aside card gives its slot to the next new word", async () => {
    const { session } = await startShortSession();

    await session.answerCard("setAside");
    await session.answerCard("knew");
    await session.answerCard("setAside");

    expect(session.listQueuedWords()).toEqual(["d", "e"]);
  });

  test("the queue shortens when no new word is left", async () => {
    const { session } = await startShortSession(WORDS.length);

    await session.answerCard("setAside");

    expect(session.listQueuedWords()).toEqual(WORDS.slice(1));
  });

  test("a started word cannot be set aside from its card", async () => {
    const { session } = await startShortSession(1);
    await session.answerCard("forgot");

    expect(await session.answerCard("setAside")).toBe(false);
  });
});

test("a retry survives a restart, and is not requeued a second time", async () => {
  const { learner, session } = await startShortSession(1);
  await session.answerCard("forgot");

  const restartedSession = await startSession(learner, 1);
  await restartedSession.answerCard("forgot");

  expect(restartedSession.listQueuedWords()).toEqual([]);
  expect(await learner.getProgress("a")).toMatchObject({ lapses: 2, dueAt: TOMORROW });
});

describe("undo", () => {
  test("a failed undo keeps the answer and can be repeated", async () => {
    const { learner, session } = await startShortSession();
    await session.answerCard("knew");
    failStatements(learner.connection, /COMMIT/, "disk I/O error");

    await session.getState().undoLastAnswer();
    expect(session.listQueuedWords()).toEqual(["b", "c"]);

    learner.connection.onStatement = null;
    await session.getState().undoLastAnswer();
    expect(session.listQueuedWords()).toEqual(["a", "b", "c"]);
  });

  test("a new word that returns after midnight counts against the new date's quota", async () => {
    const { session, clock } = await startShortSession(2);
    await session.answerCard("knew");
    clock.advanceDays(1);
    await session.loadQueue();

    await session.getState().undoLastAnswer();

    expect(session.listQueuedWords()).toEqual(["a", "b"]);
  });

  const historyArbitrary = fc.record({
    dueBoxes: fc.array(fc.integer({ min: 1, max: 5 }), { maxLength: 8 }),
    streakLength: fc.integer({ min: 1, max: 14 }),
    freezes: fc.nat(2),
    daysSinceStudy: fc.integer({ min: 1, max: 3 }),
  });
  const answersArbitrary = fc.array(fc.constantFrom("knew", "forgot", "setAside"), {
    maxLength: 20,
    size: "max",
  });

  async function startSessionAfter({ dueBoxes, streakLength, freezes, daysSinceStudy }) {
    const learner = await createLearner({ levels: ["A1"], packContent });
    for (const [index, box] of dueBoxes.entries()) {
      await learner.startWord(WORDS[index], { box, intervalDays: 16 });
    }
    const lastStudyDate = addLocalDays(TODAY, -daysSinceStudy);
    await saveStreak(learner.connection, buildStreak(streakLength, { freezes, lastStudyDate }));
    return { learner, session: await startSession(learner, 6) };
  }

  test("each undo restores the database and the queue exactly, back to the first card", async () => {
    await fc.assert(
      fc.asyncProperty(historyArbitrary, answersArbitrary, async (history, results) => {
        const { learner, session } = await startSessionAfter(history);
        const captureState = () => [dumpDatabase(learner.connection), session.getState().session];
        const statesBeforeAnswers = [];
        for (const result of results) {
          const state = captureState();
          if (await session.answerCard(result)) {
            statesBeforeAnswers.push(state);
          }
        }

        for (const expectedState of statesBeforeAnswers.reverse()) {
          await session.getState().undoLastAnswer();

          expect(captureState()).toEqual(expectedState);
        }
      }),
      { numRuns: 50 }
    );
  });

  test("as many undos as answers restore the database across midnight", async () => {
    await fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        answersArbitrary,
        fc.nat(10),
        async (history, results, midnightIndex) => {
          const { learner, session } = await startSessionAfter(history);
          const initialRows = dumpDatabase(learner.connection);
          for (const [index, result] of results.entries()) {
            if (index === midnightIndex) {
              learner.services.clock.advanceDays(1);
              await session.loadQueue();
            }
            await session.answerCard(result);
          }

          for (const _ of results) {
            await session.getState().undoLastAnswer();
          }

          expect(dumpDatabase(learner.connection)).toEqual(initialRows);
        }
      ),
      { numRuns: 25 }
    );
  });
});
