import type { NodeConnection } from "./nodeConnection";

/**
 * Makes SQLite raise a real SQLITE_FULL at the next insert into `table`. The file may not grow,
 * and the trigger makes that insert need more than the free space inside the file.
 */
export function fillDisk({ sqlite }: NodeConnection, table: string) {
  sqlite.exec(`
    CREATE TABLE padding (bytes BLOB);
    CREATE TRIGGER insertPadding BEFORE INSERT ON ${table}
    BEGIN INSERT INTO padding VALUES (zeroblob(8000000)); END;
  `);
  // SQLite raises a limit below the current size to that size.
  sqlite.pragma("max_page_count = 1");
  return function freeDiskSpace() {
    sqlite.pragma("max_page_count = 1000000");
    sqlite.exec("DROP TRIGGER insertPadding; DROP TABLE padding");
  };
}
