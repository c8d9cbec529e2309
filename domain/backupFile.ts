import { z } from "zod";

import {
  type Backup,
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  BackupError,
  backupSchema,
  MAX_BACKUP_MEGABYTES,
} from "./backup";
import { assertBackupIntegrity } from "./backupIntegrity";

/** A file that the learner picked. `size` is in bytes and is known before reading. */
export type BackupFile = { size: number; readText: () => Promise<string> };

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;

// A UTF-8 decoder emits this for the bytes of another encoding. The export escapes a real one.
const REPLACEMENT_CHARACTER = "\uFFFD";

const ownFileSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
const newerFileSchema = z.object({ formatVersion: z.number().gt(BACKUP_FORMAT_VERSION) });

export function serializeBackup(backup: Backup): string {
  return JSON.stringify(backup).replaceAll(REPLACEMENT_CHARACTER, "\\ufffd");
}

/** Validates size, syntax, schema and references. Rejects with a `BackupError`. */
export async function readBackupFile(file: BackupFile): Promise<Backup> {
  if (file.size > MAX_BACKUP_BYTES) {
    throw new BackupError("tooLarge");
  }
  // iOS also rejects for bytes that it cannot decode.
  const text = await file.readText().catch(() => {
    throw new BackupError("unreadable");
  });
  const json = parseJson(text);
  // Checked after the syntax, because a cut inside a letter also leaves this character.
  if (text.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupError("notUtf8");
  }
  if (!ownFileSchema.safeParse(json).success) {
    throw new BackupError("otherApp");
  }
  if (newerFileSchema.safeParse(json).success) {
    throw new BackupError("newerVersion");
  }

  const result = backupSchema.safeParse(json);
  if (!result.success) {
    throw new BackupError("invalidValue", z.core.toDotPath(result.error.issues[0]?.path ?? []));
  }
  assertBackupIntegrity(result.data);
  return result.data;
}

function parseJson(fileText: string): unknown {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === "") {
    throw new BackupError("empty");
  }
  if (text.includes("\0")) {
    throw new BackupError("notUtf8");
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(text.startsWith("{") ? "truncated" : "notJson");
  }
}
