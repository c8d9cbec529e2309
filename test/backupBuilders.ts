import { readFileSync } from "node:fs";
import { join } from "node:path";

import { openDatabase } from "@/database/openDatabase";
import type { Backup } from "@/domain/backup";
import type { BackupFile } from "@/domain/backupFile";
import type { PackEntry } from "@/domain/pack";

import { openNodeConnection } from "./nodeConnection";

/** A version 1 file with every kind of entity. Never edit it: such files exist on phones. */
export const FIXTURE_TEXT = readFileSync(join(__dirname, "fixtures/backup-v1.json"), "utf8");

export function buildBackup(change: (backup: Backup) => unknown = () => {}): Backup {
  const backup = JSON.parse(FIXTURE_TEXT);
  change(backup);
  return backup;
}

/** Decodes as Android does, with a replacement character for each byte that is not UTF-8. */
export function buildBackupFile(content: string | Buffer = FIXTURE_TEXT): BackupFile {
  const bytes = Buffer.from(content);
  return { size: bytes.length, readText: async () => bytes.toString("utf8") };
}

/** Opens a fresh database whose only pack words are `a1Entries`. */
export async function openSmallDatabase(a1Entries: PackEntry[] = []) {
  const connection = openNodeConnection();
  const options = {
    now: new Date("2027-01-11T09:00"),
    packContent: {
      version: "test",
      loadEntries: () => ({ A1: a1Entries, A2: [], B1: [], B2: [], C1: [], C2: [] }),
    },
  };
  return { connection, options, database: await openDatabase(connection, options) };
}
