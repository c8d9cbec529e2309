import {
  buildDayActivity,
  buildNewProgress,
  buildProgress,
  buildStreak,
  TODAY,
} from "@/test/builders";

import { computeAnswerOutcome } from "../answer";
import { getNewWordQuota } from "../dayActivity";

/** Gives `results` to one word on one day, and returns the last outcome. */
function answerWord(progress, ...results) {
  let outcome = { after: { progress, activity: buildDayActivity(TODAY), streak: buildStreak(3) } };
  for (const result of results) {
    outcome = computeAnswerOutcome(outcome.after, { localDate: TODAY, result });
  }
  return outcome;
}

test("the log holds the result and both boxes", () => {
  const { log } = answerWord(buildProgress({ box: 4 }), "forgot");

  expect(log).toMatchObject({ result: "forgot", boxBefore: 4, boxAfter: 1, localDate: TODAY });
});

test("day activity counts every answer, and a new word once", () => {
  const { after } = answerWord(buildNewProgress(), "forgot", "knew");

  expect(after.activity).toMatchObject({
    studied: true,
    reviews: 2,
    forgotCount: 1,
    newLearned: 1,
  });
});

test("only the first review of a day extends the streak", () => {
  expect(answerWord(buildProgress(), "forgot", "knew").after.streak.current).toBe(4);
});

test("setting a word aside is logged, but is not a review", () => {
  const { after, log } = answerWord(buildNewProgress(), "setAside");

  expect(log.result).toBe("setAside");
  expect(after).toEqual({
    progress: { ...buildNewProgress(), state: "setAside" },
    activity: buildDayActivity(TODAY),
    streak: buildStreak(3),
  });
});

test.each([
  ["a known older word", buildProgress(), ["knew"], 1, 1],
  ["an older word known only on its retry", buildProgress(), ["forgot", "knew"], 1, 0],
  ["an older word practiced twice", buildProgress(), ["knew", "knew"], 1, 1],
  ["a word started today", buildNewProgress(), ["knew", "knew"], 0, 0],
])("recall counts %s by its first answer", (_, progress, results, attemptCount, successCount) => {
  expect(answerWord(progress, ...results).after.activity).toMatchObject({
    recallAttemptCount: attemptCount,
    recallSuccessCount: successCount,
  });
});

test("the quota is 0 when the limit drops below the words already started", () => {
  expect(getNewWordQuota(buildDayActivity(TODAY, { newLearned: 8 }), 5)).toBe(0);
});
