import { createSeededRandom } from "@/dev/seededRandom";
import { toLocalDate } from "@/domain/localDate";
import { countLearnedWords, getBoxDistribution } from "@/domain/wordCounts";
import { createLearner } from "@/test/createLearner";
import { recountFigures } from "@/test/recountFigures";
import { startSession } from "@/test/startSession";

import { loadHomeOverview, loadStatsOverview } from "../overview";

// The figures are compared after each period. 13 days end on a different weekday each time.
const PERIOD_COUNT = 28;
const PERIOD_DAY_COUNT = 13;
const NEW_PER_DAY = 2;

function chooseResult(card, random) {
  if (card.progress.state === "new" && random.getRatio() < 0.1) {
    return "setAside";
  }
  return random.getRatio() < 0.2 ? "forgot" : "knew";
}

/** Answers cards, with a few undos, and sometimes stops early. Returns the number of undos. */
async function simulateSession(learner, random) {
  const session = await startSession(learner, NEW_PER_DAY);
  let undoCount = 0;
  while (session.getCurrentCard() && random.getRatio() > 0.01) {
    await session.answerCard(chooseResult(session.getCurrentCard(), random));
    while (random.getRatio() < 0.08) {
      await session.getState().undoLastAnswer();
      undoCount += 1;
    }
  }
  return undoCount;
}

async function loadFigures(connection, today) {
  const home = await loadHomeOverview(connection, today, NEW_PER_DAY);
  const stats = await loadStatsOverview(connection, today);
  return {
    dueCount: home.dueCount,
    streak: home.streak,
    packDoneCounts: home.activePacks.map((pack) => pack.doneCount),
    distribution: getBoxDistribution(stats.wordCounts),
    learnedCount: countLearnedWords(stats.wordCounts),
    longestStreak: stats.longestStreak,
    week: stats.week,
    calendarDays: stats.calendarDays,
    forecast: stats.forecast,
    mostForgotten: stats.mostForgotten.map(({ word, progress }) => ({
      english: word.english,
      lapses: progress.lapses,
      box: progress.box,
    })),
  };
}

test("over a year of study, every figure equals a recount from the review log", async () => {
  const levels = ["A1", "A2", "B1"];
  const learner = await createLearner({ levels });
  const { connection } = learner;
  const { clock } = learner.services;
  const random = createSeededRandom(2027);
  let undoCount = 0;

  for (let period = 0; period < PERIOD_COUNT; period += 1) {
    for (let day = 0; day < PERIOD_DAY_COUNT; day += 1) {
      clock.advanceDays(1);
      const isMissedDay = random.getRatio() < 0.14;
      undoCount += isMissedDay ? 0 : await simulateSession(learner, random);
    }
    const today = toLocalDate(clock.getNow());

    expect(await loadFigures(connection, today)).toEqual(recountFigures(connection, levels, today));
  }

  // The year must have exercised undos, set-aside words, box 5, freezes and a lost streak.
  const { distribution, calendarDays, streak } = await loadFigures(
    connection,
    toLocalDate(clock.getNow())
  );
  expect(undoCount).toBeGreaterThan(100);
  expect(Math.min(distribution.setAside, distribution[5])).toBeGreaterThan(10);
  expect(calendarDays.some((day) => day.freezeUsed)).toBe(true);
  expect(streak.current).toBeLessThan(streak.longest);
});
