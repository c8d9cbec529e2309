import { screen } from "@testing-library/react-native";

import { getDayActivity } from "@/database/dayActivities";
import { saveStreak } from "@/database/streak";

import { buildStreak, YESTERDAY } from "../builders";
import { createLearner } from "../createLearner";
import { createTestServices } from "../createTestServices";
import { answerCard, pressControl, renderApp } from "../renderApp";
import { getHeadword } from "../screenQueries";

test("check 1: skipping the level picker shows the empty Home", async () => {
  await renderApp(createTestServices());

  await pressControl("Get started");
  await pressControl("Skip");

  expect(screen.getByText("Choose a pack or add a word.")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 due for review")).toBeOnTheScreen();
});

test("check 2: picking A1 in onboarding offers 10 new A1 cards", async () => {
  const services = createTestServices();
  await renderApp(services);
  await pressControl("Get started");
  await pressControl(/^A1/, "checkbox");
  await pressControl("Continue");
  await pressControl("Not now");

  await pressControl("Study");

  for (let cardNumber = 1; cardNumber <= 10; cardNumber += 1) {
    expect(screen.getByText(`${cardNumber} / 10`)).toBeOnTheScreen();
    expect(screen.getByText("New word")).toBeOnTheScreen();
    expect(screen.getByText("A1")).toBeOnTheScreen();
    await answerCard(services, "Knew it");
  }
  expect(screen.getByLabelText("10 reviewed")).toBeOnTheScreen();
});

test("check 3: knowing a box 2 word moves it to box 3, due in 3 days", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { box: 2, ease: 2 });
  await renderApp(learner.services, "/study");

  await answerCard(learner.services, "Knew it");

  expect(await learner.getProgress("borrow")).toMatchObject({ box: 3, dueAt: "2027-01-14" });
});

test("check 4: forgetting a box 4 word moves it to box 1 and shows it again later", async () => {
  const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 1 } });
  await learner.startWord("borrow", { box: 4, lapses: 2 });
  await renderApp(learner.services, "/study");

  await answerCard(learner.services, "Didn't know");
  expect(await learner.getProgress("borrow")).toMatchObject({ box: 1, lapses: 3 });
  expect(getHeadword()).toBe("go");

  await answerCard(learner.services, "Knew it");
  expect(getHeadword()).toBe("borrow");
  expect(screen.getByText("Box 1")).toBeOnTheScreen();
});

test("check 5: an already known word is not shown again in Study", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await renderApp(learner.services, "/study");
  expect(getHeadword()).toBe("go");

  await pressControl("I already know it");
  await pressControl("End the session");
  await pressControl("Study");

  expect(getHeadword()).toBe("good");
  expect(screen.getByText("1 / 10")).toBeOnTheScreen();
  expect(await learner.getProgress("go")).toMatchObject({ state: "setAside" });
});

test("check 8: a review after one missed day spends a freeze and extends the streak", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow");
  await saveStreak(learner.connection, buildStreak(8, { freezes: 1, lastStudyDate: "2027-01-09" }));
  await renderApp(learner.services);

  await pressControl("Study");
  await answerCard(learner.services, "Knew it");
  await pressControl("Done");

  expect(screen.getByText("9-day streak")).toBeOnTheScreen();
  expect(screen.getByText("0 freezes")).toBeOnTheScreen();
  expect(screen.getByLabelText("Sunday: saved by a freeze")).toBeOnTheScreen();
  expect(await getDayActivity(learner.connection, YESTERDAY)).toMatchObject({ freezeUsed: true });
});
