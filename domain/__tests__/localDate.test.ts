import fc from "fast-check";

import { buildNewProgress, buildStreak } from "@/test/builders";
import { restoreTimeZone, setTimeZone } from "@/test/timeZone";

import {
  addLocalDays,
  countDaysBetween,
  listLocalDates,
  parseLocalDate,
  toLocalDate,
} from "../localDate";
import { scheduleReview } from "../scheduler";
import { EMPTY_STREAK, recordStudyDay } from "../streak";

const DAY_MS = 86_400_000;

const instantArbitrary = fc.date({
  min: new Date("2024-01-01T00:00Z"),
  max: new Date("2032-01-01T00:00Z"),
  noInvalidDate: true,
});

/** UTC has no daylight saving time, so its days are a reference for calendar arithmetic. */
function formatUtcDate(instant, dayOffset = 0) {
  return new Date(instant.getTime() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

afterEach(restoreTimeZone);

describe.each([
  { timeZone: "Europe/Istanbul", januaryOffsetHours: 3, julyOffsetHours: 3 },
  { timeZone: "Europe/Berlin", januaryOffsetHours: 1, julyOffsetHours: 2 },
  { timeZone: "America/Los_Angeles", januaryOffsetHours: -8, julyOffsetHours: -7 },
  { timeZone: "Pacific/Auckland", januaryOffsetHours: 13, julyOffsetHours: 12 },
])("in $timeZone", ({ timeZone, januaryOffsetHours, julyOffsetHours }) => {
  beforeEach(() => setTimeZone(timeZone));

  test("the test runs with the zone's UTC offsets", () => {
    expect(new Date("2027-01-15T12:00").getTimezoneOffset()).toBe(-60 * januaryOffsetHours);
    expect(new Date("2027-07-15T12:00").getTimezoneOffset()).toBe(-60 * julyOffsetHours);
  });

  test("the local date of any instant is the zone's calendar date", () => {
    const isoDateFormat = new Intl.DateTimeFormat("sv-SE", { timeZone });
    fc.assert(
      fc.property(instantArbitrary, (instant) => {
        expect(toLocalDate(instant)).toBe(isoDateFormat.format(instant));
      })
    );
  });

  test("a date starts at local midnight", () => {
    expect(parseLocalDate("2027-01-11")).toEqual(new Date(2027, 0, 11));
  });

  test("adding and counting days is calendar arithmetic", () => {
    fc.assert(
      fc.property(instantArbitrary, fc.integer({ min: -400, max: 400 }), (instant, dayCount) => {
        const startDate = formatUtcDate(instant);
        const endDate = formatUtcDate(instant, dayCount);

        expect(addLocalDays(startDate, dayCount)).toBe(endDate);
        expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
      })
    );
  });

  test("a daily streak survives both clock changes of a leap year", () => {
    const streak = listLocalDates("2028-01-01", 366).reduce(
      (previous, date) => recordStudyDay(previous, date).streak,
      EMPTY_STREAK
    );

    expect(streak).toMatchObject({ current: 366, lastStudyDate: "2028-12-31" });
  });

  test("one missed day is exactly one on every date of a year", () => {
    for (const date of listLocalDates("2027-01-01", 365)) {
      const streak = buildStreak(8, {
        freezes: 1,
        lastStudyDate: formatUtcDate(new Date(date), -2),
      });

      expect(recordStudyDay(streak, date).frozenDate).toBe(formatUtcDate(new Date(date), -1));
    }
  });
});

describe("on the 25-hour day 2026-10-25 in Berlin", () => {
  beforeEach(() => setTimeZone("Europe/Berlin"));

  test.each(["2026-10-25T00:30+02:00", "2026-10-25T23:30+01:00"])(
    "a review at %s belongs to that day, and a 1-day interval ends on the next",
    (reviewedAt) => {
      const today = toLocalDate(new Date(reviewedAt));
      const progress = scheduleReview(buildNewProgress(), { result: "knew", today, reviewedAt });

      expect(progress).toMatchObject({ lastReviewDate: "2026-10-25", dueAt: "2026-10-26" });
    }
  );
});
