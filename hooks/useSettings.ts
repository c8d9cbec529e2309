import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import type { Settings } from "@/domain/preferences";

import { useDialogs } from "./useDialogs";

export function useSetting<Field extends keyof Settings>(field: Field): Settings[Field] {
  return useStore(useRuntime().settingsStore, (state) => state.settings[field]);
}

/** Returns a function that stores settings and shows an alert if that fails. */
export function useUpdateSettings(): (changes: Partial<Settings>) => Promise<void> {
  const { settingsStore } = useRuntime();
  const { showSaveError } = useDialogs();
  return (changes) => settingsStore.getState().updateSettings(changes).catch(showSaveError);
}
