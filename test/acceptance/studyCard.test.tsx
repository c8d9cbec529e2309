import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { createLearner } from "../createLearner";
import { answerCard, pressControl, renderApp, revealCard, runEvent } from "../renderApp";
import { renderStudy } from "../renderStudy";
import { getHeadword, listLabels } from "../screenQueries";

describe("the card of a box 3 word", () => {
  beforeEach(async () => {
    const learner = await createLearner();
    await learner.startWord("thin", { box: 3, ease: 2.1 });
    await renderApp(learner.services, "/study");
  });

  test("shows the word and part of speech, and hides the meaning", () => {
    expect(getHeadword()).toBe("thin");
    expect(screen.getByText("adjective")).toBeOnTheScreen();
    expect(screen.queryByText("ince, zayıf")).toBeNull();
  });

  test("does not offer I already know it", () => {
    expect(screen.queryByRole("button", { name: "I already know it" })).toBeNull();
  });

  test("reveals the meaning, a synonym, an antonym and the example", async () => {
    await pressControl("Show meaning");

    for (const text of ["ince, zayıf", "slim", "thick", /^Our cat is very thin/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("previews the box and interval of each answer", async () => {
    await pressControl("Show meaning");

    expect(listLabels(/ · /)).toEqual([
      "Didn't know, Box 1 · again today",
      "Knew it, Box 4 · in 8 days",
    ]);
  });
});

test("a retry previews tomorrow for both answers", async () => {
  const { services } = await renderStudy({ newPerDay: 1 });
  await answerCard(services, "Didn't know");

  await pressControl("Show meaning");

  expect(listLabels(/ · /)).toEqual(["Didn't know, Box 1 · tomorrow", "Knew it, Box 2 · tomorrow"]);
});

describe("swiping", () => {
  function swipeCard(translationX, endState = State.END) {
    return runEvent(() =>
      fireGestureHandler(getByGestureTestId("cardSwipe"), [
        { state: State.BEGAN, translationX: 0 },
        { state: State.ACTIVE, translationX },
        { state: endState, translationX, velocityX: 0 },
      ])
    );
  }

  test.each([
    ["right means Knew it", 200, { box: 2, lapses: 0 }],
    ["left means Didn't know", -200, { box: 1, lapses: 1 }],
  ])("%s", async (_, translationX, expected) => {
    const learner = await renderStudy();
    await revealCard(learner.services);

    await swipeCard(translationX);

    expect(await learner.getProgress("go")).toMatchObject(expected);
    expect(getHeadword()).toBe("good");
  });

  test.each([
    ["a short swipe", 30, State.END],
    ["a swipe that the system cancels", 200, State.CANCELLED],
  ])("%s does not answer", async (_, translationX, endState) => {
    const { services } = await renderStudy();
    await revealCard(services);

    await swipeCard(translationX, endState);

    expect(getHeadword()).toBe("go");
  });

  test("a swipe before the reveal does not answer", async () => {
    await renderStudy();

    await swipeCard(200);

    expect(getHeadword()).toBe("go");
  });
});

test("each kind of answer plays its haptic feedback", async () => {
  const { services } = await renderStudy();

  await answerCard(services, "Knew it");
  await answerCard(services, "Didn't know");
  await pressControl("I already know it");

  expect(services.haptics.playAnswerFeedback.mock.calls).toEqual([
    ["knew"],
    ["forgot"],
    ["setAside"],
  ]);
});

test("the speaker says the word at the chosen speed", async () => {
  const { services } = await renderStudy({ speechRate: 0.75 });

  await pressControl("Listen: go");

  expect(services.speech.speakText).toHaveBeenCalledWith("go", 0.75);
});

test("speech stops when its screen closes", async () => {
  const { services } = await renderStudy();
  services.speech.speakText.mockReturnValue(new Promise(() => {}));
  await pressControl("Listen: go");

  await pressControl("End the session");

  expect(services.speech.stopSpeech).toHaveBeenCalledTimes(1);
});

test("a screen reader hears the meaning on reveal", async () => {
  await renderStudy();

  await pressControl("Show meaning");

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("gitmek");
});

test("the speaker does not reveal the card", async () => {
  await renderStudy();

  await pressControl("Listen: go");

  expect(screen.queryByText("gitmek")).toBeNull();
});

test("without an English voice, the speaker says how to get one", async () => {
  const { services } = await renderStudy();
  services.speech.speakText.mockResolvedValue("noEnglishVoice");

  await pressControl("Listen: go");

  expect(services.dialogs.showAlert).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Install an English voice in system settings" })
  );
});
