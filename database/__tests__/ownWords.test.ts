import { buildBackup, openSmallDatabase } from "@/test/backupBuilders";
import { buildWordInput, createLearner } from "@/test/createLearner";
import { dumpDatabase } from "@/test/nodeConnection";

import { restoreBackup } from "../backup";
import { listNewCards } from "../cards";
import { deleteOwnWord, saveOwnWord } from "../ownWords";
import { setPackActive } from "../packs";

const BORROW = { english: "Borrow", partOfSpeech: "verb" };

function saveWord({ connection, services }, fields, wordId = services.createId()) {
  return saveOwnWord(connection, wordId, buildWordInput(fields), services.clock.getNow());
}

describe("duplicates", () => {
  test("two own words without a part of speech are duplicates, also with accents", async () => {
    const learner = await createLearner();
    await learner.addOwnWord({ english: "café" });

    expect(await saveWord(learner, { english: "CAFÉ" })).toBe("duplicate");
  });

  test("a word of an inactive pack is no duplicate", async () => {
    expect(await saveWord(await createLearner(), BORROW)).toBe("saved");
  });

  test("a started word of an inactive pack is a duplicate", async () => {
    const learner = await createLearner();
    await learner.startWord("borrow");

    expect(await saveWord(learner, BORROW)).toBe("duplicate");
  });

  test("an edit cannot turn a word into a duplicate", async () => {
    const learner = await createLearner({ levels: ["A1"] });
    const wordId = await learner.addOwnWord();

    expect(await saveWord(learner, BORROW, wordId)).toBe("duplicate");
  });

  test("a word stays editable after a pack with the same word is activated", async () => {
    const learner = await createLearner();
    const wordId = await learner.addOwnWord(BORROW);
    await setPackActive(learner.connection, "A1", true);

    expect(await saveWord(learner, { ...BORROW, turkish: "ödünç" }, wordId)).toBe("saved");
  });

  test("a pack word that duplicates an own word is not offered as new", async () => {
    const learner = await createLearner();
    await learner.addOwnWord(BORROW);
    await setPackActive(learner.connection, "A1", true);

    const cards = await listNewCards(learner.connection, 1000);

    const borrowCards = cards.filter(({ word }) => word.english.toLowerCase() === "borrow");
    expect(borrowCards).toMatchObject([{ word: { source: "own" } }]);
  });
});

describe("pack words", () => {
  test("cannot be edited", async () => {
    const learner = await createLearner();

    await expect(saveWord(learner, {}, learner.getWordId("borrow"))).rejects.toThrow("read-only");
  });

  test("cannot be deleted", async () => {
    const { connection, getWordId } = await createLearner();

    await expect(deleteOwnWord(connection, getWordId("borrow"))).rejects.toThrow("not an own word");
  });
});

describe("deleting an own word", () => {
  async function deleteFixtureWord() {
    const { connection, options } = await openSmallDatabase();
    const backup = buildBackup();
    await restoreBackup(connection, backup, options);
    const before = dumpDatabase(connection);
    await deleteOwnWord(connection, backup.words[0].id);
    return { backup, before, after: dumpDatabase(connection) };
  }

  test("removes its progress, logs, checks and recording", async () => {
    const { backup, after } = await deleteFixtureWord();

    expect(JSON.stringify(after)).not.toContain(backup.words[0].id);
  });

  test("leaves the day activity and the streak as they were", async () => {
    const { before, after } = await deleteFixtureWord();

    expect(after).toMatchObject({ dayActivities: before.dayActivities, streak: before.streak });
  });

  test("queues the deletion of its upload", async () => {
    const { backup, after } = await deleteFixtureWord();

    expect(after.pendingUploadDeletions).toEqual([{ url: backup.recordings[0].url }]);
  });
});
