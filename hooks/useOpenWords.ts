import { router } from "expo-router";

import { useRuntime } from "@/contexts/RuntimeContext";
import { EMPTY_WORD_FILTER, type WordFilter } from "@/domain/wordList";

/** Returns a function that opens the Words tab with `filter` in place of its current one. */
export function useOpenWords(): (filter: Partial<WordFilter>) => void {
  const { wordFilterStore } = useRuntime();
  return (filter) => {
    wordFilterStore.setState({ ...EMPTY_WORD_FILTER, ...filter });
    router.navigate("/words");
  };
}
