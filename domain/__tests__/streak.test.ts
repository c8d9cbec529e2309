import fc from "fast-check";

import { buildStreak, TODAY, TOMORROW, YESTERDAY } from "@/test/builders";

import { addLocalDays, listLocalDates } from "../localDate";
import { EMPTY_STREAK, getStreakLength, getStreakStatus, recordStudyDay } from "../streak";

const TWO_DAYS_AGO = "2027-01-09";
const THREE_DAYS_AGO = "2027-01-08";

function studyDaily(initialStreak, dayCount) {
  return listLocalDates(TODAY, dayCount).reduce(
    (streak, date) => recordStudyDay(streak, date).streak,
    initialStreak
  );
}

describe("the first review of a day", () => {
  test("starts a streak of 1", () => {
    expect(recordStudyDay(EMPTY_STREAK, TODAY)).toEqual({
      streak: { current: 1, longest: 1, freezes: 0, consecutiveDays: 1, lastStudyDate: TODAY },
      frozenDate: null,
    });
  });

  test("extends a streak that ended yesterday", () => {
    expect(recordStudyDay(buildStreak(3), TODAY).streak).toMatchObject({ current: 4, longest: 4 });
  });

  test("spends a freeze on one missed day, which adds nothing to the streak", () => {
    const streak = buildStreak(8, { freezes: 1, lastStudyDate: TWO_DAYS_AGO });

    expect(recordStudyDay(streak, TODAY)).toMatchObject({
      streak: { current: 9, freezes: 0, consecutiveDays: 1 },
      frozenDate: YESTERDAY,
    });
  });

  test("restarts at 1 after one missed day without a freeze, and keeps the longest streak", () => {
    expect(recordStudyDay(buildStreak(5, { lastStudyDate: TWO_DAYS_AGO }), TODAY)).toMatchObject({
      streak: { current: 1, longest: 5, consecutiveDays: 1 },
      frozenDate: null,
    });
  });

  test("restarts at 1 after two missed days, and keeps both freezes", () => {
    const streak = buildStreak(20, { freezes: 2, lastStudyDate: THREE_DAYS_AGO });

    expect(recordStudyDay(streak, TODAY)).toMatchObject({
      streak: { current: 1, freezes: 2 },
      frozenDate: null,
    });
  });
});

test.each([TODAY, TOMORROW])("a streak last studied on %s does not change today", (date) => {
  const streak = buildStreak(6, { lastStudyDate: date });

  expect(recordStudyDay(streak, TODAY)).toEqual({ streak, frozenDate: null });
});

describe("freezes", () => {
  test.each([
    [6, 0],
    [7, 1],
    [13, 1],
    [14, 2],
    [21, 2],
  ])("%i consecutive days earn %i", (dayCount, freezes) => {
    expect(studyDaily(EMPTY_STREAK, dayCount).freezes).toBe(freezes);
  });

  test("the next one takes seven studied days after a frozen day", () => {
    const streak = buildStreak(13, { freezes: 1, lastStudyDate: TWO_DAYS_AGO });

    expect(studyDaily(streak, 6).freezes).toBe(0);
    expect(studyDaily(streak, 7).freezes).toBe(1);
  });
});

test.each([
  { lastStudyDate: TODAY, freezes: 0, status: "studiedToday", length: 8 },
  { lastStudyDate: YESTERDAY, freezes: 0, status: "pending", length: 8 },
  { lastStudyDate: TWO_DAYS_AGO, freezes: 1, status: "freezePending", length: 8 },
  { lastStudyDate: TWO_DAYS_AGO, freezes: 0, status: "lost", length: 0 },
  { lastStudyDate: THREE_DAYS_AGO, freezes: 2, status: "lost", length: 0 },
])(
  "a streak of 8 from $lastStudyDate with $freezes freezes shows as $length, $status",
  ({ status, length, ...fields }) => {
    const streak = buildStreak(8, fields);

    expect(getStreakStatus(streak, TODAY)).toBe(status);
    expect(getStreakLength(streak, TODAY)).toBe(length);
  }
);

test("over any study dates, freezes stay within 0 to 2 and the longest streak is the maximum", () => {
  const gapArbitrary = fc.oneof(
    { arbitrary: fc.constant(1), weight: 8 },
    fc.integer({ min: -2, max: 4 })
  );
  fc.assert(
    fc.property(fc.array(gapArbitrary, { maxLength: 60, size: "max" }), (gaps) => {
      let streak = EMPTY_STREAK;
      let date = TODAY;
      let maxLength = 0;
      for (const gap of gaps) {
        date = addLocalDays(date, gap);
        ({ streak } = recordStudyDay(streak, date));
        maxLength = Math.max(maxLength, streak.current);

        expect([0, 1, 2]).toContain(streak.freezes);
        expect(streak.longest).toBe(maxLength);
      }
    })
  );
});
