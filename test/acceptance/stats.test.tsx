import { screen } from "@testing-library/react-native";

import { saveDayActivity } from "@/database/dayActivities";
import { saveStreak } from "@/database/streak";

import { buildDayActivity, buildStreak, TODAY, TOMORROW, YESTERDAY } from "../builders";
import { createLearner } from "../createLearner";
import { answerCard, pressControl, renderApp } from "../renderApp";
import { getHeadword, listLabels } from "../screenQueries";

/** Opens Stats after a week with 12 reviews on Saturday, a freeze on Sunday and none since. */
async function renderStatsWithHistory() {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.startWord("go", { box: 3, lapses: 4, dueAt: TOMORROW });
  await learner.startWord("good", { box: 1, lapses: 1, dueAt: TOMORROW });
  await learner.startWord("understand", { box: 3, dueAt: "2027-01-15" });
  await saveStreak(learner.connection, buildStreak(2, { longest: 23 }));
  const saturday = {
    reviews: 12,
    forgotCount: 3,
    newLearned: 2,
    recallAttemptCount: 8,
    recallSuccessCount: 6,
  };
  await saveDayActivity(learner.connection, buildDayActivity("2027-01-01", { reviews: 5 }));
  await saveDayActivity(learner.connection, buildDayActivity("2027-01-09", saturday));
  await saveDayActivity(learner.connection, buildDayActivity(YESTERDAY, { freezeUsed: true }));
  await renderApp(learner.services, "/stats");
}

test("check 11: a word with 3 lapses is listed above one with 1, and today's reviews show", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow", { lapses: 0 });
  await learner.startWord("water", { lapses: 2, dueAt: YESTERDAY });
  await renderApp(learner.services);
  await pressControl("Study");
  for (const answer of ["Didn't know", "Didn't know", "Knew it"]) {
    await answerCard(learner.services, answer);
  }
  await pressControl("End the session");

  await pressControl("Stats", "tab");

  expect(listLabels(/lapse/)).toEqual([
    "1. water, su, 3 lapses, Box 2",
    "2. borrow, ödünç almak, borç almak, 1 lapse, Box 1",
  ]);
  expect(screen.getByLabelText("Today: 1 known, 2 forgotten")).toBeOnTheScreen();
});

test("check 5: Stats counts an already known word as set aside", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await renderApp(learner.services, "/study");
  await pressControl("I already know it");
  await pressControl("End the session");

  await pressControl("Stats", "tab");

  expect(screen.getByLabelText("Set aside: 1 word")).toBeOnTheScreen();
  expect(screen.getByText("299 not started")).toBeOnTheScreen();
});

describe("with a history", () => {
  beforeEach(renderStatsWithHistory);

  test("the headline shows learned words, recall and the longest streak", () => {
    expect(screen.getByLabelText("2 learned")).toBeOnTheScreen();
    expect(screen.getByLabelText("75% recall, 7 days")).toBeOnTheScreen();
    expect(screen.getByLabelText("23 longest streak")).toBeOnTheScreen();
  });

  test("every chart has a summary for screen readers", () => {
    expect(screen.getAllByRole("img").map((chart) => chart.props["aria-label"])).toEqual([
      "Words per box. Box 1: 1 word. Box 2: 0 words. Box 3: 2 words. Box 4: 0 words. Box 5: 0 words. Set aside: 0 words. 298 not started",
      "Last 7 days. 12 reviews. 7 more than the 7 days before",
      "Next 7 days: 3 reviews due",
      "Last 16 weeks. 2 days studied. 1 day saved by a freeze",
    ]);
  });

  test("the week shows known, forgotten and frozen days", () => {
    expect(listLabels(/^(Saturday|Sunday|Today): (\d+ known|saved)/)).toEqual([
      "Saturday: 9 known, 3 forgotten",
      "Sunday: saved by a freeze",
      "Today: 0 known, 0 forgotten",
    ]);
  });

  test("tapping a day shows its reviews, new words and recall", async () => {
    await pressControl(/^Saturday: 9 known/);

    expect(listLabels(/^\S+ (reviews|new words|recall)$/)).toEqual([
      "12 reviews",
      "2 new words",
      "75% recall",
    ]);
  });

  test("the forecast shows the reviews of each coming day", () => {
    expect(listLabels(/day: [1-9] reviews? due/)).toEqual([
      "Tuesday: 2 reviews due",
      "Friday: 1 review due",
    ]);
  });

  test("a bar opens Words with its box", async () => {
    await pressControl("Box 3: 2 words");

    expect(screen).toHavePathname("/words");
    expect(listLabels(/, Box \d$/)).toEqual(["go, gitmek, Box 3", "understand, anlamak, Box 3"]);
  });

  test("the level filter applies to the bars and to the list that they open", async () => {
    await pressControl("A2");
    await pressControl("Box 3: 1 word");

    expect(listLabels(/, Box \d$/)).toEqual(["understand, anlamak, Box 3"]);
  });

  test("a forgotten word opens its detail", async () => {
    await pressControl(/^1\. go,/);

    expect(getHeadword()).toBe("go");
  });

  test("Practice starts with the forgotten word in the lowest box", async () => {
    await pressControl("Practice");

    expect(getHeadword()).toBe("good");
    expect(screen.getByText("1 / 2")).toBeOnTheScreen();
  });
});

test.each([
  { levels: [], action: "Choose a pack", pathname: "/packs" },
  { levels: ["A1"], action: "Start studying", pathname: "/study" },
])(
  "with no data and the packs $levels, Stats offers $action",
  async ({ levels, action, pathname }) => {
    await renderApp((await createLearner({ levels })).services, "/stats");
    expect(screen.getByText("No statistics yet")).toBeOnTheScreen();

    await pressControl(action);

    expect(screen).toHavePathname(pathname);
  }
);

test("on the first day, recall is a dash and nothing is forgotten", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.answerWord("go", "knew");

  await renderApp(learner.services, "/stats");

  expect(screen.getByLabelText("– recall, 7 days")).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing forgotten so far/)).toBeOnTheScreen();
});

test("a week of zeros says how to fill the chart", async () => {
  const learner = await createLearner();
  await learner.startWord("go");

  await renderApp(learner.services, "/stats");

  expect(screen.getByText("Study today to fill the first bar.")).toBeOnTheScreen();
});

test("a five-digit total has a thousands separator", async () => {
  const learner = await createLearner();
  await learner.startWord("go");
  await saveDayActivity(learner.connection, buildDayActivity(TODAY, { reviews: 12_345 }));

  await renderApp(learner.services, "/stats");

  expect(screen.getByText("12,345 reviews")).toBeOnTheScreen();
});
