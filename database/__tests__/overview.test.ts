import { countLearnedWords, getBoxDistribution } from "@/domain/wordCounts";
import { buildDayActivity, TODAY, TOMORROW } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { recordStatements } from "@/test/statements";

import { listNewCards } from "../cards";
import { saveDayActivity } from "../dayActivities";
import { loadHomeOverview, loadPacksOverview, loadStatsOverview } from "../overview";

async function listFirstWords({ connection }, wordCount) {
  return (await listNewCards(connection, wordCount)).map((card) => card.word.english);
}

describe("word counts", () => {
  async function createLearnerWithEveryStatus() {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.addOwnWord();
    await learner.startWord("go", { box: 1 });
    await learner.startWord("good", { box: 2 });
    await learner.startWord("friend", { box: 4, state: "setAside" });
    // These two belong to the inactive A2 pack.
    await learner.startWord("understand", { box: 5 });
    await learner.answerWord("cheap", "setAside");
    return learner;
  }

  test("boxes, set-aside and not-started words add up to the active words", async () => {
    const { connection } = await createLearnerWithEveryStatus();

    const { wordCounts } = await loadStatsOverview(connection, TODAY);

    expect(getBoxDistribution(wordCounts)).toEqual({
      1: 1,
      2: 1,
      3: 0,
      4: 0,
      5: 1,
      setAside: 2,
      new: 298,
    });
  });

  test("learned means box 2 or higher, and not set aside", async () => {
    const { connection } = await createLearnerWithEveryStatus();

    const { wordCounts } = await loadStatsOverview(connection, TODAY);

    expect(countLearnedWords(wordCounts)).toBe(2);
  });

  test("pack progress counts learned and set-aside words", async () => {
    const { connection } = await createLearnerWithEveryStatus();

    const packs = await loadPacksOverview(connection);

    expect(packs.map((pack) => pack.doneCount)).toEqual([2, 2, 0, 0, 0, 0]);
  });
});

describe("the week", () => {
  async function loadWeek(fieldsByDate) {
    const { connection } = await createLearner();
    for (const [date, fields] of Object.entries(fieldsByDate)) {
      await saveDayActivity(connection, buildDayActivity(date, fields));
    }
    return (await loadStatsOverview(connection, TODAY)).week;
  }

  test("is today and the six days before, days without reviews included", async () => {
    const week = await loadWeek({ "2027-01-05": { reviews: 5 }, [TODAY]: { reviews: 2 } });

    expect(week.days.map((day) => day.reviews)).toEqual([5, 0, 0, 0, 0, 0, 2]);
  });

  test("is compared with exactly the seven days before it", async () => {
    const week = await loadWeek({
      "2026-12-28": { reviews: 1 },
      "2026-12-29": { reviews: 2 },
      "2027-01-04": { reviews: 4 },
      "2027-01-05": { reviews: 8 },
      [TOMORROW]: { reviews: 16 },
    });

    expect(week).toMatchObject({ reviewCount: 8, previousReviewCount: 6 });
  });

  test("weights recall by answers and not by days", async () => {
    const week = await loadWeek({
      "2027-01-08": { reviews: 9, recallAttemptCount: 9, recallSuccessCount: 9 },
      [TODAY]: { reviews: 1, recallAttemptCount: 1, recallSuccessCount: 0 },
    });

    expect(week.recallRatio).toBe(0.9);
  });

  test("has no recall when every answer was to a new word", async () => {
    const week = await loadWeek({ [TODAY]: { reviews: 10, newLearned: 10 } });

    expect(week.recallRatio).toBeNull();
  });
});

describe("most forgotten", () => {
  async function listMostForgotten({ connection }) {
    const { mostForgotten } = await loadStatsOverview(connection, TODAY);
    return mostForgotten.map((card) => card.word.english);
  }

  test("is ordered by lapses, then most recently reviewed, then alphabetically", async () => {
    const learner = await createLearner();
    await learner.startWord("good", { lapses: 2 });
    await learner.startWord("friend", { lapses: 2 });
    await learner.startWord("want", { lapses: 2, lastReviewedAt: "2027-01-10T09:00:00.000Z" });
    await learner.startWord("water", { lapses: 3 });

    expect(await listMostForgotten(learner)).toEqual(["water", "want", "friend", "good"]);
  });

  test("leaves out words without a lapse and set-aside words", async () => {
    const learner = await createLearner();
    await learner.startWord("go", { lapses: 0 });
    await learner.startWord("good", { lapses: 9, state: "setAside" });

    expect(await listMostForgotten(learner)).toEqual([]);
  });

  test("lists 10 words at most", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    const words = await listFirstWords(learner, 11);
    for (const [index, english] of words.entries()) {
      await learner.startWord(english, { lapses: 20 - index });
    }

    expect(await listMostForgotten(learner)).toEqual(words.slice(0, 10));
  });
});

test("the forecast covers the seven days after today", async () => {
  const learner = await createLearner();
  await learner.startWord("go", { dueAt: TODAY });
  await learner.startWord("good", { dueAt: TOMORROW });
  await learner.startWord("friend", { dueAt: TOMORROW, state: "setAside" });
  await learner.startWord("want", { dueAt: "2027-01-18" });
  await learner.startWord("big", { dueAt: "2027-01-19" });

  const { forecast } = await loadStatsOverview(learner.connection, TODAY);

  expect(forecast.map((day) => day.count)).toEqual([1, 0, 0, 0, 0, 0, 1]);
});

test.each(["2027-01-11", "2027-01-17"])(
  "the calendar of %s starts on the Monday of 15 weeks earlier",
  async (today) => {
    const { connection } = await createLearner();

    const { calendarDays } = await loadStatsOverview(connection, today);

    expect([calendarDays[0].date, calendarDays.at(-1).date]).toEqual(["2026-09-28", today]);
  }
);

describe.each([
  ["Home", (connection) => loadHomeOverview(connection, TODAY, 50)],
  ["Stats", (connection) => loadStatsOverview(connection, TODAY)],
  ["Packs", loadPacksOverview],
])("loading %s", (_, loadOverview) => {
  async function listStatements(levels, answerCount) {
    const learner = await createLearner({ levels });
    for (const english of await listFirstWords(learner, answerCount)) {
      await learner.answerWord(english, "forgot");
      learner.services.clock.advanceDays(-1);
    }
    const statements = recordStatements(learner.connection);
    await loadOverview(learner.connection);
    return statements;
  }

  test("does not read the review log", async () => {
    expect((await listStatements(["A1"], 1)).join()).not.toContain("reviewLogs");
  });

  test("takes as many round trips for a long history as for none", async () => {
    const { length } = await listStatements([], 0);

    expect(await listStatements(["A1", "B1", "C1"], 30)).toHaveLength(length);
  });
});
