import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { advanceTimers, enterText, pressControl, renderApp } from "../renderApp";
import { getHeadword, listLabels } from "../screenQueries";

function listWords() {
  return listLabels(/^[a-z].*, (New|Box \d|Set aside)$/).map((label) => label.split(",")[0]);
}

function searchFor(query) {
  return enterText("Search English or Turkish", query);
}

async function selectFilterOption(filterName, option) {
  await pressControl(filterName);
  await pressControl(option, "checkbox");
  await pressControl("Done");
}

test("with no words, the list leads to Packs", async () => {
  await renderApp((await createLearner()).services, "/words");

  await pressControl("Choose a pack");

  expect(screen).toHavePathname("/packs");
});

describe("with A1, an own word and a started A2 word", () => {
  beforeEach(async () => {
    const learner = await createLearner({ levels: ["A1"] });
    await learner.addOwnWord({ english: "glimmer", turkish: "zayıf ışık" });
    await learner.startWord("go", { box: 3 });
    await learner.startWord("understand", { box: 3 });
    await learner.answerWord("water", "setAside");
    await renderApp(learner.services, "/words");
    // LegendList sizes its row pool shortly after mounting, sooner than a learner can type.
    await advanceTimers(500);
  });

  test("the count is that of the active words", () => {
    expect(screen.getByText("302 WORDS")).toBeOnTheScreen();
  });

  test("search ignores Turkish case and diacritics", async () => {
    await searchFor("ZAYIF ISIK");

    expect(listWords()).toEqual(["glimmer"]);
  });

  test("clearing the search lists every word again", async () => {
    await searchFor("water");

    await pressControl("Clear the search");

    expect(screen.getByText("302 WORDS")).toBeOnTheScreen();
  });

  test("a row opens its word", async () => {
    await searchFor("gitmek");

    await pressControl("go, gitmek, Box 3");

    expect(getHeadword()).toBe("go");
  });

  test.each([
    ["My words", "glimmer"],
    ["Set aside", "water"],
  ])("the filter %s lists %s", async (filterName, english) => {
    await pressControl(filterName);

    expect(listWords()).toEqual([english]);
  });

  test("the filter New counts the words that are not started", async () => {
    await selectFilterOption("Box", "New");

    expect(screen.getByText("299 WORDS")).toBeOnTheScreen();
  });

  test("the box and level filters combine", async () => {
    await selectFilterOption("Box", "Box 3");
    await selectFilterOption("Level", /^A2/);

    expect(listWords()).toEqual(["understand"]);
  });

  test("filters that hide every match can be cleared, and the search stays", async () => {
    await pressControl("My words");
    await searchFor("understand");

    await pressControl("Clear filters");

    expect(listWords()).toEqual(["understand"]);
  });

  test("a match in an inactive pack is named and links to Packs", async () => {
    await searchFor("buzdolabı");
    expect(screen.getByText("“fridge” is in the A2 pack, which is turned off")).toBeOnTheScreen();

    await pressControl("Open Packs");

    expect(screen).toHavePathname("/packs");
  });

  test("a search without a match offers to add the word", async () => {
    await searchFor("ambiguous");

    await pressControl("Add it as a new word");

    expect(screen).toHavePathnameWithParams("/word/new?english=ambiguous");
  });
});

test("a word that was just added is listed, whatever the filter was", async () => {
  await renderApp((await createLearner({ levels: ["A1"] })).services, "/words");
  await pressControl("Set aside");
  await pressControl("Add a word");
  await enterText("English word", "resilient");
  await enterText("Turkish meaning", "dayanıklı");

  await pressControl("Save");

  expect(listWords()).toEqual(["resilient"]);
});
