// Writes to a database file until it is killed, and reports its progress on stdout.
import { randomUUID } from "node:crypto";
import { readFileSync, writeSync } from "node:fs";

import { recordAnswer } from "@/database/answers";
import { restoreBackup } from "@/database/backup";
import type { SqlConnection } from "@/database/connection";
import { addLocalDays } from "@/domain/localDate";

import { OPEN_OPTIONS, openFileDatabase } from "./fileDatabase";

const ANSWERS_PER_DAY = 5;
const WORD_COUNT = 7;

const [taskName, databasePath, killStatementIndex, ...backupPaths] = process.argv.slice(2);
const backups = backupPaths.map((path) => JSON.parse(readFileSync(path, "utf8")));

async function writeAnswer(connection: SqlConnection) {
  const [{ logCount }] = await connection.getAllAsync(
    "SELECT count(*) AS logCount FROM reviewLogs",
    []
  );
  const localDate = addLocalDays("2027-01-11", Math.floor(logCount / ANSWERS_PER_DAY));
  await recordAnswer(connection, {
    id: randomUUID(),
    wordId: OPEN_OPTIONS.packContent.loadEntries().A1[logCount % WORD_COUNT].id,
    at: `${localDate}T09:00:00.000Z`,
    localDate,
    result: logCount % 3 === 0 ? "forgot" : "knew",
  });
}

/** Imports the files in turn. */
function writeBackup(connection: SqlConnection, commitCount: number) {
  return restoreBackup(connection, backups[commitCount % backups.length], OPEN_OPTIONS);
}

async function writeUntilKilled() {
  const { connection, database } = await openFileDatabase(databasePath);
  // A small cache makes SQLite write pages to the file before the commit.
  connection.sqlite.pragma("cache_size = 10");
  let statementIndex = 0;
  connection.onStatement = () => {
    if (statementIndex++ === Number(killStatementIndex)) {
      writeSync(1, "ready\n");
    }
  };

  const write = taskName === "answer" ? writeAnswer : writeBackup;
  for (let commitCount = 0; ; commitCount += 1) {
    await database.write((transaction) => write(transaction, commitCount));
    // The write throws once the parent has exited, which ends this process too.
    writeSync(1, "committed\n");
  }
}

void writeUntilKilled();
