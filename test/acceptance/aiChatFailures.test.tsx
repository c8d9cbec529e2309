import { screen } from "@testing-library/react-native";

import type { FakeApiMode } from "@/dev/fake-api/modes";

import {
  CHAT_INPUT_LABEL,
  CHAT_LIMIT_TEXT,
  FAILURE_MODES,
  finishRequests,
  OFFLINE_TEXT,
  RATE_LIMITED_TEXT,
  sendMessage,
  UNCONFIGURED_TEXT,
} from "../aiHelpers";
import { createLearner } from "../createLearner";
import { enterText, pressControl, renderApp, runEvent } from "../renderApp";
import { failStatements } from "../statements";

const MESSAGE = "A tea, please.";
const FAILURE_TEXT = /^Couldn't send/;

async function openCafe(mode: FakeApiMode = "normal") {
  const { services } = await createLearner();
  services.fakeApi.setMode(mode);
  await renderApp(services, "/chat");
  await pressControl(/^Café/);
  return services;
}

test.each(FAILURE_MODES)("API mode %s keeps the text and consumes nothing", async (mode) => {
  await openCafe(mode);

  await sendMessage(MESSAGE);
  await finishRequests();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveDisplayValue(MESSAGE);
  expect(screen.getByText("10/10 left")).toBeOnTheScreen();
});

test("Retry sends the kept text, which counts once", async () => {
  const services = await openCafe("drop");
  await sendMessage(MESSAGE);

  services.fakeApi.setMode("normal");
  await pressControl("Retry");

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
  expect(screen.getByText("9/10 left")).toBeOnTheScreen();
});

test("a failure also keeps what was typed while waiting", async () => {
  await openCafe("delay");
  await sendMessage(MESSAGE);

  await enterText(CHAT_INPUT_LABEL, "And a cake.");
  await finishRequests();

  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveDisplayValue(`${MESSAGE} And a cake.`);
});

test("a failure after the learner has left keeps the text", async () => {
  await openCafe("delay");
  await sendMessage(MESSAGE);

  await pressControl("Back");
  await finishRequests();
  await pressControl(/^Café/);

  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveDisplayValue(MESSAGE);
});

test("the relay's limit locks the input although the local count is 10/10", async () => {
  await openCafe("limit");

  await sendMessage(MESSAGE);

  expect(screen.getByText(CHAT_LIMIT_TEXT)).toBeOnTheScreen();
  expect(screen.getByText("0/10 left")).toBeOnTheScreen();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toBeDisabled();
});

test("a rate limit keeps the text and is not worded as a failure", async () => {
  await openCafe("rateLimit");

  await sendMessage(MESSAGE);

  expect(screen.getByText(RATE_LIMITED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveDisplayValue(MESSAGE);
});

test("a full disk is named, and the text is kept", async () => {
  const services = await openCafe();
  failStatements(services.connection, /INSERT INTO chat/, "database or disk is full");

  await sendMessage(MESSAGE);

  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText(CHAT_INPUT_LABEL)).toHaveDisplayValue(MESSAGE);
});

test("a retry after a full disk stores the first reply and costs one message in total", async () => {
  const services = await openCafe();
  failStatements(services.connection, /INSERT INTO chat/, "database or disk is full");
  await sendMessage(MESSAGE);
  services.connection.onStatement = null;

  await pressControl("Retry");

  expect(services.fakeApi.requests).toHaveLength(1);
  expect(screen.getByText("9/10 left")).toBeOnTheScreen();
});

test("going offline disables Send", async () => {
  const services = await openCafe();
  await enterText(CHAT_INPUT_LABEL, MESSAGE);

  await runEvent(() => services.network.setOnline(false));

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

test("the scene list says that it needs internet", async () => {
  const { services } = await createLearner();
  services.network.setOnline(false);

  await renderApp(services, "/chat");

  expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
});

test.each(["/chat", "/conversation/cafe"])("%s says that the build has no server", async (url) => {
  const { services } = await createLearner();

  await renderApp({ ...services, api: null }, url);

  expect(screen.getByText(UNCONFIGURED_TEXT)).toBeOnTheScreen();
});
