import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { enterText, pressControl, renderApp } from "../renderApp";
import { listLabels } from "../screenQueries";

function renderWordDetail(learner, english) {
  return renderApp(learner.services, `/word/${learner.getWordId(english)}`);
}

describe("a pack word in box 4", () => {
  let learner;

  beforeEach(async () => {
    learner = await createLearner({ levels: ["A1"] });
    await learner.startWord("thin", { box: 3, ease: 2.1, reviews: 5, lapses: 2 });
    await learner.answerWord("thin", "knew");
    await renderWordDetail(learner, "thin");
  });

  test("shows every field", () => {
    const texts = [
      "A1 · Beginner",
      "adjective",
      "ince, zayıf",
      "skinny",
      "fat",
      /^Our cat/,
      /^Kedimiz/,
    ];

    for (const text of texts) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows its box, due date and lapses", () => {
    expect(screen.getByText("Box 4")).toBeOnTheScreen();
    expect(screen.getByText("Due 19 January, in 8 days")).toBeOnTheScreen();
    expect(screen.getByText("6 reviews · 2 lapses")).toBeOnTheScreen();
  });

  test("can be heard", async () => {
    await pressControl("Listen: thin");

    expect(learner.services.speech.speakText).toHaveBeenCalledWith("thin", 1);
  });

  test("cannot be edited or deleted", () => {
    expect(listLabels(/^(Edit|Delete word)$/)).toEqual([]);
  });

  test("is due today in box 1 after a reset", async () => {
    await pressControl("Reset to box 1");

    expect(screen.getByText("Box 1")).toBeOnTheScreen();
    expect(screen.getByText("Due today")).toBeOnTheScreen();
  });

  test("returns to its box and due date after being set aside", async () => {
    await pressControl("Set aside");
    expect(screen.getByText("Left out of study")).toBeOnTheScreen();

    await pressControl("Return to study");
    expect(screen.getByText("Box 4")).toBeOnTheScreen();
    expect(screen.getByText("Due 19 January, in 8 days")).toBeOnTheScreen();
  });
});

test("the review history lists the newest answer first", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.answerWord("go", "knew");
  learner.services.clock.advanceDays(1);
  await learner.answerWord("go", "forgot");
  await renderWordDetail(learner, "go");

  await pressControl(/^Review history/);

  expect(listLabels(/January 2027/)).toEqual([
    "12 January 2027, Didn't know, Box 1",
    "11 January 2027, Knew it, Box 2",
  ]);
});

test("a word without synonyms has no synonym section", async () => {
  await renderWordDetail(await createLearner({ levels: ["A1"] }), "borrow");

  expect(screen.getByText("ANTONYMS")).toBeOnTheScreen();
  expect(screen.queryByText("SYNONYMS")).toBeNull();
});

test("the list shows a change after going back to it", async () => {
  await renderApp((await createLearner({ levels: ["A1"] })).services, "/words");
  await enterText("Search English or Turkish", "water");
  await pressControl("water, su, New");

  await pressControl("Set aside");
  await pressControl("Back");

  expect(screen.getByLabelText("water, su, Set aside")).toBeOnTheScreen();
});

test("a missing word is explained and leads back", async () => {
  await renderApp((await createLearner()).services, "/word/missing");
  expect(screen.getByText("This word isn't in your list")).toBeOnTheScreen();

  await pressControl("Go back");

  expect(screen).toHavePathname("/");
});

test("a cancelled reset keeps the box", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { box: 4 });
  learner.services.dialogs.requestConfirmation.mockResolvedValue(false);
  await renderWordDetail(learner, "borrow");

  await pressControl("Reset to box 1");

  expect(await learner.getProgress("borrow")).toMatchObject({ box: 4 });
});
