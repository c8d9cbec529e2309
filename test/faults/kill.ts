// Runs under Node's test runner, because it needs no React Native preset and must run only once.
import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, before, describe, test } from "node:test";
import { isDeepStrictEqual } from "node:util";

import { buildSync } from "esbuild";

import { restoreBackup } from "@/database/backup";

import { dumpDatabase } from "../nodeConnection";
import { OPEN_OPTIONS, openFileDatabase } from "./fileDatabase";

const KILL_COUNT = 50;

const directory = mkdtempSync(join(tmpdir(), "beskutu-kill-"));
const writerPath = join(directory, "writer.cjs");

// A bundle starts several times faster than the TypeScript sources.
before(() => {
  buildSync({
    entryPoints: [join(__dirname, "writerProcess.ts")],
    outfile: writerPath,
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
  });
});

after(() => rmSync(directory, { recursive: true }));

/**
 * Sends SIGKILL when the writer reaches the statement at `statementIndex`. The writer does not
 * wait, so the signal can arrive inside a statement. Returns the number of commits it reported.
 */
async function killWriter(taskName, databasePath, statementIndex, backupPaths = []) {
  const writer = spawn(
    process.execPath,
    [writerPath, taskName, databasePath, String(statementIndex), ...backupPaths],
    {
      env: { ...process.env, NODE_PATH: join(__dirname, "../../node_modules") },
      stdio: ["ignore", "pipe", "inherit"],
    }
  );
  let output = "";
  writer.stdout.on("data", (chunk) => {
    output += chunk;
    if (output.includes("ready")) {
      writer.kill("SIGKILL");
    }
  });
  const [, signal] = await once(writer, "close");
  assert.equal(signal, "SIGKILL");
  return output.split("\n").filter((line) => line === "committed").length;
}

/** Opens the file, checks its integrity, and returns its rows. */
async function reopenDatabase(path) {
  const { connection } = await openFileDatabase(path);
  assert.equal(connection.sqlite.pragma("integrity_check", { simple: true }), "ok");
  assert.deepEqual(connection.sqlite.pragma("foreign_key_check"), []);
  const tables = dumpDatabase(connection);
  connection.sqlite.close();
  return tables;
}

function assertCountersMatchLog({ reviewLogs, progress, dayActivities, streak }) {
  const sumColumn = (rows, column) => rows.reduce((total, row) => total + row[column], 0);
  const forgotCount = reviewLogs.filter((log) => log.result === "forgot").length;
  assert.equal(sumColumn(progress, "reviews"), reviewLogs.length);
  assert.equal(sumColumn(progress, "lapses"), forgotCount);
  assert.equal(sumColumn(dayActivities, "reviews"), reviewLogs.length);
  assert.equal(sumColumn(dayActivities, "forgotCount"), forgotCount);
  assert.equal(streak[0].current, new Set(reviewLogs.map((log) => log.localDate)).size);
}

async function importBackup(databasePath, backup) {
  const { connection, database } = await openFileDatabase(databasePath);
  await database.write((transaction) => restoreBackup(transaction, backup, OPEN_OPTIONS));
  connection.sqlite.close();
}

/** Writes a backup that differs from that of any other `number` in words, logs and preferences. */
async function createBackupFile(number) {
  const backup = JSON.parse(readFileSync(join(__dirname, "../fixtures/backup-v1.json"), "utf8"));
  const [log] = backup.reviewLogs;
  backup.reviewLogs = Array.from({ length: 2500 }, () => ({ ...log, id: randomUUID() }));
  backup.words[0].turkish = `anlam ${number}`;
  backup.preferences.newPerDay = number;
  const path = join(directory, `backup-${number}.json`);
  writeFileSync(path, JSON.stringify(backup));

  const referencePath = join(directory, `reference-${number}.db`);
  await importBackup(referencePath, backup);
  return { path, backup, tables: await reopenDatabase(referencePath) };
}

void describe("a killed process", { concurrency: true }, () => {
  void test(`${KILL_COUNT} kills during answers lose no confirmed answer and split none`, async () => {
    const databasePath = join(directory, "answers.db");
    let logCount = 0;

    for (let statementIndex = 0; statementIndex < KILL_COUNT; statementIndex += 1) {
      const commitCount = await killWriter("answer", databasePath, statementIndex);

      const tables = await reopenDatabase(databasePath);
      assertCountersMatchLog(tables);
      // The kill can come between a commit and its report.
      const unreportedCount = tables.reviewLogs.length - logCount - commitCount;
      assert.ok([0, 1].includes(unreportedCount), `unreportedCount is ${unreportedCount}`);
      logCount = tables.reviewLogs.length;
    }
    assert.ok(logCount > 0);
  });

  void test(`${KILL_COUNT} kills during imports leave all of the old or all of the new data`, async () => {
    const databasePath = join(directory, "imports.db");
    const files = [await createBackupFile(1), await createBackupFile(2)];
    await importBackup(databasePath, files[0].backup);
    let storedIndex = 0;
    const outcomes = new Set();

    for (let statementIndex = 0; statementIndex < KILL_COUNT; statementIndex += 1) {
      const paths = [files[1 - storedIndex].path, files[storedIndex].path];
      await killWriter("import", databasePath, statementIndex, paths);

      const tables = await reopenDatabase(databasePath);
      const index = files.findIndex((file) => isDeepStrictEqual(file.tables, tables));
      assert.notEqual(index, -1, `Mixed data after a kill at statementIndex ${statementIndex}`);
      outcomes.add(index === storedIndex ? "old" : "new");
      storedIndex = index;
    }
    assert.deepEqual(outcomes, new Set(["old", "new"]));
  });
});
