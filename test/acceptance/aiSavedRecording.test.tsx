import { screen } from "@testing-library/react-native";

import { listPendingDeletions, saveRecording } from "@/database/recordings";
import { getRecordingFileName } from "@/domain/recording";

import {
  FAILURE_MODES,
  finishRequests,
  listRequests,
  RATE_LIMITED_TEXT,
  recordWord,
} from "../aiHelpers";
import { createLearner } from "../createLearner";
import { pressControl, renderApp, runEvent } from "../renderApp";

const SAVED_AUDIO = Uint8Array.of(7, 8, 9);
const SAVED_ROW = /^Your recording, Saved/;
const FOREIGN_URL = "https://other.example/media/00000000-0000-4000-8000-000000000009";
const DOWNLOAD_FAILURE_TEXT = /couldn't be downloaded/;

type RecordingOptions = { hasLocalCopy?: boolean; url?: string };

/** Opens an own word that has an uploaded recording. After a restore there is no local copy. */
async function openRecordedWord({ hasLocalCopy = true, url }: RecordingOptions = {}) {
  const learner = await createLearner();
  const { services, connection } = learner;
  const recording = {
    wordId: await learner.addOwnWord(),
    url: url ?? (await services.api.uploadRecording(services.createId(), SAVED_AUDIO)),
    createdAt: "2027-01-04T09:00:00.000Z",
  };
  await saveRecording(connection, recording);
  if (hasLocalCopy) {
    await services.recordingFiles.writeFile(getRecordingFileName(recording), SAVED_AUDIO);
  }
  services.fakeApi.requests.length = 0;
  const app = await renderApp(services, `/word/${recording.wordId}`);
  return { services, app, url: recording.url, path: new URL(recording.url).pathname };
}

async function openRecording(options?: RecordingOptions) {
  const context = await openRecordedWord(options);
  await pressControl("Record your pronunciation");
  return context;
}

describe("after a restore", () => {
  test("the recording is downloaded once and then plays from its copy", async () => {
    const { services, path } = await openRecording({ hasLocalCopy: false });

    await pressControl(SAVED_ROW);
    await pressControl(SAVED_ROW);

    const playedAudio = services.recorder.playAudio.mock.calls.map(([audio]) => audio);
    expect(playedAudio).toEqual([SAVED_AUDIO, SAVED_AUDIO]);
    expect(listRequests(services)).toEqual([`GET ${path}`]);
  });

  test("a URL of another server is not requested", async () => {
    const { services } = await openRecording({ hasLocalCopy: false, url: FOREIGN_URL });

    await pressControl(SAVED_ROW);

    expect(screen.getByText(/no longer on our server/)).toBeOnTheScreen();
    expect(listRequests(services)).toEqual([]);
  });

  test("an upload that was deleted since is reported as missing", async () => {
    const { services, url } = await openRecording({ hasLocalCopy: false });
    await services.api.deleteRecording(url);

    await pressControl(SAVED_ROW);

    expect(screen.getByText(/no longer on our server/)).toBeOnTheScreen();
  });

  test("no download is attempted offline", async () => {
    const { services } = await openRecording({ hasLocalCopy: false });
    await runEvent(() => services.network.setOnline(false));

    await pressControl(SAVED_ROW);

    expect(screen.getByText(DOWNLOAD_FAILURE_TEXT)).toBeOnTheScreen();
    expect(listRequests(services)).toEqual([]);
  });

  test.each(FAILURE_MODES)("API mode %s shows the failure and stores no copy", async (mode) => {
    const { services } = await openRecording({ hasLocalCopy: false });
    services.fakeApi.setMode(mode);

    await pressControl(SAVED_ROW);
    await finishRequests();

    expect(screen.getByText(DOWNLOAD_FAILURE_TEXT)).toBeOnTheScreen();
    expect(services.recordingFiles.files.size).toBe(0);
  });

  test("a rate-limited download is not worded as a failure", async () => {
    const { services } = await openRecording({ hasLocalCopy: false });
    services.fakeApi.setMode("rateLimit");

    await pressControl(SAVED_ROW);

    expect(screen.getByText(RATE_LIMITED_TEXT)).toBeOnTheScreen();
  });

  test("a local file that no row references is deleted on start", async () => {
    const { services, app } = await openRecordedWord();
    app.unmount();
    await services.recordingFiles.writeFile("orphan.m4a", Uint8Array.of(0));

    await renderApp(services);

    expect([...services.recordingFiles.files.values()]).toEqual([SAVED_AUDIO]);
  });
});

describe("deleting", () => {
  test("deleting the recording deletes its upload and its local copy", async () => {
    const { services, path } = await openRecording();

    await pressControl("Delete recording");

    expect(listRequests(services)).toEqual([`DELETE ${path}`]);
    expect(services.recordingFiles.files.size).toBe(0);
  });

  test("deleting the word deletes its upload and its local copy", async () => {
    const { services, path } = await openRecordedWord();

    await pressControl("Delete word");

    expect(listRequests(services)).toEqual([`DELETE ${path}`]);
    expect(services.recordingFiles.files.size).toBe(0);
  });

  test("saving a new recording deletes the previous upload and its local copy", async () => {
    const { services, path } = await openRecording();

    await recordWord();
    await pressControl("Save");

    expect(listRequests(services)).toEqual(["POST /media", `DELETE ${path}`]);
    expect([...services.recordingFiles.files.values()]).toEqual([services.recorder.audio]);
  });

  test("deleting an unsaved recording keeps the saved one", async () => {
    await openRecording();
    await recordWord();

    await pressControl("Delete recording");

    expect(screen.getByRole("button", { name: SAVED_ROW })).toBeOnTheScreen();
  });

  test("an offline deletion is sent on reconnecting", async () => {
    const { services, path } = await openRecording();
    await runEvent(() => services.network.setOnline(false));
    await pressControl("Delete recording");
    expect(listRequests(services)).toEqual([]);

    await runEvent(() => services.network.setOnline(true));

    expect(listRequests(services)).toEqual([`DELETE ${path}`]);
  });

  test.each([...FAILURE_MODES, "rateLimit"])(
    "a deletion that met API mode %s is sent again on the return to the foreground",
    async (mode) => {
      const { services, url } = await openRecording();
      services.fakeApi.setMode(mode);
      await pressControl("Delete recording");
      await finishRequests();
      expect(await listPendingDeletions(services.connection)).toEqual([url]);

      services.fakeApi.setMode("normal");
      await runEvent(services.clock.notifyListeners);

      expect(await listPendingDeletions(services.connection)).toEqual([]);
    }
  );

  test("the deletion of another server's URL is dropped without a request", async () => {
    const { services } = await openRecording({ url: FOREIGN_URL });

    await pressControl("Delete recording");

    expect(await listPendingDeletions(services.connection)).toEqual([]);
    expect(listRequests(services)).toEqual([]);
  });
});
