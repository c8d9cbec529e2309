import { toLocalDate } from "@/domain/localDate";
import type { PackEntry } from "@/domain/pack";
import { type Level, LEVELS, type Word } from "@/domain/word";

import type { Database, SqlConnection } from "./connection";
import { getMetadata, setMetadata } from "./metadata";
import { insertMissingProgress } from "./progress";
import { upsertRows } from "./rows";
import { listWords, saveWords } from "./words";

export type PackContent = {
  version: string;
  loadEntries: () => Record<Level, PackEntry[]>;
};

export const BUNDLED_PACK_CONTENT: PackContent = {
  // A hash of the six files. The pack test prints the new value when one of them changes.
  version: "13f87cb0b659",
  // `require` defers evaluation, so that a normal start does not parse the files.
  loadEntries: () => ({
    A1: require("@/assets/packs/a1.json"),
    A2: require("@/assets/packs/a2.json"),
    B1: require("@/assets/packs/b1.json"),
    B2: require("@/assets/packs/b2.json"),
    C1: require("@/assets/packs/c1.json"),
    C2: require("@/assets/packs/c2.json"),
  }),
};

export async function syncPackContent(database: Database, content: PackContent, now: Date) {
  const storedVersion = await database.read((connection) =>
    getMetadata(connection, "packContentVersion")
  );
  if (storedVersion !== content.version) {
    await database.write((connection) => applyPackContent(connection, content, now));
  }
}

/** Inserts missing pack words and updates changed ones. Progress and activation are kept. */
export async function applyPackContent(connection: SqlConnection, content: PackContent, now: Date) {
  const entriesByLevel = content.loadEntries();
  const storedWords = new Map((await listWords(connection)).map((word) => [word.id, word]));
  const timestamp = now.toISOString();
  const changedWords: Word[] = [];
  for (const level of LEVELS) {
    entriesByLevel[level].forEach((entry, sortIndex) => {
      const fields = { ...entry, level, source: "pack" as const, packId: level, sortIndex };
      const stored = storedWords.get(entry.id);
      if (!stored || JSON.stringify({ ...stored, ...fields }) !== JSON.stringify(stored)) {
        const createdAt = stored?.createdAt ?? timestamp;
        changedWords.push({ ...fields, createdAt, updatedAt: timestamp });
      }
    });
  }

  const packs = LEVELS.map((level) => ({
    id: level,
    level,
    wordCount: entriesByLevel[level].length,
  }));
  await upsertRows(connection, "packs", packs);
  await saveWords(connection, changedWords);
  await insertMissingProgress(connection, toLocalDate(now));
  await setMetadata(connection, "packContentVersion", content.version);
}
