import AsyncStorage from "@react-native-async-storage/async-storage";
import { Platform } from "react-native";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import { readJsonItem } from "@/services/keyValueStorage";

import { FAKE_API_MODES } from "./fake-api/modes";
import { SCENARIO_NAMES } from "./scenarios";

const STORAGE_KEY = "dev";

const flagSchema = z.union([z.boolean(), z.stringbool()]);

/** Each field is also a URL parameter of the preview, such as `?scenario=demo&dayOffset=1`. */
const devOptionsSchema = z.object({
  /** Replaces all data on the next start, once. */
  scenario: z.enum(SCENARIO_NAMES).nullable().default(null),
  dayOffset: z.coerce.number().int().default(0),
  apiMode: z.enum([...FAKE_API_MODES, "unconfigured"]).default("normal"),
  storageFault: z.enum(["none", "openFails", "diskFull"]).default("none"),
  isOffline: flagSchema.default(false),
  deniesPermissions: flagSchema.default(false),
  lacksEnglishVoice: flagSchema.default(false),
  hasMenu: flagSchema.default(true),
});
export type DevOptions = z.infer<typeof devOptionsSchema>;

export const devStore = createStore(() => ({ ...devOptionsSchema.parse({}), isLoaded: false }));

export async function updateDevOptions(changes: Partial<DevOptions>): Promise<void> {
  devStore.setState(changes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(devStore.getState()));
}

/** Reads the dev parameters and removes them from the URL, so that a reload keeps the data. */
function takeUrlParameters(): Record<string, string> {
  const url = new URL(location.href);
  const entries = [...url.searchParams].filter(([name]) => name in devOptionsSchema.shape);
  for (const [name] of entries) {
    url.searchParams.delete(name);
  }
  history.replaceState(null, "", url);
  return Object.fromEntries(entries);
}

async function loadDevOptions() {
  const urlParameters = Platform.OS === "web" ? takeUrlParameters() : {};
  const storedOptions = devOptionsSchema.safeParse(await readJsonItem(AsyncStorage, STORAGE_KEY));
  await updateDevOptions(devOptionsSchema.parse({ ...storedOptions.data, ...urlParameters }));
  devStore.setState({ isLoaded: true });
}

void loadDevOptions();
