import { useStore } from "zustand";

import { useRuntime } from "@/contexts/RuntimeContext";
import { listWordListItems } from "@/database/words";
import type { WordFilter } from "@/domain/wordList";

import { useDatabaseQuery } from "./useDatabaseQuery";

/** Loads the list once, so that a keystroke searches in memory without a native round trip. */
export function useWordListItems() {
  return useDatabaseQuery(["wordListItems"], listWordListItems);
}

export function useWordFilter() {
  const { wordFilterStore } = useRuntime();
  return {
    filter: useStore(wordFilterStore),
    updateFilter: (changes: Partial<WordFilter>) => wordFilterStore.setState(changes),
  };
}
