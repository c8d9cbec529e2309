import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { answerCard, pressControl, renderApp, runEvent, setSwitch } from "../renderApp";

let services;

// Stats is open, with "go" forgotten once today.
beforeEach(async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.answerWord("go", "forgot");
  ({ services } = learner);
  await renderApp(services, "/stats");
});

test("Stats is current after an answer", async () => {
  await pressControl("Practice");
  await answerCard(services, "Knew it");
  await pressControl("Done");

  expect(screen.getByLabelText("Today: 1 known, 1 forgotten")).toBeOnTheScreen();
  expect(screen.getByLabelText("1 learned")).toBeOnTheScreen();
});

test("Stats is current after an undo", async () => {
  await pressControl("Practice");
  await answerCard(services, "Knew it");
  await pressControl("Undo last answer");
  await pressControl("End the session");

  expect(screen.getByLabelText("Today: 0 known, 1 forgotten")).toBeOnTheScreen();
  expect(screen.getByLabelText("0 learned")).toBeOnTheScreen();
});

test("Stats is current after a pack toggle", async () => {
  await pressControl("Packs");
  await setSwitch("C2, Proficient", true);
  await pressControl("Back");

  expect(screen.getByText("449 not started")).toBeOnTheScreen();
});

test("Stats is current after a change to a word", async () => {
  await pressControl(/^1\. go,/);
  await pressControl("Set aside");
  await pressControl("Back");

  expect(screen.getByLabelText("Set aside: 1 word")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^1\. go,/)).toBeNull();
});

test("Stats is current after midnight", async () => {
  await runEvent(() => services.clock.setTime("2027-01-12T00:00"));

  expect(screen.getByLabelText("Monday: 0 known, 1 forgotten")).toBeOnTheScreen();
  expect(screen.getByLabelText("Today: 0 known, 0 forgotten")).toBeOnTheScreen();
});

test("the forecast names the words that are already due", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { dueAt: "2027-01-02" });

  await renderApp(learner.services, "/stats");

  expect(screen.getByText("1 more is waiting today")).toBeOnTheScreen();
});
