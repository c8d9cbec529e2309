import fc from "fast-check";

import { buildDayActivity, buildNewProgress, TODAY } from "@/test/builders";

import { computeAnswerOutcome } from "../answer";
import {
  advanceSession,
  getSessionProgress,
  replaceUpcomingCards,
  revertLastStep,
  summarizeSession,
} from "../session";
import { EMPTY_STREAK } from "../streak";

// Each letter of a string is the id of one card.

function buildCards(wordIds) {
  return wordIds.split("").map((id) => ({ word: { id }, progress: buildNewProgress(id) }));
}

function buildSession(wordIds) {
  return { queue: buildCards(wordIds), steps: [] };
}

function formatQueue(session) {
  return session.queue.map((card) => card.word.id).join("");
}

function answerCard(session, result, replacement = null) {
  const [card] = session.queue;
  const state = {
    progress: card.progress,
    activity: buildDayActivity(TODAY),
    streak: EMPTY_STREAK,
  };
  const outcome = computeAnswerOutcome(state, { localDate: TODAY, result });
  return advanceSession(session, { card, outcome, replacement });
}

function answerCards(wordIds, results) {
  return results.reduce((session, result) => answerCard(session, result), buildSession(wordIds));
}

test("a known card leaves the queue", () => {
  expect(formatQueue(answerCards("abc", ["knew"]))).toBe("bc");
});

test("a forgotten card goes to the end of a short queue", () => {
  expect(formatQueue(answerCards("abc", ["forgot"]))).toBe("bca");
});

test("a forgotten card goes 10 cards on in a long queue", () => {
  expect(formatQueue(answerCards("abcdefghijklmn", ["forgot"]))).toBe("bcdefghijkalmn");
});

test("a card that is forgotten on its retry is not requeued", () => {
  expect(formatQueue(answerCards("a", ["forgot", "forgot"]))).toBe("");
});

test("the replacement of a set-aside card keeps the session's length", () => {
  const session = answerCard(buildSession("abc"), "setAside", buildCards("d")[0]);

  expect(formatQueue(session)).toBe("bcd");
  expect(getSessionProgress(session)).toEqual({ doneCount: 0, totalCount: 3 });
});

test("a retry lengthens the session by one", () => {
  expect(getSessionProgress(answerCards("abc", ["knew", "forgot"]))).toEqual({
    doneCount: 2,
    totalCount: 4,
  });
});

test("the summary counts each word once, by its first answer", () => {
  const session = answerCards("abcd", ["knew", "forgot", "forgot", "setAside", "knew", "forgot"]);

  expect(summarizeSession(session)).toEqual({
    hasEarnedFreeze: false,
    hasUsedFreeze: false,
    reviewedCount: 3,
    correctCount: 1,
    forgottenWords: [{ id: "b" }, { id: "c" }],
    setAsideCount: 1,
  });
});

test("reloading the queue keeps the current card first, once", () => {
  expect(formatQueue(replaceUpcomingCards(buildSession("ab"), buildCards("xab")))).toBe("axb");
});

test("reloading the queue does not reopen a finished session", () => {
  expect(formatQueue(replaceUpcomingCards(answerCards("a", ["knew"]), buildCards("x")))).toBe("");
});

test("undo changes nothing before the first answer", () => {
  expect(revertLastStep(buildSession("ab"))).toEqual(buildSession("ab"));
});

test("undo restores the session after any answer", () => {
  const resultsArbitrary = fc.array(fc.constantFrom("knew", "forgot"), { maxLength: 14 });
  fc.assert(
    fc.property(resultsArbitrary, (results) => {
      let session = buildSession("abcdefghijklmn");
      for (const result of results) {
        const nextSession = answerCard(session, result);

        expect(revertLastStep(nextSession)).toEqual(session);
        session = nextSession;
      }
    })
  );
});
