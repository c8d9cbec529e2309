import { createStore, type StoreApi } from "zustand/vanilla";

import { EMPTY_WORD_FILTER, type WordFilter } from "@/domain/wordList";

/** Lives outside the Words screen, because Home and Stats open it with a filter. */
export type WordFilterStore = StoreApi<WordFilter>;

export function createWordFilterStore(): WordFilterStore {
  return createStore(() => EMPTY_WORD_FILTER);
}
