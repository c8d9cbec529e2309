import { fireEvent, screen } from "@testing-library/react-native";

import { restoreBackup } from "@/database/backup";
import { deleteMetadata } from "@/database/metadata";
import { BUNDLED_PACK_CONTENT } from "@/database/packContent";
import { SETTINGS_STORAGE_KEY } from "@/stores/settingsStore";

import { buildBackup, buildBackupFile, FIXTURE_TEXT } from "../backupBuilders";
import { createLearner } from "../createLearner";
import { createTestServices } from "../createTestServices";
import { fillDisk } from "../fillDisk";
import { isSwitchOn } from "../isSwitchOn";
import { dumpDatabase } from "../nodeConnection";
import { answerCard, enterText, pressControl, renderApp, runEvent } from "../renderApp";

const DEVICE_SETTINGS = {
  installId: "5e0c7a52-3f1b-4d8e-9b64-2a7c9d1e4f30",
  chatUsedToday: 7,
  chatDay: "2027-01-11",
};
const DISK_FULL_MESSAGE =
  "Your phone's storage is full. Free some space and try again. Nothing was lost.";

/** A learner with one own word, whose file picker returns the version 1 fixture. */
async function createImportingLearner() {
  const learner = await createLearner({ settings: DEVICE_SETTINGS });
  await learner.addOwnWord({ english: "harbour" });
  learner.services.backupFiles.pickFile.mockResolvedValue(buildBackupFile());
  return learner.services;
}

/** A learner who has the data of the version 1 fixture. */
async function createActiveLearner() {
  const settings = { ...DEVICE_SETTINGS, newPerDay: 5 };
  const { services, connection } = await createLearner({ settings });
  const options = { packContent: BUNDLED_PACK_CONTENT, now: services.clock.getNow() };
  await restoreBackup(connection, buildBackup(), options);
  await deleteMetadata(connection, "stagedPreferences");
  return services;
}

async function openSettings(createServices) {
  const services = await createServices();
  await renderApp(services, "/settings");
  return services;
}

/** Loads every tab first, so that each one holds data that the action makes stale. */
async function runSettingsActionBehindTabs(services, action) {
  await renderApp(services);
  for (const tab of ["Words", "Stats", "Home"]) {
    await pressControl(tab, "tab");
  }
  await pressControl("Packs");
  await pressControl("Back");
  await pressControl("Settings");
  await pressControl(action);
  await pressControl("Back");
}

function getStoredSettings({ storage }) {
  return JSON.parse(storage.items.get(SETTINGS_STORAGE_KEY));
}

function getStoredData(services) {
  return { tables: dumpDatabase(services.connection), settings: getStoredSettings(services) };
}

function getLastAlert({ dialogs }) {
  return dialogs.showAlert.mock.lastCall?.[0];
}

describe("export", () => {
  test("shares a dated file that restores the learner from the welcome screen", async () => {
    const oldPhone = await openSettings(createActiveLearner);
    await pressControl("Export a backup");
    const [fileName, text] = oldPhone.backupFiles.shareFile.mock.lastCall;
    screen.unmount();
    const newPhone = createTestServices();
    newPhone.backupFiles.pickFile.mockResolvedValue(buildBackupFile(text));
    await renderApp(newPhone);

    await pressControl("Restore from a backup");

    expect(fileName).toBe("beskutu-2027-01-11.json");
    expect(screen.getByText("9-day streak")).toBeOnTheScreen();
    expect(screen.getByLabelText("5 new words")).toBeOnTheScreen();
    expect(dumpDatabase(newPhone.connection)).toEqual(dumpDatabase(oldPhone.connection));
  });

  test("leaves out the installId and the chat counter", async () => {
    const { backupFiles } = await openSettings(createActiveLearner);

    await pressControl("Export a backup");

    const [, text] = backupFiles.shareFile.mock.lastCall;
    expect(text).not.toMatch(new RegExp(`${DEVICE_SETTINGS.installId}|chatUsedToday|chatDay`));
  });

  test("opens one share sheet for two quick taps", async () => {
    const { backupFiles } = await openSettings(createActiveLearner);
    const button = screen.getByRole("button", { name: "Export a backup" });

    await runEvent(() => [fireEvent.press(button), fireEvent.press(button)]);

    expect(backupFiles.shareFile).toHaveBeenCalledTimes(1);
  });
});

describe("import", () => {
  test("shows what the file holds before it asks", async () => {
    const { dialogs } = await openSettings(createImportingLearner);

    await pressControl("Import a backup");

    expect(dialogs.requestConfirmation.mock.lastCall[0].message).toContain(
      "Backup of 10 January 2027\n\nStarted words: 3\nOwn words: 1\nReviews: 3\nChats: 1"
    );
  });

  test.each([
    ["the picker", ({ backupFiles }) => backupFiles.pickFile.mockResolvedValue(null)],
    ["the question", ({ dialogs }) => dialogs.requestConfirmation.mockResolvedValue(false)],
  ])("changes nothing when %s is cancelled", async (_, cancel) => {
    const services = await openSettings(createImportingLearner);
    const before = getStoredData(services);
    cancel(services);

    await pressControl("Import a backup");

    expect(getStoredData(services)).toEqual(before);
    expect(getLastAlert(services)).toBeUndefined();
  });

  test("shows its progress while it writes", async () => {
    const { connection } = await openSettings(createImportingLearner);
    connection.onStatement = (source) => source === "COMMIT" && new Promise(() => {});

    await pressControl("Import a backup");

    expect(screen.getByText("Restoring your data…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Reset all progress" })).toBeDisabled();
  });

  test("stores the preferences and keeps the installId and the chat counter", async () => {
    const services = await openSettings(createImportingLearner);

    await pressControl("Import a backup");

    const expected = { ...buildBackup().preferences, ...DEVICE_SETTINGS };
    expect(getStoredSettings(services)).toMatchObject(expected);
  });

  test("confirms in the language of the imported preferences", async () => {
    const services = await openSettings(createImportingLearner);
    const backup = buildBackup(({ preferences }) => (preferences.language = "tr"));
    services.backupFiles.pickFile.mockResolvedValue(buildBackupFile(JSON.stringify(backup)));

    await pressControl("Import a backup");

    expect(getLastAlert(services)).toMatchObject({
      title: "Yedek geri yüklendi",
      dismissLabel: "Tamam",
    });
  });

  test("applies preferences that could not be stored on the next start", async () => {
    const services = await openSettings(createImportingLearner);
    const setItem = jest.spyOn(services.storage, "setItem").mockRejectedValue(new Error("ENOSPC"));
    await pressControl("Import a backup");
    expect(getLastAlert(services).message).toContain("The settings follow when you next open");
    screen.unmount();
    setItem.mockRestore();

    await renderApp(services);

    expect(screen.getByLabelText("5 new words")).toBeOnTheScreen();
  });

  test("makes every screen current", async () => {
    await runSettingsActionBehindTabs(await createImportingLearner(), "Import a backup");

    expect(screen.getByText("9-day streak")).toBeOnTheScreen();
    expect(screen.getByLabelText("5 new words")).toBeOnTheScreen();
    await pressControl("Stats", "tab");
    expect(screen.getByLabelText("12 longest streak")).toBeOnTheScreen();
    await pressControl("Words", "tab");
    await enterText("Search English or Turkish", "ışık kulesi");
    expect(screen.getByRole("button", { name: /^lighthouse, .*Box 1$/ })).toBeOnTheScreen();
    await pressControl("Packs");
    expect(isSwitchOn("A1, Beginner")).toBe(true);
  });
});

describe("a bad file", () => {
  const buildChangedFile = (change) => buildBackupFile(JSON.stringify(buildBackup(change)));

  test.each([
    ["The file is larger than 100 MB.", { ...buildBackupFile(), size: 101 * 1024 * 1024 }],
    ["The file couldn't be read", { size: 9, readText: () => Promise.reject(new Error("EIO")) }],
    ["The file is empty.", buildBackupFile("")],
    ["The file is not UTF-8 text.", buildBackupFile(Buffer.from(FIXTURE_TEXT, "utf16le"))],
    ["This is not a JSON file.", buildBackupFile("english,turkish")],
    ["The file is cut short", buildBackupFile(FIXTURE_TEXT.slice(0, 2000))],
    ["This file is not a Beşkutu backup.", buildBackupFile('{"decks": []}')],
    ["A newer version of Beşkutu", buildChangedFile((backup) => (backup.formatVersion = 2))],
    ["invalid value: progress[0].box", buildChangedFile(({ progress }) => (progress[0].box = 9))],
    ["twice: words[3].id", buildChangedFile(({ words }) => words.push(words[0]))],
    ["missing: chatMessages[0]", buildChangedFile(({ chatThreads }) => chatThreads.pop())],
  ])("gets the message %j and changes nothing", async (message, file) => {
    const services = await openSettings(createImportingLearner);
    const before = getStoredData(services);
    services.backupFiles.pickFile.mockResolvedValue(file);

    await pressControl("Import a backup");

    expect(getLastAlert(services)).toMatchObject({
      title: "Couldn't import",
      message: expect.stringContaining(message),
    });
    expect(services.dialogs.requestConfirmation).not.toHaveBeenCalled();
    expect(getStoredData(services)).toEqual(before);
  });
});

describe("reset", () => {
  test("says what stays", async () => {
    const services = await openSettings(createActiveLearner);

    await pressControl("Reset all progress");

    expect(services.dialogs.requestConfirmation.mock.lastCall[0].message).toContain(
      "Your own words, active packs, chats and settings stay."
    );
  });

  test("changes nothing when it is cancelled", async () => {
    const services = await openSettings(createActiveLearner);
    const before = getStoredData(services);
    services.dialogs.requestConfirmation.mockResolvedValue(false);

    await pressControl("Reset all progress");

    expect(getStoredData(services)).toEqual(before);
  });

  test("clears progress, logs, activity and streak, and nothing else", async () => {
    const services = await openSettings(createActiveLearner);
    const { tables, settings } = getStoredData(services);
    const newProgress = { state: "new", box: 1, ease: 2, reviews: 0, lapses: 0 };

    await pressControl("Reset all progress");

    expect(getStoredData(services)).toMatchObject({
      settings,
      tables: {
        ...tables,
        progress: tables.progress.map(({ wordId }) => ({ wordId, ...newProgress })),
        reviewLogs: [],
        dayActivities: [],
        streak: [{ current: 0, longest: 0, freezes: 0, lastStudyDate: null }],
      },
    });
  });

  test("makes every screen current", async () => {
    await runSettingsActionBehindTabs(await createActiveLearner(), "Reset all progress");

    expect(screen.getByText("0-day streak")).toBeOnTheScreen();
    expect(screen.getByLabelText("0 due for review")).toBeOnTheScreen();
    await pressControl("Stats", "tab");
    expect(screen.getByText("No statistics yet")).toBeOnTheScreen();
    await pressControl("Words", "tab");
    await enterText("Search English or Turkish", "lighthouse");
    expect(screen.getByRole("button", { name: /^lighthouse, .*New$/ })).toBeOnTheScreen();
    await pressControl("Packs");
    expect(screen.getAllByText(/^0 \/ \d+ words$/)).toHaveLength(6);
  });
});

describe("a full disk", () => {
  test.each([
    ["Import a backup", createImportingLearner, "recordings"],
    ["Reset all progress", createActiveLearner, "progress"],
  ])("stops %j with a message and loses nothing", async (action, createServices, table) => {
    const services = await openSettings(createServices);
    fillDisk(services.connection, table);
    const before = getStoredData(services);

    await pressControl(action);

    expect(getLastAlert(services).message).toBe(DISK_FULL_MESSAGE);
    expect(getStoredData(services)).toEqual(before);
  });

  test("stops an export with a message", async () => {
    const services = await openSettings(createActiveLearner);
    services.backupFiles.shareFile.mockRejectedValue(new Error("write failed: ENOSPC"));

    await pressControl("Export a backup");

    expect(getLastAlert(services).message).toBe(DISK_FULL_MESSAGE);
  });

  test("stops an answer with a message and loses nothing", async () => {
    const services = await createActiveLearner();
    await renderApp(services, "/study");
    fillDisk(services.connection, "reviewLogs");
    const before = getStoredData(services);

    await answerCard(services, "Knew it");

    expect(screen.getByText(/^Not saved: your phone's storage is full/)).toBeOnTheScreen();
    expect(getStoredData(services)).toEqual(before);
  });

  test("keeps a typed word in the form until there is space to save it", async () => {
    const learner = await createLearner();
    await renderApp(learner.services, "/word/new");
    await enterText("English word", "lighthouse");
    await enterText("Turkish meaning", "fener");
    const freeDiskSpace = fillDisk(learner.connection, "progress");
    await pressControl("Save");
    expect(getLastAlert(learner.services).message).toBe(DISK_FULL_MESSAGE);

    freeDiskSpace();
    await pressControl("Save");

    expect((await learner.getCard("lighthouse")).word.turkish).toBe("fener");
  });
});
