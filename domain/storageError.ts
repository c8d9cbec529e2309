// SQLite, POSIX and Foundation wordings. The native modules report no portable error code.
const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|No space left|enough space|Code=640/i;

export function getStorageErrorReason(error: unknown): "diskFull" | "unknown" {
  return error instanceof Error && DISK_FULL_PATTERN.test(error.message) ? "diskFull" : "unknown";
}
