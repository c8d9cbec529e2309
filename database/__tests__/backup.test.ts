import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { readBackupFile, serializeBackup } from "@/domain/backupFile";
import { packEntrySchema } from "@/domain/pack";
import { backupContentArbitrary } from "@/test/backupArbitrary";
import { buildBackup, buildBackupFile, openSmallDatabase } from "@/test/backupBuilders";
import { buildWordInput } from "@/test/createLearner";
import { dumpDatabase } from "@/test/nodeConnection";
import { failStatementAt, recordStatements } from "@/test/statements";

import { applyStagedPreferences, createBackup, restoreBackup } from "../backup";
import { getCard } from "../cards";
import { deleteOwnWord, saveOwnWord } from "../ownWords";

const [OWN_WORD, PACK_WORD] = buildBackup().words;

function importBackup({ database, options }, backup, onProgress?) {
  return database.write((connection) =>
    restoreBackup(connection, backup, { ...options, onProgress })
  );
}

async function takeStagedPreferences({ database }) {
  const save = jest.fn(async () => {});
  await applyStagedPreferences(database, save);
  return save.mock.lastCall?.[0] ?? null;
}

async function exportBackup(phone) {
  return createBackup(phone.connection, await takeStagedPreferences(phone), phone.options.now);
}

/** A phone with a row in every table, and a word that the fixture lacks. */
async function createUsedPhone() {
  const phone = await openSmallDatabase();
  await importBackup(phone, buildBackup());
  await takeStagedPreferences(phone);
  await saveOwnWord(phone.connection, randomUUID(), buildWordInput(), phone.options.now);
  return phone;
}

function buildLongHistory(logCount) {
  return buildBackup((backup) => {
    const [log] = backup.reviewLogs;
    backup.reviewLogs = Array.from({ length: logCount }, () => ({ ...log, id: randomUUID() }));
  });
}

/** The order of these tables has no meaning. Logs, chats and checks must keep theirs. */
function sortKeyedTables(backup) {
  const sortRows = (name, key) => ({
    [name]: [...backup[name]].sort((left, right) => left[key].localeCompare(right[key])),
  });
  return {
    ...backup,
    ...sortRows("words", "id"),
    ...sortRows("progress", "wordId"),
    ...sortRows("dayActivities", "date"),
    ...sortRows("recordings", "wordId"),
  };
}

test("export and import on a fresh install restore every entity and preference", async () => {
  await fc.assert(
    fc.asyncProperty(backupContentArbitrary, async (content) => {
      const [oldPhone, newPhone] = [await openSmallDatabase(), await openSmallDatabase()];
      const exportedAt = oldPhone.options.now.toISOString();
      const original = { app: "beskutu", formatVersion: 1, exportedAt, ...content };
      await importBackup(oldPhone, original);

      const file = buildBackupFile(serializeBackup(await exportBackup(oldPhone)));
      await importBackup(newPhone, await readBackupFile(file));

      expect(sortKeyedTables(await exportBackup(newPhone))).toEqual(sortKeyedTables(original));
    })
  );
});

test("the export covers every table that holds learner data", async () => {
  const phone = await createUsedPhone();
  const backup = await createBackup(phone.connection, buildBackup().preferences, new Date());

  const tables = Object.keys(dumpDatabase(phone.connection));

  expect(tables.filter((table) => !(table in backup))).toEqual([
    "metadata",
    "pendingUploadDeletions",
  ]);
});

test("an import replaces the old data and does not merge with it", async () => {
  const [usedPhone, freshPhone] = [await createUsedPhone(), await openSmallDatabase()];
  const backup = buildBackup((changed) => {
    Object.assign(changed, { reviewLogs: [], dayActivities: [], sentenceChecks: [] });
    Object.assign(changed, { chatThreads: [], chatMessages: [], recordings: [] });
  });

  await importBackup(usedPhone, backup);
  await importBackup(freshPhone, backup);

  expect(dumpDatabase(usedPhone.connection)).toEqual(dumpDatabase(freshPhone.connection));
});

test("a failure at any statement of an import leaves the old data whole", async () => {
  const backup = buildLongHistory(2500);
  const reference = await createUsedPhone();
  const statements = recordStatements(reference.connection);
  await importBackup(reference, backup);
  const phone = await createUsedPhone();
  const before = dumpDatabase(phone.connection);

  expect(statements).toContain("COMMIT");
  for (const index of statements.keys()) {
    failStatementAt(phone.connection, index, "disk I/O error");

    await expect(importBackup(phone, backup)).rejects.toThrow("disk I/O error");
    expect(dumpDatabase(phone.connection)).toEqual(before);
  }
});

test("an import that outgrows the disk leaves the old data whole", async () => {
  const phone = await createUsedPhone();
  const before = dumpDatabase(phone.connection);
  phone.connection.sqlite.pragma("max_page_count = 100");

  await expect(importBackup(phone, buildLongHistory(5000))).rejects.toThrow("disk is full");

  expect(dumpDatabase(phone.connection)).toEqual(before);
});

test("a long import reports rising progress that ends at 1", async () => {
  const ratios = [];

  await importBackup(await openSmallDatabase(), buildLongHistory(5000), (ratio) =>
    ratios.push(ratio)
  );

  expect(ratios).toEqual([...ratios].sort((left, right) => left - right));
  expect(ratios.some((ratio) => ratio > 0.2 && ratio < 0.8)).toBe(true);
  expect(ratios.at(-1)).toBe(1);
});

test("an import cancels the queued deletion of an upload that it brings back", async () => {
  const phone = await createUsedPhone();
  await deleteOwnWord(phone.connection, OWN_WORD.id);

  await importBackup(phone, buildBackup());

  expect(dumpDatabase(phone.connection).pendingUploadDeletions).toEqual([]);
});

describe("bundled packs", () => {
  test("their text replaces that of the file, and the progress is kept", async () => {
    const entry = packEntrySchema.parse({ ...PACK_WORD, turkish: "gitmek" });
    const phone = await openSmallDatabase([entry]);

    await importBackup(phone, buildBackup());

    expect(await getCard(phone.connection, entry.id)).toMatchObject({
      word: { turkish: "gitmek" },
      progress: { box: 3, reviews: 2 },
    });
  });

  test("a word that the file lacks is added as new", async () => {
    const entry = packEntrySchema.parse({ ...PACK_WORD, id: randomUUID(), english: "walk" });
    const phone = await openSmallDatabase([entry]);

    await importBackup(phone, buildBackup());

    expect((await getCard(phone.connection, entry.id)).progress.state).toBe("new");
  });
});

describe("staged preferences", () => {
  test("are applied once", async () => {
    const phone = await openSmallDatabase();
    await importBackup(phone, buildBackup());

    expect(await takeStagedPreferences(phone)).toEqual(buildBackup().preferences);
    expect(await takeStagedPreferences(phone)).toBeNull();
  });

  test("stay staged when they cannot be stored", async () => {
    const phone = await openSmallDatabase();
    await importBackup(phone, buildBackup());

    const result = applyStagedPreferences(phone.database, () => Promise.reject(new Error("full")));

    await expect(result).rejects.toThrow("full");
    expect(await takeStagedPreferences(phone)).toEqual(buildBackup().preferences);
  });
});
