import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { dumpDatabase } from "../nodeConnection";
import {
  advanceTimers,
  answerCard,
  pressControl,
  renderApp,
  restartApp,
  revealCard,
} from "../renderApp";
import { renderStudy } from "../renderStudy";
import { getHeadword } from "../screenQueries";
import { delayCommits, failStatements } from "../statements";

test("two taps 50 ms apart during a 500 ms write record one answer", async () => {
  const { services, connection } = await renderStudy();
  await revealCard(services);
  delayCommits(connection, 500);

  await pressControl(/^Knew it/);
  services.clock.advanceMs(50);
  await pressControl(/^Knew it/);
  await advanceTimers(2000);

  expect(dumpDatabase(connection).reviewLogs).toHaveLength(1);
  expect(screen.getByText("2 / 10")).toBeOnTheScreen();
});

test("the next card shows only after the answer is committed", async () => {
  const { services, connection } = await renderStudy();
  delayCommits(connection, 500);

  await answerCard(services, "Knew it");
  expect(getHeadword()).toBe("go");

  await advanceTimers(500);
  expect(getHeadword()).toBe("good");
});

test("a tap within 200 ms of the reveal does not answer", async () => {
  const { services, connection } = await renderStudy();
  await pressControl("Show meaning");

  services.clock.advanceMs(150);
  await pressControl(/^Knew it/);

  expect(getHeadword()).toBe("go");
  expect(dumpDatabase(connection).reviewLogs).toEqual([]);
});

test.each([
  ["disk I/O error", "That wasn't saved. Please try again."],
  ["database or disk is full", /storage is full/],
])("a write that fails with %j keeps the card and says so", async (cause, message) => {
  const { services, connection } = await renderStudy();
  failStatements(connection, /COMMIT/, cause);

  await answerCard(services, "Knew it");

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText("gitmek")).toBeOnTheScreen();
  expect(services.haptics.playAnswerFeedback).not.toHaveBeenCalled();
});

test("answering again after a failed write saves once and clears the message", async () => {
  const { services, connection } = await renderStudy();
  failStatements(connection, /COMMIT/, "disk I/O error");
  await answerCard(services, "Knew it");
  connection.onStatement = null;

  await pressControl(/^Knew it/);

  expect(dumpDatabase(connection).reviewLogs).toHaveLength(1);
  expect(screen.queryByText(/wasn't saved/)).toBeNull();
});

test("closing the app mid-session loses nothing", async () => {
  const { services } = await renderStudy();
  await answerCard(services, "Knew it");
  await answerCard(services, "Didn't know");

  await restartApp(services);

  expect(screen.getByLabelText("1 due for review")).toBeOnTheScreen();
  expect(screen.getByLabelText("8 new words")).toBeOnTheScreen();
  expect(screen.getByText("1-day streak")).toBeOnTheScreen();
});

test("a queue that fails to load can be retried", async () => {
  const { services, connection } = await createLearner({ levels: ["A1"] });
  failStatements(connection, /progressJson/, "disk I/O error");
  await renderApp(services, "/study");
  connection.onStatement = null;

  await pressControl("Retry");

  expect(getHeadword()).toBe("go");
});
