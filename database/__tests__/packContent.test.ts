import { buildPackContent, buildPackEntry } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { dumpDatabase } from "@/test/nodeConnection";
import { failStatements, listTransactionKeywords, recordStatements } from "@/test/statements";

import { BUNDLED_PACK_CONTENT, syncPackContent } from "../packContent";
import { listPacks } from "../packs";
import { listWordListItems, listWords } from "../words";

const UPDATE_TIME = new Date("2027-02-01T09:00Z");
const apple = buildPackEntry("apple");
const bread = buildPackEntry("bread");
const correctedContent = buildPackContent({ A1: [{ ...apple, turkish: "elma" }, bread] }, "2");

function createLearnerOnVersion1() {
  return createLearner({
    levels: ["A1"],
    packContent: buildPackContent({ A1: [apple, bread] }, "1"),
  });
}

test("the bundled packs load in one transaction of a few statements", async () => {
  const { connection, database } = await createLearner({ packContent: buildPackContent({}) });
  const statements = recordStatements(connection);

  await syncPackContent(database, BUNDLED_PACK_CONTENT, UPDATE_TIME);

  expect(listTransactionKeywords(statements)).toEqual(["BEGIN", "COMMIT"]);
  expect(statements.length).toBeLessThanOrEqual(12);
  expect(await listWordListItems(connection)).toHaveLength(1650);
});

test("every field of every bundled word is stored as written, in file order", async () => {
  const { connection } = await createLearner();

  const entries = Object.values(BUNDLED_PACK_CONTENT.loadEntries()).flat();

  expect(await listWords(connection)).toMatchObject(entries);
});

test("an unchanged version is neither parsed nor written", async () => {
  const { connection, database } = await createLearnerOnVersion1();
  const loadEntries = jest.fn();
  const statements = recordStatements(connection);

  await syncPackContent(database, { version: "1", loadEntries }, UPDATE_TIME);

  expect(loadEntries).not.toHaveBeenCalled();
  expect(statements).toEqual([expect.stringMatching(/^SELECT/)]);
});

test("a correction updates the text and the search text", async () => {
  const { connection, database } = await createLearnerOnVersion1();

  await syncPackContent(database, correctedContent, UPDATE_TIME);

  expect((await listWordListItems(connection))[0]).toMatchObject({
    turkish: "elma",
    searchTurkish: "elma",
  });
});

test("a correction keeps progress, history and active packs", async () => {
  const learner = await createLearnerOnVersion1();
  await learner.answerWord("apple", "knew");
  const { progress, reviewLogs, packs } = dumpDatabase(learner.connection);

  await syncPackContent(learner.database, correctedContent, UPDATE_TIME);

  expect(dumpDatabase(learner.connection)).toMatchObject({ progress, reviewLogs, packs });
});

test("a word that a release adds starts as new", async () => {
  const learner = await createLearnerOnVersion1();
  const content = buildPackContent({ A1: [apple, bread, buildPackEntry("cheese")] }, "2");

  await syncPackContent(learner.database, content, UPDATE_TIME);

  expect(await learner.getProgress("cheese")).toMatchObject({ state: "new" });
  expect((await listPacks(learner.connection))[0].wordCount).toBe(3);
});

test("a failed update keeps the old text and version", async () => {
  const { connection, database } = await createLearnerOnVersion1();
  const initialRows = dumpDatabase(connection);
  failStatements(connection, /INTO metadata/, "disk I/O error");

  await expect(syncPackContent(database, correctedContent, UPDATE_TIME)).rejects.toThrow(
    "disk I/O error"
  );

  expect(dumpDatabase(connection)).toEqual(initialRows);
});
