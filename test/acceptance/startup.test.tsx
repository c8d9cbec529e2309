import { screen } from "@testing-library/react-native";

import { createLearner } from "../createLearner";
import { createTestServices } from "../createTestServices";
import { pressControl, renderApp } from "../renderApp";
import { failStatements } from "../statements";

test("a database that fails to open shows the cause, and Retry finds the data intact", async () => {
  const learner = await createLearner();
  await learner.startWord("borrow");
  learner.services.openConnection.mockRejectedValueOnce(new Error("database is locked"));
  await renderApp(learner.services);
  expect(screen.getByText("Couldn't open your words")).toBeOnTheScreen();
  expect(screen.getByText(/database is locked/)).toBeOnTheScreen();

  await pressControl("Retry");

  expect(screen.getByLabelText("1 due for review")).toBeOnTheScreen();
});

test("a full disk on the first start is named, and Retry finishes the setup", async () => {
  const services = createTestServices();
  failStatements(services.connection, /INTO words/, "database or disk is full");
  await renderApp(services);
  expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
  services.connection.onStatement = null;

  await pressControl("Retry");
  await pressControl("Get started");

  expect(screen.getByText("go, good, friend")).toBeOnTheScreen();
});

test("a screen that fails to load can be retried", async () => {
  const { services, connection } = await createLearner({ levels: ["A1"] });
  failStatements(connection, /GROUP BY/, "disk I/O error");
  await renderApp(services);
  expect(screen.getByText("Couldn't load this screen")).toBeOnTheScreen();
  connection.onStatement = null;

  await pressControl("Retry");

  expect(screen.getByLabelText("10 new words")).toBeOnTheScreen();
});

test("an unknown link is explained and leads to Home", async () => {
  await renderApp((await createLearner()).services, "/missing/page");
  expect(screen.getByText("This page doesn't exist")).toBeOnTheScreen();

  await pressControl("Go to Home");

  expect(screen.getByText("Choose a pack or add a word.")).toBeOnTheScreen();
});
