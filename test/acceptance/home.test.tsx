import { screen } from "@testing-library/react-native";

import { saveStreak } from "@/database/streak";

import { buildStreak, TOMORROW } from "../builders";
import { createLearner } from "../createLearner";
import { dumpDatabase } from "../nodeConnection";
import { pressControl, renderApp, runEvent } from "../renderApp";
import { listLabels } from "../screenQueries";

const TODAY_COUNT_PATTERN = /^\d+ (due for review|new words?)$/;

describe("today's card", () => {
  test("counts due and overdue words, and the new words left in the quota", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("borrow");
    await learner.startWord("water", { dueAt: "2026-12-01" });
    await learner.answerWord("go", "knew");

    await renderApp(learner.services);

    expect(listLabels(TODAY_COUNT_PATTERN)).toEqual(["2 due for review", "9 new words"]);
  });

  test("shows the empty message beside the reviews of an inactive pack", async () => {
    const learner = await createLearner();
    await learner.startWord("borrow");

    await renderApp(learner.services);

    expect(screen.getByText("Choose a pack or add a word.")).toBeOnTheScreen();
    expect(screen.getByLabelText("1 due for review")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Study" })).toBeOnTheScreen();
  });

  test("says when the next words are due once the day is done", async () => {
    const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 1 } });
    await learner.answerWord("go", "knew");

    await renderApp(learner.services);

    expect(screen.getByText("Done for today")).toBeOnTheScreen();
    expect(screen.getByText("Next: 1 word tomorrow")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Extra practice" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Study" })).toBeNull();
  });

  test("says when every word is started", async () => {
    const learner = await createLearner();
    await learner.addOwnWord();
    await learner.startWord("resilient", { dueAt: TOMORROW });

    await renderApp(learner.services);

    expect(screen.getByText("You have started every word in your list.")).toBeOnTheScreen();
  });

  test("leads to Settings when a limit of 0 leaves nothing to study", async () => {
    const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 0 } });
    await renderApp(learner.services);

    await pressControl("Change the daily limit");

    expect(screen).toHavePathname("/settings");
  });

  test("moves to the new date at midnight", async () => {
    const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 2 } });
    await learner.answerWord("go", "knew");
    await renderApp(learner.services);

    await runEvent(() => learner.services.clock.setTime("2027-01-12T00:00"));

    expect(screen.getByText("TODAY · TUESDAY 12 JANUARY")).toBeOnTheScreen();
    expect(listLabels(TODAY_COUNT_PATTERN)).toEqual(["1 due for review", "2 new words"]);
  });
});

describe("the streak", () => {
  async function createLearnerWithStreak(fields) {
    const learner = await createLearner({ levels: ["A1"] });
    await saveStreak(learner.connection, buildStreak(8, fields));
    return learner;
  }

  test("shows the last seven days", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.answerWord("go", "knew");
    learner.services.clock.advanceDays(1);

    await renderApp(learner.services);

    expect(listLabels(/day: /).slice(-3)).toEqual([
      "Sunday: not studied",
      "Monday: studied",
      "Tuesday: not studied yet",
    ]);
    expect(listLabels(/day: /)).toHaveLength(7);
  });

  test("announces a freeze after one missed day", async () => {
    const learner = await createLearnerWithStreak({ freezes: 1, lastStudyDate: "2027-01-09" });

    await renderApp(learner.services);

    expect(screen.getByText("8-day streak")).toBeOnTheScreen();
    expect(screen.getByText(/a freeze will save your streak/)).toBeOnTheScreen();
  });

  test("is not written by opening the app after a missed day", async () => {
    const learner = await createLearnerWithStreak({ freezes: 1, lastStudyDate: "2027-01-09" });
    const initialRows = dumpDatabase(learner.connection);

    await renderApp(learner.services);

    expect(dumpDatabase(learner.connection)).toEqual(initialRows);
  });

  test("is 0 on a return after two missed days, and keeps its freezes", async () => {
    const { services } = await createLearnerWithStreak({ freezes: 2 });
    await renderApp(services);

    await runEvent(() => services.clock.advanceDays(2));

    expect(screen.getByText("0-day streak")).toBeOnTheScreen();
    expect(screen.getByText("2 freezes")).toBeOnTheScreen();
    expect(screen.getByText(/Your streak ended.*8 days/)).toBeOnTheScreen();
  });
});

test("a card box opens its words", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.startWord("go", { box: 4 });
  await renderApp(learner.services);

  await pressControl("Box 4: 1 word");

  expect(screen.getByText("1 WORD")).toBeOnTheScreen();
  expect(screen.getByLabelText("go, gitmek, Box 4")).toBeOnTheScreen();
});
