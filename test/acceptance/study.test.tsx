import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { createTestServices } from "../createTestServices";
import { answerCard, pressControl, renderApp } from "../renderApp";

test("check 1: skipping the level picker shows the empty Home", async () => {
  await renderApp(createTestServices());

  await pressControl("Get started");
  await pressControl("Skip");

  expect(screen.getByText("Choose a pack or add a word.")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 due for review")).toBeOnTheScreen();
});

test("check 3: knowing a box 2 word moves it to box 3, due in 3 days", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { box: 2, ease: 2 });
  await renderApp(learner.services, "/study");

  await answerCard(learner.services, "Knew it");

  expect((await learner.getCard("borrow")).progress).toMatchObject({ box: 3, dueAt: "2027-01-14" });
});
