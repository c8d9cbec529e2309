import { screen } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/api/common";
import type { FakeApiMode } from "@/dev/fake-api/modes";
import { createApiClient } from "@/services/apiClient";

import {
  FAILURE_MODES,
  fillWord,
  finishRequests,
  listRequests,
  RATE_LIMITED_TEXT,
  UNCONFIGURED_TEXT,
} from "../aiHelpers";
import { createLearner } from "../createLearner";
import { advanceTimers, enterText, pressControl, renderApp, runEvent } from "../renderApp";

const FAILURE_TEXT = "Couldn't fill, please try again";

async function openForm(mode: FakeApiMode = "normal") {
  const { services } = await createLearner();
  services.fakeApi.setMode(mode);
  await renderApp(services, "/word/new");
  return services;
}

test("a field that is typed while the reply is pending keeps its text", async () => {
  await openForm("slow");
  await fillWord("ambiguous");

  await enterText("Turkish meaning", "muğlak");
  await finishRequests();

  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue("muğlak");
  expect(screen.getByLabelText("Example sentence")).toHaveDisplayValue(/ambiguous/);
});

test("a reply for a word that has since changed is dropped", async () => {
  await openForm("slow");
  await fillWord("ambiguous");

  await enterText("English word", "resilient");
  await finishRequests();

  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue("");
});

test("an empty word makes no request", async () => {
  const services = await openForm();

  await pressControl("AI fill");

  expect(screen.getByText("This field is required")).toBeOnTheScreen();
  expect(listRequests(services)).toEqual([]);
});

test("a reply that exceeds the limits of typed input is a failure", async () => {
  const { services } = await createLearner();
  const reply = {
    turkish: "a".repeat(121),
    synonyms: [],
    antonyms: [],
    example: "",
    partOfSpeech: null,
  };
  const api = createApiClient("http://localhost", async () => Response.json(reply));
  await renderApp({ ...services, api }, "/word/new");

  await fillWord("ambiguous");

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue("");
});

test.each(FAILURE_MODES)("API mode %s shows the failure and keeps the input", async (mode) => {
  await openForm(mode);
  await enterText("Turkish meaning", "muğlak");

  await fillWord("ambiguous");
  await finishRequests();

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText("English word")).toHaveDisplayValue("ambiguous");
  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue("muğlak");
});

test("the button is still busy shortly before the timeout", async () => {
  await openForm("delay");

  await fillWord("ambiguous");
  await advanceTimers(REQUEST_TIMEOUT_MS - 500);

  expect(screen.getByRole("button", { name: "AI fill" })).toBeBusy();
});

test("a second tap after a failure fills the form", async () => {
  const services = await openForm("drop");
  await fillWord("ambiguous");

  services.fakeApi.setMode("normal");
  await pressControl("AI fill");

  expect(screen.getByLabelText("Turkish meaning")).toHaveDisplayValue(/^belirsiz/);
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

test("a rate limit is not worded as a failure", async () => {
  await openForm("rateLimit");

  await fillWord("ambiguous");

  expect(screen.getByText(RATE_LIMITED_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
});

test("the button is enabled again after reconnecting", async () => {
  const services = await openForm();
  await runEvent(() => services.network.setOnline(false));

  await runEvent(() => services.network.setOnline(true));

  expect(screen.getByRole("button", { name: "AI fill" })).toBeEnabled();
});

test("a build without a server disables AI fill and says so", async () => {
  const { services } = await createLearner();

  await renderApp({ ...services, api: null }, "/word/new");

  expect(screen.getByText(UNCONFIGURED_TEXT)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "AI fill" })).toBeDisabled();
});
