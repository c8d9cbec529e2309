import { screen } from "@testing-library/react-native";

import { COLOR_SCHEMES } from "@/constants/colors";
import type { FakeApiMode } from "@/dev/fake-api/modes";

import {
  checkSentence,
  FAILURE_MODES,
  finishRequests,
  listRequests,
  OFFLINE_TEXT,
  RATE_LIMITED_TEXT,
  UNCONFIGURED_TEXT,
} from "../aiHelpers";
import { createLearner } from "../createLearner";
import { enterText, pressControl, renderApp, runEvent } from "../renderApp";

const WRONG_SENTENCE = "He borrowed me his pen.";
const FAILURE_TEXT = "Couldn't check, please try again";

async function openSentenceCheck(mode: FakeApiMode = "normal") {
  const { services, getWordId } = await createLearner();
  services.fakeApi.setMode(mode);
  await renderApp(services, `/word/${getWordId("borrow")}`);
  await pressControl("Write a sentence");
  return services;
}

test("the removed and the added word are marked", async () => {
  await openSentenceCheck();

  await checkSentence(WRONG_SENTENCE);

  expect(screen.getByText("borrowed")).toHaveStyle({ textDecorationLine: "line-through" });
  expect(screen.getByText("lent")).toHaveStyle({ color: COLOR_SCHEMES.light.success });
});

test("a correct sentence shows no correction", async () => {
  await openSentenceCheck();

  await checkSentence("Can I borrow your pen?");

  expect(screen.getByText("Correct")).toBeOnTheScreen();
  expect(screen.queryByText("CORRECTED")).toBeNull();
});

test.each([
  ["Write at least 3 characters", "Hi"],
  ["Use at most 300 characters", "I borrow ".repeat(34)],
  ["Use “borrow” or one of its forms", "He lent me his pen."],
])("“%s” is shown without a request", async (message, sentence) => {
  const services = await openSentenceCheck();

  await checkSentence(sentence);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(listRequests(services)).toEqual([]);
});

test("earlier checks are listed newest first", async () => {
  await openSentenceCheck();
  await checkSentence("I borrow books.");
  await checkSentence("I borrow tools.");

  await pressControl("Back");
  await pressControl("Write a sentence");

  const [first, second] = screen.getAllByText(/^I borrow/);
  expect(screen.getByText("EARLIER CHECKS")).toBeOnTheScreen();
  expect(first).toHaveTextContent("I borrow tools.");
  expect(second).toHaveTextContent("I borrow books.");
});

test("a verdict that arrives after the learner has left is stored", async () => {
  await openSentenceCheck("slow");
  await checkSentence(WRONG_SENTENCE);

  await pressControl("Back");
  await finishRequests();
  await pressControl("Write a sentence");

  expect(screen.getByText("He lent me his pen.")).toBeOnTheScreen();
});

test("going back returns to the same revealed card in Study", async () => {
  const learner = await createLearner({ levels: ["A1"] });
  await learner.startWord("borrow");
  await renderApp(learner.services, "/study");
  await pressControl("Show meaning");

  await pressControl("Write a sentence");
  await checkSentence(WRONG_SENTENCE);
  await pressControl("Back");

  expect(screen.getByRole("heading", { name: "borrow" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Knew it/ })).toBeOnTheScreen();
});

test("an unchecked sentence stays when the learner declines to discard it", async () => {
  const services = await openSentenceCheck();
  services.dialogs.requestConfirmation.mockResolvedValue(false);
  await enterText("Your sentence", WRONG_SENTENCE);

  await pressControl("Back");

  expect(screen.getByLabelText("Your sentence")).toHaveDisplayValue(WRONG_SENTENCE);
});

test.each(FAILURE_MODES)("API mode %s shows the failure and keeps the sentence", async (mode) => {
  await openSentenceCheck(mode);

  await checkSentence(WRONG_SENTENCE);
  await finishRequests();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your sentence")).toHaveDisplayValue(WRONG_SENTENCE);
});

test("Retry checks the kept sentence", async () => {
  const services = await openSentenceCheck("refuse");
  await checkSentence(WRONG_SENTENCE);

  services.fakeApi.setMode("normal");
  await pressControl("Retry");

  expect(screen.getByText("Incorrect")).toBeOnTheScreen();
});

test("a rate limit is not worded as a failure", async () => {
  await openSentenceCheck("rateLimit");

  await checkSentence(WRONG_SENTENCE);

  expect(screen.getByText(RATE_LIMITED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

test("going offline disables Check", async () => {
  const services = await openSentenceCheck();

  await runEvent(() => services.network.setOnline(false));

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});

test("a build without a server disables Check and says so", async () => {
  const { services, getWordId } = await createLearner();

  await renderApp({ ...services, api: null }, `/word/${getWordId("borrow")}/check`);

  expect(screen.getByText(UNCONFIGURED_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Check" })).toBeDisabled();
});
