import { screen } from "@testing-library/react-native";

import { listDayActivities } from "@/database/dayActivities";
import { saveStreak } from "@/database/streak";

import { TODAY, TOMORROW } from "../builders";
import { createLearner } from "../createLearner";
import { dumpDatabase } from "../nodeConnection";
import { answerCard, pressControl, renderApp, runEvent } from "../renderApp";
import { renderStudy } from "../renderStudy";
import { getHeadword, listLabels } from "../screenQueries";
import { recordStatements } from "../statements";

test("the progress bar follows the answers", async () => {
  const { services } = await renderStudy({ newPerDay: 4 });

  await answerCard(services, "Knew it");

  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 25 });
});

test("the summary counts each word by its first answer", async () => {
  const { services } = await renderStudy({ newPerDay: 3 });

  for (const answer of ["Knew it", "Didn't know", "Knew it", "Knew it"]) {
    await answerCard(services, answer);
  }
  expect(listLabels(/^\d+ \w+$/)).toEqual(["3 reviewed", "2 correct", "1 forgotten"]);
  expect(screen.getByText("3 due tomorrow")).toBeOnTheScreen();
});

test("Done on the summary returns to Home", async () => {
  const { services } = await renderStudy({ newPerDay: 1 });
  await answerCard(services, "Knew it");

  await pressControl("Done");

  expect(screen.getByText("Done for today")).toBeOnTheScreen();
});

test("an answer does not reload the screen below Study", async () => {
  const { services, connection } = await createLearner({ levels: ["A1"] });
  await renderApp(services);
  await pressControl("Study");
  const statements = recordStatements(connection);

  await answerCard(services, "Knew it");

  expect(statements).toContain("COMMIT");
  expect(statements.filter((source) => source.includes("GROUP BY"))).toEqual([]);
});

test("Study says so when nothing is due or new", async () => {
  await renderStudy({ newPerDay: 0 });

  expect(screen.getByText("Nothing to study right now")).toBeOnTheScreen();
});

describe("undo", () => {
  test("is disabled before the first answer", async () => {
    await renderStudy();

    expect(screen.getByRole("button", { name: "Undo last answer" })).toBeDisabled();
  });

  test("steps back from the summary to the first card", async () => {
    const { services, connection } = await renderStudy({ newPerDay: 1 });
    const initialRows = dumpDatabase(connection);
    await pressControl("I already know it");
    await answerCard(services, "Knew it");

    await pressControl("Undo last answer");
    expect(getHeadword()).toBe("good");

    await pressControl("Undo last answer");
    expect(getHeadword()).toBe("go");
    expect(dumpDatabase(connection)).toEqual(initialRows);
  });

  test("of the day's only review restores today's reminder", async () => {
    const { services } = await renderStudy({ newPerDay: 1, reminderOn: true });

    await answerCard(services, "Knew it");
    expect(services.reminder.calls.at(-1)).toBe("cancelToday");

    await pressControl("Undo last answer");
    expect(services.reminder.calls.at(-1)).toBe("schedule 20:00");
  });
});

describe("at midnight", () => {
  async function studyAcrossMidnight() {
    const learner = await renderStudy({ newPerDay: 2 });
    await answerCard(learner.services, "Knew it");
    await runEvent(() => learner.services.clock.setTime("2027-01-12T00:00"));
    return learner;
  }

  test("each answer belongs to the date on which it is given", async () => {
    const learner = await studyAcrossMidnight();

    await answerCard(learner.services, "Knew it");

    expect(await listDayActivities(learner.connection)).toMatchObject([
      { date: TODAY, reviews: 1 },
      { date: TOMORROW, reviews: 1 },
    ]);
    expect(await learner.getProgress("good")).toMatchObject({ dueAt: "2027-01-13" });
  });

  test("the card stays, and the new date's cards follow it", async () => {
    const { services } = await studyAcrossMidnight();
    expect(getHeadword()).toBe("good");

    await answerCard(services, "Knew it");

    expect(getHeadword()).toBe("go");
    expect(screen.getByText("3 / 4")).toBeOnTheScreen();
  });
});

test("extra practice counts for the streak and keeps the schedule", async () => {
  const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 0 } });
  const schedule = { box: 3, ease: 2.1, dueAt: "2027-01-13" };
  await learner.startWord("borrow", schedule);
  await renderApp(learner.services);

  await pressControl("Extra practice");
  await answerCard(learner.services, "Knew it");

  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
  expect(await learner.getProgress("borrow")).toMatchObject({ ...schedule, reviews: 2 });
});

test("extra practice previews that knowing a word changes nothing", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { box: 3, dueAt: "2027-01-13" });
  await renderApp(learner.services, "/study?mode=soonestDue");

  await pressControl("Show meaning");

  expect(screen.getByText("Box 3 · no change")).toBeOnTheScreen();
});

test.each([
  ["You earned a freeze", { consecutiveDays: 6, freezes: 0, lastStudyDate: "2027-01-10" }],
  ["A freeze saved your streak", { consecutiveDays: 6, freezes: 1, lastStudyDate: "2027-01-09" }],
])("the summary says %j", async (text, fields) => {
  const learner = await createLearner();
  await learner.startWord("borrow");
  await saveStreak(learner.connection, { current: 6, longest: 6, ...fields });
  await renderApp(learner.services, "/study");

  await answerCard(learner.services, "Knew it");

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("Home counts the answers of a session that was left midway", async () => {
  const { services } = await renderStudy();
  await answerCard(services, "Knew it");

  await pressControl("End the session");

  expect(screen.getByText("1 review done today")).toBeOnTheScreen();
});
