import { QueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import { applyStagedPreferences } from "@/database/backup";
import type { Database } from "@/database/connection";
import { openDatabase } from "@/database/openDatabase";
import { BUNDLED_PACK_CONTENT } from "@/database/packContent";
import { type LocalDate, toLocalDate } from "@/domain/localDate";
import type { Services } from "@/services/services";

import { loadSettingsStore, type SettingsStore } from "./settingsStore";
import { createWordFilterStore, type WordFilterStore } from "./wordFilterStore";

/** What the screens share once the database is open. */
export type Runtime = {
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  todayStore: StoreApi<LocalDate>;
  wordFilterStore: WordFilterStore;
};

export async function createRuntime(services: Services): Promise<Runtime> {
  const { clock, storage, createId } = services;
  const queryClient = new QueryClient({
    defaultOptions: {
      // The data is local: it changes only through a commit, and needs no network.
      queries: { staleTime: Number.POSITIVE_INFINITY, networkMode: "always", retry: false },
      mutations: { networkMode: "always" },
    },
  });
  const database = await openDatabase(await services.openConnection(), {
    packContent: BUNDLED_PACK_CONTENT,
    now: clock.getNow(),
    onCommit: () => void queryClient.invalidateQueries(),
  });

  const settingsStore = await loadSettingsStore(storage, createId);
  // On failure the preferences stay staged for the next start.
  await applyStagedPreferences(database, settingsStore.getState().updateSettings).catch(() => {});

  const todayStore = createStore(() => toLocalDate(clock.getNow()));
  clock.subscribe(() => todayStore.setState(toLocalDate(clock.getNow()), true));

  return {
    database,
    queryClient,
    settingsStore,
    todayStore,
    wordFilterStore: createWordFilterStore(),
  };
}
