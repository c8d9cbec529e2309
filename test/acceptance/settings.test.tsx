import { fireEvent, screen } from "@testing-library/react-native";

import { SETTINGS_STORAGE_KEY } from "@/stores/settingsStore";

import { createLearner } from "../createLearner";
import { pressControl, renderApp, runEvent } from "../renderApp";

async function openSettings(settings = {}) {
  const { services } = await createLearner({ levels: ["A1"], settings });
  await renderApp(services, "/settings");
  return services;
}

test("Home offers as many new words as the changed daily limit", async () => {
  await openSettings();

  await pressControl("Increase: New words a day");
  await pressControl("Back");

  expect(screen.getByLabelText("11 new words")).toBeOnTheScreen();
});

test.each([
  ["Decrease: New words a day", "0", { newPerDay: 3 }],
  ["Increase: New words a day", "50", { newPerDay: 47 }],
  ["Decrease: Speech speed", "0.5×", { speechRate: 0.7 }],
  ["Increase: Speech speed", "1.5×", { speechRate: 1.3 }],
])("a long press on %j stops at %s", async (name, expectedText, settings) => {
  await openSettings(settings);

  await runEvent(() => fireEvent(screen.getByRole("button", { name }), "longPress"));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name })).toBeDisabled();
});

test("the sample is spoken at the chosen speed", async () => {
  const { speech } = await openSettings({ speechRate: 0.7 });

  await pressControl("Increase: Speech speed");
  await pressControl(/^Play a sample/);

  expect(speech.speakText).toHaveBeenCalledWith("Practice makes perfect.", 0.8);
});

test("the chosen language applies at once", async () => {
  await openSettings();

  await pressControl("Türkçe", "radio");

  expect(screen.getByRole("heading", { name: "Ayarlar" })).toBeOnTheScreen();
});

test("the chosen language survives a restart", async () => {
  const services = await openSettings();
  await pressControl("Türkçe", "radio");
  screen.unmount();

  await renderApp(services, "/settings");

  expect(screen.getByRole("radio", { name: "Türkçe" })).toBeChecked();
});

test("a setting that a full disk rejects is reverted, with a message", async () => {
  const { storage, dialogs } = await openSettings({ newPerDay: 25 });
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("No space left on device"));

  await pressControl("Increase: New words a day");

  expect(screen.getByText("25")).toBeOnTheScreen();
  expect(dialogs.showAlert.mock.lastCall[0].message).toMatch(/^Your phone's storage is full/);
});

test.each([
  ["corrupt", (items) => items.set(SETTINGS_STORAGE_KEY, '{"newPerDay":\0')],
  ["missing after a restore of the phone", (items) => items.clear()],
])("with preferences that are %s, Home shows the progress and the defaults", async (_, damage) => {
  const learner = await createLearner({ levels: ["A1"], settings: { newPerDay: 25 } });
  await learner.startWord("borrow");
  damage(learner.services.storage.items);

  await renderApp(learner.services);

  expect(screen.getByLabelText("1 due for review")).toBeOnTheScreen();
  expect(screen.getByLabelText("10 new words")).toBeOnTheScreen();
});
