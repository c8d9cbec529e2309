import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { TODAY } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { dumpDatabase, openNodeConnection } from "@/test/nodeConnection";

import { listDueCards } from "../cards";
import { createDatabase } from "../connection";
import { migrateDatabase, MIGRATIONS } from "../migrations";
import { openDatabase } from "../openDatabase";
import { loadHomeOverview } from "../overview";
import { BUNDLED_PACK_CONTENT } from "../packContent";

const OPEN_OPTIONS = { packContent: BUNDLED_PACK_CONTENT, now: new Date("2027-01-11T09:00") };

function getSchemaVersion({ sqlite }) {
  return sqlite.pragma("user_version", { simple: true });
}

function listSchemaStatements({ sqlite }) {
  const statements = sqlite.prepare("SELECT sql FROM sqlite_schema ORDER BY name").pluck().all();
  return statements.map((source) => source?.replace(/\s+/g, " "));
}

describe("a database of schema version 1", () => {
  async function openVersion1Fixture() {
    const connection = openNodeConnection();
    connection.sqlite.exec(readFileSync("test/fixtures/schema-version-1.sql", "utf8"));
    await openDatabase(connection, OPEN_OPTIONS);
    return connection;
  }

  test("opens with its words and progress", async () => {
    const connection = await openVersion1Fixture();

    expect(await listDueCards(connection, TODAY)).toMatchObject([
      { word: { english: "resilient", synonyms: ["tough"] }, progress: { box: 1, lapses: 1 } },
      { word: { english: "borrow" }, progress: { box: 2, ease: 2.1 } },
    ]);
  });

  test("opens with its streak and active packs", async () => {
    const connection = await openVersion1Fixture();

    expect(await loadHomeOverview(connection, TODAY, 10)).toMatchObject({
      streak: { current: 1, lastStudyDate: "2027-01-10" },
      activePacks: [{ id: "A1", wordCount: 300, doneCount: 1 }],
    });
  });

  test("is migrated to the schema of a fresh install", async () => {
    const { connection: freshConnection } = await createLearner();

    const connection = await openVersion1Fixture();

    expect(getSchemaVersion(connection)).toBe(MIGRATIONS.length);
    expect(listSchemaStatements(connection)).toEqual(listSchemaStatements(freshConnection));
  });
});

test("each pending migration runs once, in order", async () => {
  const connection = openNodeConnection();
  const database = createDatabase(connection);
  const migrations = ["CREATE TABLE items (value)", "INSERT INTO items VALUES (1)"];

  await migrateDatabase(database, migrations);
  await migrateDatabase(database, [...migrations, "INSERT INTO items VALUES (2)"]);

  expect(dumpDatabase(connection)).toEqual({ items: [{ value: 1 }, { value: 2 }] });
});

test("a failed migration keeps the data and the schema version", async () => {
  const learner = await createLearner();
  await learner.answerWord("go", "knew");
  const initialRows = dumpDatabase(learner.connection);
  const migrations = [...MIGRATIONS, "DROP TABLE reviewLogs; DROP TABLE missing"];

  await expect(migrateDatabase(learner.database, migrations)).rejects.toThrow("no such table");

  expect(dumpDatabase(learner.connection)).toEqual(initialRows);
  expect(getSchemaVersion(learner.connection)).toBe(MIGRATIONS.length);
});

test("a database of a newer release is refused and left unchanged", async () => {
  const { connection } = await createLearner();
  connection.sqlite.pragma("user_version = 999");
  const initialRows = dumpDatabase(connection);

  await expect(openDatabase(connection, OPEN_OPTIONS)).rejects.toThrow("version 999 is newer");

  expect(dumpDatabase(connection)).toEqual(initialRows);
  expect(getSchemaVersion(connection)).toBe(999);
});

describe("a corrupt file", () => {
  let directory;
  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), "beskutu-"));
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  test("is refused and left unchanged", async () => {
    const path = join(directory, "corrupt.db");
    const content = "corrupt page ".repeat(100);
    writeFileSync(path, content);

    await expect(openDatabase(openNodeConnection(path), OPEN_OPTIONS)).rejects.toThrow(
      "not a database"
    );

    expect(readFileSync(path, "utf8")).toBe(content);
  });
});
