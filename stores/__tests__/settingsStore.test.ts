import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";

import { createFakeStorage } from "@/test/fakes/fakeStorage";

import { loadSettingsStore, SETTINGS_STORAGE_KEY } from "../settingsStore";

const EXPECTED_DEFAULTS = {
  reminderOn: false,
  reminderTime: "20:00",
  newPerDay: 10,
  speechRate: 1,
  language: "system",
  chatUsedToday: 0,
};

function createStorage(text) {
  const storage = createFakeStorage();
  storage.items.set(SETTINGS_STORAGE_KEY, text);
  return storage;
}

async function loadSettings(storage) {
  return (await loadSettingsStore(storage, randomUUID)).getState().settings;
}

test.each([undefined, "", '{"newPerDay": 2', "null", "[]", "42"])(
  "the stored text %j gives the defaults",
  async (text) => {
    expect(await loadSettings(createStorage(text))).toMatchObject(EXPECTED_DEFAULTS);
  }
);

test("a corrupt value gets its default, and the other values are kept", async () => {
  const storage = createStorage('{"newPerDay": 900, "reminderTime": "8pm", "speechRate": 0.7}');

  expect(await loadSettings(storage)).toMatchObject({ ...EXPECTED_DEFAULTS, speechRate: 0.7 });
});

test("the installId of the first start is kept", async () => {
  const storage = createFakeStorage();
  const { installId } = await loadSettings(storage);

  expect((await loadSettings(storage)).installId).toBe(installId);
});

test("the first start succeeds when nothing can be stored", async () => {
  const storage = createFakeStorage();
  jest.spyOn(storage, "setItem").mockRejectedValue(new Error("ENOSPC"));

  expect(await loadSettings(storage)).toMatchObject(EXPECTED_DEFAULTS);
});

test("a start that cannot read the settings does not overwrite them", async () => {
  const storage = createStorage('{"newPerDay": 25}');
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("database is locked"));

  expect((await loadSettings(storage)).newPerDay).toBe(10);
  expect((await loadSettings(storage)).newPerDay).toBe(25);
});

test("an update after a failed read keeps the stored settings", async () => {
  const storage = createStorage('{"newPerDay": 25}');
  jest.spyOn(storage, "getItem").mockRejectedValueOnce(new Error("database is locked"));
  const store = await loadSettingsStore(storage, randomUUID);

  await store.getState().updateSettings({ language: "tr" });

  expect(await loadSettings(storage)).toMatchObject({ newPerDay: 25, language: "tr" });
});

test("a failed update is reverted, and an overlapping one is kept", async () => {
  const storage = createFakeStorage();
  const store = await loadSettingsStore(storage, randomUUID);
  const { updateSettings } = store.getState();
  const { setItem } = storage;
  jest
    .spyOn(storage, "setItem")
    .mockRejectedValueOnce(new Error("ENOSPC"))
    .mockImplementationOnce((key, text) => setImmediate().then(() => setItem(key, text)));

  await Promise.allSettled([updateSettings({ newPerDay: 11 }), updateSettings({ language: "tr" })]);

  expect(store.getState().settings).toMatchObject({ newPerDay: 10, language: "tr" });
  expect(await loadSettings(storage)).toEqual(store.getState().settings);
});
