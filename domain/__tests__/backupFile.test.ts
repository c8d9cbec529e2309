import { buildBackup, buildBackupFile, FIXTURE_TEXT } from "@/test/backupBuilders";

import { readBackupFile, serializeBackup } from "../backupFile";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

function readChangedBackup(change) {
  return readBackupFile(buildBackupFile(JSON.stringify(buildBackup(change))));
}

function reverseKeys(_key, value) {
  const isObject = value?.constructor === Object;
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

function escapeNonAscii(text) {
  return text.replace(/[\u0080-\uffff]/g, (character) => {
    return `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`;
  });
}

test.each([
  ["no change", FIXTURE_TEXT],
  ["a byte order mark", `\uFEFF${FIXTURE_TEXT}`],
  ["CRLF line ends", FIXTURE_TEXT.replaceAll("\n", "\r\n")],
  ["another key order", JSON.stringify(buildBackup(), reverseKeys)],
  ["tab indentation", JSON.stringify(buildBackup(), null, "\t")],
  ["escaped letters", escapeNonAscii(FIXTURE_TEXT)],
  ["an unknown field", JSON.stringify({ ...buildBackup(), note: "old phone" })],
])("the version 1 file with %s gives the same backup", async (_, text) => {
  expect(await readBackupFile(buildBackupFile(text))).toEqual(buildBackup());
});

test("a replacement character that the learner typed survives an export", async () => {
  const backup = buildBackup(({ chatMessages }) => (chatMessages[0].text = "What is \uFFFD?"));

  expect(await readBackupFile(buildBackupFile(serializeBackup(backup)))).toEqual(backup);
});

test("the device's fields in a file are ignored", async () => {
  const { preferences } = await readChangedBackup((backup) =>
    Object.assign(backup.preferences, { installId: UNKNOWN_ID, chatUsedToday: 0 })
  );

  expect(preferences).toEqual(buildBackup().preferences);
});

test("a file of 100 MB is read", async () => {
  const file = { ...buildBackupFile(), size: 100 * 1024 * 1024 };

  expect(await readBackupFile(file)).toEqual(buildBackup());
});

test("a larger file is rejected before it is read", async () => {
  const file = { size: 100 * 1024 * 1024 + 1, readText: jest.fn() };

  await expect(readBackupFile(file)).rejects.toMatchObject({ reason: "tooLarge" });
  expect(file.readText).not.toHaveBeenCalled();
});

test("a file that is cut at any position is rejected as truncated", async () => {
  const text = FIXTURE_TEXT.trim();
  const reasons = new Set();

  for (let length = 1; length < text.length; length += 7) {
    const file = buildBackupFile(text.slice(0, length));
    reasons.add(await readBackupFile(file).catch((error) => error.reason));
  }

  expect([...reasons]).toEqual(["truncated"]);
});

test.each([
  ["a cut inside a letter", "truncated", Buffer.from('{"turkish":"ş').subarray(0, -1)],
  ["only white space", "empty", "\uFEFF\r\n"],
  ["UTF-16", "notUtf8", Buffer.from(`\uFEFF${FIXTURE_TEXT}`, "utf16le")],
  ["a Windows code page", "notUtf8", Buffer.from('{"english":"café"}', "latin1")],
  ["CSV", "notJson", "english,turkish\ngo,gitmek"],
  ["a JSON array", "otherApp", "[]"],
  ["JSON null", "otherApp", "null"],
  ["another app's version field", "otherApp", '{"app":"cards","formatVersion":7}'],
  ["a newer version with other fields", "newerVersion", '{"app":"beskutu","formatVersion":2}'],
  ["no version", "invalidValue", '{"app":"beskutu"}'],
  ["a version that is no number", "invalidValue", '{"app":"beskutu","formatVersion":"2"}'],
])("a file with %s is rejected as %s", async (_, reason, content) => {
  await expect(readBackupFile(buildBackupFile(content))).rejects.toMatchObject({ reason });
});

test.each([
  ["preferences.newPerDay", ({ preferences }) => (preferences.newPerDay = 51)],
  ["preferences.speechRate", ({ preferences }) => (preferences.speechRate = 0.4)],
  ["preferences.reminderTime", ({ preferences }) => (preferences.reminderTime = "24:00")],
  ["streak.freezes", ({ streak }) => (streak.freezes = 3)],
  ["words[0].english", ({ words }) => (words[0].english = "")],
  ["progress[1].box", ({ progress }) => (progress[1].box = 6)],
  ["progress[1].ease", ({ progress }) => (progress[1].ease = 1.2)],
  ["progress[1].dueAt", ({ progress }) => (progress[1].dueAt = "2027-02-30")],
  ["reviewLogs[2].result", ({ reviewLogs }) => (reviewLogs[2].result = "easy")],
  ["dayActivities[0].reviews", ({ dayActivities }) => (dayActivities[0].reviews = -1)],
  ["recordings[0].url", ({ recordings }) => (recordings[0].url = "file:///recording.m4a")],
  ["chatThreads", (backup) => delete backup.chatThreads],
])("an invalid %s is named", async (path, change) => {
  await expect(readChangedBackup(change)).rejects.toMatchObject({ reason: "invalidValue", path });
});

test.each([
  "packs",
  "words",
  "progress",
  "reviewLogs",
  "dayActivities",
  "chatThreads",
  "chatMessages",
  "sentenceChecks",
  "recordings",
])("a repeated record in %s is named", async (name) => {
  const result = readChangedBackup((backup) => backup[name].unshift(backup[name][0]));

  await expect(result).rejects.toMatchObject({
    reason: "duplicateKey",
    path: expect.stringContaining(`${name}[1]`),
  });
});

test.each([
  ["words[2]", ({ progress }) => progress.pop()],
  ["words[1]", ({ packs }) => packs.shift()],
  ["words[0]", ({ words }) => (words[0].packId = "A1")],
  ["progress[2]", ({ words }) => words.pop()],
  ["reviewLogs[1]", ({ reviewLogs }) => (reviewLogs[1].wordId = UNKNOWN_ID)],
  ["chatMessages[0]", ({ chatThreads }) => chatThreads.pop()],
  ["sentenceChecks[0]", ({ sentenceChecks }) => (sentenceChecks[0].wordId = UNKNOWN_ID)],
  ["recordings[0]", ({ recordings }) => (recordings[0].wordId = UNKNOWN_ID)],
])("a broken reference in %s is named", async (path, change) => {
  await expect(readChangedBackup(change)).rejects.toMatchObject({
    reason: "brokenReference",
    path,
  });
});
