import { getMetadata, setMetadata } from "@/database/metadata";
import { listPacks, listSampleWords, setPackActive } from "@/database/packs";
import type { Level } from "@/domain/word";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDatabaseWrite } from "./useDatabaseWrite";

const SAMPLE_WORD_COUNT = 3;

export function useIsOnboarded() {
  return useDatabaseQuery(
    ["isOnboarded"],
    async (connection) => (await getMetadata(connection, "onboardingCompleted")) !== null
  );
}

export function useLevelSamples() {
  return useDatabaseQuery(["levelSamples"], async (connection) => {
    const sampleWords = await listSampleWords(connection, SAMPLE_WORD_COUNT);
    return (await listPacks(connection)).map((pack) => ({
      level: pack.level,
      words: sampleWords.filter((word) => word.packId === pack.id).map((word) => word.english),
    }));
  });
}

export function useCompleteOnboarding(): (levels: Level[]) => Promise<boolean> {
  const writeDatabase = useDatabaseWrite();
  return (levels) =>
    writeDatabase(async (connection) => {
      for (const level of levels) {
        await setPackActive(connection, level, true);
      }
      await setMetadata(connection, "onboardingCompleted", "true");
    });
}
