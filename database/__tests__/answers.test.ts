import { buildStreak, TODAY, YESTERDAY } from "@/test/builders";
import { createLearner } from "@/test/createLearner";
import { dumpDatabase } from "@/test/nodeConnection";
import { failStatementAt, listTransactionKeywords, recordStatements } from "@/test/statements";
import { restoreTimeZone, setTimeZone } from "@/test/timeZone";

import { undoAnswer } from "../answers";
import { listDayActivities } from "../dayActivities";
import { deleteOwnWord } from "../ownWords";
import { listRecentReviewLogs } from "../reviewLogs";
import { getStreak, saveStreak } from "../streak";

afterEach(restoreTimeZone);

/** The next answer uses a freeze, so it runs every statement that an answer can run. */
async function createLearnerWithPendingFreeze() {
  const learner = await createLearner({ levels: ["A1"] });
  await saveStreak(learner.connection, buildStreak(8, { freezes: 1, lastStudyDate: "2027-01-09" }));
  return learner;
}

test("an answer stores progress, log, day activity and streak", async () => {
  const learner = await createLearnerWithPendingFreeze();
  const { connection } = learner;

  await learner.answerWord("go", "knew");

  expect(await learner.getProgress("go")).toMatchObject({ state: "learning", box: 2, reviews: 1 });
  expect(await listRecentReviewLogs(connection, learner.getWordId("go"), 10)).toMatchObject([
    { result: "knew", boxBefore: 1, boxAfter: 2, localDate: TODAY },
  ]);
  expect(await listDayActivities(connection)).toMatchObject([
    { date: YESTERDAY, reviews: 0, studied: false, freezeUsed: true },
    { date: TODAY, reviews: 1, studied: true, freezeUsed: false },
  ]);
  expect(await getStreak(connection)).toMatchObject({ current: 9, freezes: 0 });
});

test("an answer is one transaction", async () => {
  const learner = await createLearnerWithPendingFreeze();
  const statements = recordStatements(learner.connection);

  await learner.answerWord("go", "knew");

  expect(listTransactionKeywords(statements)).toEqual(["BEGIN", "COMMIT"]);
  expect([statements[0], statements.at(-1)]).toEqual(["BEGIN IMMEDIATE", "COMMIT"]);
});

test("an answer only appends to the review log", async () => {
  const learner = await createLearnerWithPendingFreeze();
  const statements = recordStatements(learner.connection);

  await learner.answerWord("go", "knew");

  const logClauses = statements.join("\n").match(/\w+ reviewLogs/g);
  expect(logClauses).toEqual(["INTO reviewLogs"]);
});

test("a failure at any statement of an answer leaves no partial answer", async () => {
  const learner = await createLearnerWithPendingFreeze();
  const { connection, database } = learner;
  const initialRows = dumpDatabase(connection);
  const statements = recordStatements(connection);
  const outcome = await learner.answerWord("go", "forgot");
  const statementCount = statements.length;
  await database.write((transaction) => undoAnswer(transaction, outcome));

  for (let index = 0; index < statementCount; index += 1) {
    failStatementAt(connection, index, "disk I/O error");

    await expect(learner.answerWord("go", "forgot")).rejects.toThrow("disk I/O error");
    expect(connection.sqlite.inTransaction).toBe(false);
    expect(dumpDatabase(connection)).toEqual(initialRows);
  }
});

test("concurrent answers are both counted", async () => {
  const learner = await createLearner({ levels: ["A1"] });

  await Promise.all([learner.answerWord("go", "knew"), learner.answerWord("good", "forgot")]);

  expect(await listDayActivities(learner.connection)).toMatchObject([{ reviews: 2 }]);
});

test("a review at 00:30 in Istanbul keeps its date after a flight to London", async () => {
  setTimeZone("Europe/Istanbul");
  const learner = await createLearner({ levels: ["A1"] });
  learner.services.clock.setTime("2027-01-11T00:30");
  await learner.answerWord("go", "knew");

  setTimeZone("Europe/London");
  await learner.answerWord("good", "knew");

  expect(await listDayActivities(learner.connection)).toMatchObject([
    { date: "2027-01-10", reviews: 1 },
    { date: "2027-01-11", reviews: 1 },
  ]);
  expect(await getStreak(learner.connection)).toMatchObject({ current: 1, lastStudyDate: TODAY });
});

test("deleting an own word leaves day activity and the streak as they were", async () => {
  const learner = await createLearner();
  const wordId = await learner.addOwnWord({ english: "resilient" });
  await learner.answerWord("resilient", "knew");
  const { dayActivities, streak } = dumpDatabase(learner.connection);

  await deleteOwnWord(learner.connection, wordId);

  expect(dumpDatabase(learner.connection)).toMatchObject({ dayActivities, streak, reviewLogs: [] });
});
