import { screen } from "@testing-library/react-native";

import {
  CHAT_INPUT_LABEL,
  CHAT_LIMIT_TEXT,
  checkSentence,
  fillWord,
  listRequests,
  OFFLINE_TEXT,
  sendMessage,
} from "../aiHelpers";
import { TODAY } from "../builders";
import { createLearner } from "../createLearner";
import { answerCard, enterText, pressControl, renderApp, runEvent } from "../renderApp";

test("check 6: AI fill is disabled in airplane mode", async () => {
  const { services } = await createLearner();
  services.network.setOnline(false);

  await renderApp(services, "/word/new");

  expect(screen.getByRole("button", { name: "AI fill" })).toBeDisabled();
  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

test("check 7: AI fill fills the meaning, synonyms, antonyms and example", async () => {
  const { services } = await createLearner();
  await renderApp(services, "/word/new");

  await fillWord("ambiguous");

  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue(/^belirsiz/);
  expect(screen.getByRole("button", { name: "Remove vague" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Remove unambiguous" })).toBeOnTheScreen();
  expect(screen.getByLabelText("Example sentence")).toHaveDisplayValue(/^His answer was ambiguous/);
});

test("check 7: the filled fields can be edited before saving", async () => {
  const learner = await createLearner();
  await renderApp(learner.services, "/word/new");
  await fillWord("ambiguous");

  await enterText("Turkish meaning", "muğlak");
  await pressControl("Remove vague");
  await pressControl("Save");

  expect((await learner.getCard("ambiguous")).word).toMatchObject({
    turkish: "muğlak",
    synonyms: ["unclear", "equivocal"],
  });
});

test("check 9: the input locks after the tenth message, and no eleventh is sent", async () => {
  const { services } = await createLearner();
  await renderApp(services, "/conversation/cafe");

  for (let number = 1; number <= 11; number += 1) {
    await sendMessage(`Message ${number}`);
  }

  expect(screen.getByText(CHAT_LIMIT_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toBeDisabled();
  expect(listRequests(services)).toHaveLength(10);
});

test("check 9: 10/10 is available again after the date changes", async () => {
  const { services } = await createLearner({ settings: { chatDay: TODAY, chatUsedToday: 10 } });
  await renderApp(services, "/conversation/cafe");
  expect(screen.getByText("0/10 left")).toBeOnTheScreen();

  await runEvent(() => services.clock.advanceDays(1));

  expect(screen.getByText("10/10 left")).toBeOnTheScreen();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toBeEnabled();
});

test("check 10: a wrong use of borrow gets a verdict, a correction and an explanation", async () => {
  const learner = await createLearner();
  await renderApp(learner.services, `/word/${learner.getWordId("borrow")}/check`);

  await checkSentence("He borrowed me his pen.");

  expect(screen.getByText("Incorrect")).toBeOnTheScreen();
  expect(screen.getByText("He lent me his pen.")).toBeOnTheScreen();
  expect(screen.getByText(/“lend” ödünç vermek demektir/)).toBeOnTheScreen();
});

test("starting the app, studying and opening every tab make no request", async () => {
  const { services } = await createLearner({ levels: ["A1"] });
  await renderApp(services, "/study");

  await answerCard(services, "Knew it");
  await pressControl("End the session");
  for (const tab of ["Words", "Chat", "Stats"]) {
    await pressControl(tab, "tab");
  }

  expect(listRequests(services)).toEqual([]);
});

test.each([
  ["AI fill", () => "/word/new", /^Sends the word to our server/],
  ["the scene list", () => "/chat", /^Sends your messages/],
  ["a conversation", () => "/conversation/cafe", /^Sends your messages/],
  ["Sentence check", (id: string) => `/word/${id}/check`, /^Sends the word and your sentence/],
  ["the recording screen", (id: string) => `/word/${id}/record`, /^Save uploads the recording/],
])("%s says what leaves the device", async (_name, getUrl, disclosure) => {
  const learner = await createLearner();

  await renderApp(learner.services, getUrl(learner.getWordId("borrow")));

  expect(screen.getByText(disclosure)).toBeOnTheScreen();
});
