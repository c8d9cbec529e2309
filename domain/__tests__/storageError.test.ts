import { getStorageErrorReason } from "../storageError";

test.each([
  "Error code 13: database or disk is full",
  "android.database.sqlite.SQLiteFullException (code 13 SQLITE_FULL)",
  "write failed: ENOSPC (No space left on device)",
  "You can’t save the file because there isn’t enough space.",
  "Error Domain=NSCocoaErrorDomain Code=640",
])("%j means a full disk", (message) => {
  expect(getStorageErrorReason(new Error(message))).toBe("diskFull");
});

test.each([
  new Error("database is locked"),
  new Error("disk I/O error"),
  new Error("file is not a database"),
  "a thrown string",
  undefined,
])("%p has an unknown reason", (error) => {
  expect(getStorageErrorReason(error)).toBe("unknown");
});
