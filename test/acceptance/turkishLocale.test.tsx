import { screen } from "@testing-library/react-native";

import { saveDayActivity } from "@/database/dayActivities";

import { buildDayActivity, TODAY } from "../builders";
import { createLearner } from "../createLearner";
import { pressControl, renderApp } from "../renderApp";

async function createTurkishLearner() {
  const learner = await createLearner({ levels: ["A1"] });
  learner.services.getDeviceLanguage.mockReturnValue("tr");
  await learner.startWord("borrow", { box: 2 });
  return learner;
}

test("Home has Turkish dates and capitals", async () => {
  await renderApp((await createTurkishLearner()).services);

  expect(screen.getByText("BUGÜN · 11 OCAK PAZARTESİ")).toBeOnTheScreen();
});

test("a Turkish noun has one form after every number", async () => {
  await renderApp((await createTurkishLearner()).services);

  expect(screen.getByLabelText("1 tekrar bekliyor")).toBeOnTheScreen();
  expect(screen.getByLabelText("10 yeni kelime")).toBeOnTheScreen();
});

test("Study previews an answer in Turkish", async () => {
  await renderApp((await createTurkishLearner()).services, "/study");

  await pressControl("Anlamını göster");

  expect(screen.getByText("3. kutu · 3 gün sonra")).toBeOnTheScreen();
});

test("Stats has Turkish number and percent formats", async () => {
  const { services, connection } = await createTurkishLearner();
  const counts = { reviews: 12_345, recallAttemptCount: 4, recallSuccessCount: 3 };
  await saveDayActivity(connection, buildDayActivity(TODAY, counts));

  await renderApp(services, "/stats");

  expect(screen.getByText("12.345 tekrar")).toBeOnTheScreen();
  expect(screen.getByText("%75")).toBeOnTheScreen();
});

test("a phone in a third language gets English", async () => {
  const { services } = await createLearner({ levels: ["A1"] });
  services.getDeviceLanguage.mockReturnValue("de");

  await renderApp(services);

  expect(screen.getByRole("button", { name: "Study" })).toBeOnTheScreen();
});
