import fc from "fast-check";

import { buildNewProgress, buildProgress, TODAY, TOMORROW } from "@/test/builders";

import { addLocalDays } from "../localDate";
import { isDue, scheduleReview } from "../scheduler";

const REVIEWED_AT = "2027-01-11T09:00:00.000Z";

function reviewWord(progress, result, today = TODAY) {
  return scheduleReview(progress, { result, today, reviewedAt: REVIEWED_AT });
}

describe("knowing a word", () => {
  test("moves a new word to box 2, due tomorrow", () => {
    expect(reviewWord(buildNewProgress(), "knew")).toMatchObject({
      state: "learning",
      box: 2,
      ease: 2.1,
      intervalDays: 1,
      dueAt: TOMORROW,
    });
  });

  test.each([
    [
      { box: 2, ease: 2 },
      { box: 3, ease: 2.1, intervalDays: 3, dueAt: "2027-01-14" },
    ],
    [
      { box: 3, ease: 2.1 },
      { box: 4, ease: 2.2, intervalDays: 8, dueAt: "2027-01-19" },
    ],
    [
      { box: 3, ease: 3 },
      { box: 4, ease: 3, intervalDays: 11, dueAt: "2027-01-22" },
    ],
    [
      { box: 4, ease: 2.2 },
      { box: 5, ease: 2.3, intervalDays: 18, dueAt: "2027-01-29" },
    ],
    [
      { box: 5, ease: 2.3, intervalDays: 18 },
      { box: 5, ease: 2.4, intervalDays: 43 },
    ],
    [
      { box: 5, ease: 2.5, intervalDays: 108 },
      { box: 5, ease: 2.6, intervalDays: 120 },
    ],
  ])("turns %j into %j", (before, expected) => {
    expect(reviewWord(buildProgress(before), "knew")).toMatchObject(expected);
  });

  test("rounds an exact half up where floating point gives 57.49999", () => {
    const progress = buildProgress({ box: 5, ease: 2.2, intervalDays: 25 });

    expect(reviewWord(progress, "knew").intervalDays).toBe(58);
  });

  test("schedules an overdue word from today", () => {
    const progress = buildProgress({ box: 2, dueAt: "2026-11-01" });

    expect(reviewWord(progress, "knew").dueAt).toBe("2027-01-14");
  });

  test("before its due date counts a review and keeps the schedule", () => {
    const schedule = { box: 3, ease: 2.1, intervalDays: 3, dueAt: "2027-01-13" };

    expect(reviewWord(buildProgress({ ...schedule, reviews: 4 }), "knew")).toMatchObject({
      ...schedule,
      reviews: 5,
      lastReviewedAt: REVIEWED_AT,
    });
  });

  test("extends the run of correct answers", () => {
    expect(reviewWord(buildProgress({ consecutiveCorrect: 2 }), "knew").consecutiveCorrect).toBe(3);
  });
});

describe("forgetting a word", () => {
  test("starts a new word in box 1, due today", () => {
    expect(reviewWord(buildNewProgress(), "forgot")).toMatchObject({
      state: "learning",
      box: 1,
      ease: 1.8,
      lapses: 1,
      dueAt: TODAY,
    });
  });

  test("returns a box 4 word to box 1 and stops the ease at 1.3", () => {
    const progress = buildProgress({ box: 4, ease: 1.4, lapses: 2, consecutiveCorrect: 3 });

    expect(reviewWord(progress, "forgot")).toMatchObject({
      box: 1,
      ease: 1.3,
      lapses: 3,
      consecutiveCorrect: 0,
      dueAt: TODAY,
    });
  });

  test("before its due date also returns it to box 1", () => {
    const progress = buildProgress({ box: 3, dueAt: "2027-01-13" });

    expect(reviewWord(progress, "forgot")).toMatchObject({ box: 1, lapses: 1, dueAt: TODAY });
  });
});

describe("the retry of a forgotten word", () => {
  const retry = reviewWord(buildProgress({ box: 4, ease: 1.4 }), "forgot");

  test("moves to box 2, due tomorrow, when known", () => {
    expect(reviewWord(retry, "knew")).toMatchObject({ box: 2, ease: 1.4, dueAt: TOMORROW });
  });

  test("stays in box 1, due tomorrow, when forgotten again", () => {
    expect(reviewWord(retry, "forgot")).toMatchObject({ box: 1, lapses: 2, dueAt: TOMORROW });
  });

  test("is an ordinary review on the next day", () => {
    expect(isDue(reviewWord(retry, "forgot", TOMORROW), TOMORROW)).toBe(true);
  });
});

describe("over any sequence of answers", () => {
  const answersArbitrary = fc.array(
    fc.record({
      result: fc.constantFrom("knew", "knew", "knew", "forgot"),
      elapsedDays: fc.oneof(fc.integer({ min: -1, max: 2 }), fc.nat(150)),
    }),
    { maxLength: 40, size: "max" }
  );

  function listSteps(answers) {
    let after = buildNewProgress();
    let today = TODAY;
    return answers.map(({ result, elapsedDays }) => {
      const before = after;
      today = addLocalDays(today, elapsedDays);
      after = reviewWord(before, result, today);
      return { before, after, result, today };
    });
  }

  function assertEveryStep(assertStep) {
    fc.assert(fc.property(answersArbitrary, (answers) => listSteps(answers).forEach(assertStep)));
  }

  test("the box stays between 1 and 5", () => {
    assertEveryStep(({ after }) => expect([1, 2, 3, 4, 5]).toContain(after.box));
  });

  test("the ease stays between 1.3 and 3.0, with one decimal", () => {
    assertEveryStep(({ after }) => expect(String(after.ease)).toMatch(/^(1\.[3-9]|2(\.\d)?|3)$/));
  });

  test("the interval is whole days, at most 120, and at least 1 above box 1", () => {
    assertEveryStep(({ after }) => {
      expect(Number.isInteger(after.intervalDays)).toBe(true);
      expect(after.intervalDays).toBeGreaterThanOrEqual(after.box === 1 ? 0 : 1);
      expect(after.intervalDays).toBeLessThanOrEqual(120);
    });
  });

  test("a word is due again on the same day only after its first lapse of that day", () => {
    assertEveryStep(({ before, after, result, today }) =>
      expect(isDue(after, today)).toBe(result === "forgot" && before.lastLapseDate !== today)
    );
  });
});
