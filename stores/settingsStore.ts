import pLimit from "p-limit";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";

import { DEFAULT_PREFERENCES, type Settings, settingsSchema } from "@/domain/preferences";
import { type KeyValueStorage, readJsonItem } from "@/services/keyValueStorage";

export const SETTINGS_STORAGE_KEY = "settings";

export type SettingsState = {
  settings: Settings;
  /** Applies `changes` at once. If they cannot be stored, reverts them and rejects. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
};
export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore(
  storage: KeyValueStorage,
  createId: () => string
): Promise<SettingsStore> {
  const defaults: Settings = {
    ...DEFAULT_PREFERENCES,
    installId: createId(),
    chatUsedToday: 0,
    chatDay: null,
    isReminderDenied: false,
  };
  const storedJson = await readJsonItem(storage, SETTINGS_STORAGE_KEY);
  const storedFields = parseValidFields(storedJson);
  let savedSettings: Settings = { ...defaults, ...storedFields };

  let isStorageRead = storedJson !== undefined;

  /** Reads again after a failed start, so that a write does not replace intact settings. */
  async function requireStoredSettings() {
    const json = await readJsonItem(storage, SETTINGS_STORAGE_KEY);
    if (json === undefined) {
      throw new Error(`Storage key ${SETTINGS_STORAGE_KEY} is unreadable`);
    }
    savedSettings = { ...defaults, ...parseValidFields(json) };
    isStorageRead = true;
  }

  const enqueue = pLimit(1);
  const pendingChanges: Partial<Settings>[] = [];
  const store = createStore<SettingsState>((set, get) => ({
    settings: savedSettings,
    updateSettings(changes) {
      pendingChanges.push(changes);
      set({ settings: { ...get().settings, ...changes } });
      return enqueue(async () => {
        try {
          if (!isStorageRead) {
            await requireStoredSettings();
          }
          const nextSettings = { ...savedSettings, ...changes };
          await storage.setItem(SETTINGS_STORAGE_KEY, JSON.stringify(nextSettings));
          savedSettings = nextSettings;
        } finally {
          // This reverts a failed update. The updates that are queued behind it stay applied.
          pendingChanges.shift();
          set({ settings: Object.assign({}, savedSettings, ...pendingChanges) });
        }
      });
    },
  }));

  if (isStorageRead && !storedFields.installId) {
    // A full disk must not prevent the start. The next successful update stores the id.
    await store
      .getState()
      .updateSettings({})
      .catch(() => {});
  }
  return store;
}

/** Validates field by field, so that one corrupt value does not discard the others. */
function parseValidFields(json: unknown): Partial<Settings> {
  const stored = z.record(z.string(), z.unknown()).catch({}).parse(json);
  const validEntries = Object.entries(settingsSchema.shape)
    .filter(([field, schema]) => schema.safeParse(stored[field]).success)
    .map(([field]) => [field, stored[field]]);
  return Object.fromEntries(validEntries);
}
