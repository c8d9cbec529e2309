import { screen } from "@testing-library/react-native";

import type { FakeApiMode } from "@/dev/fake-api/modes";
import { MAX_RECORDING_DURATION_MS } from "@/domain/recording";

import {
  FAILURE_MODES,
  finishRequests,
  getLastRequestBody,
  listRequests,
  OFFLINE_TEXT,
  RATE_LIMITED_TEXT,
  recordWord,
  UNCONFIGURED_TEXT,
} from "../aiHelpers";
import { createLearner } from "../createLearner";
import { advanceTimers, pressControl, renderApp, runEvent } from "../renderApp";
import { failStatements } from "../statements";

const UNSAVED_ROW = "Your recording, Not saved yet";
const SAVED_ROW = "Your recording, Saved on 11 January";
const FAILURE_TEXT = /^Couldn't save/;

async function openRecording(mode: FakeApiMode = "normal") {
  const { services, getWordId } = await createLearner();
  services.fakeApi.setMode(mode);
  await renderApp(services, `/word/${getWordId("borrow")}`);
  await pressControl("Record your pronunciation");
  return services;
}

describe("recording", () => {
  test("a recording can be made and heard offline, but not saved", async () => {
    const services = await openRecording();
    await runEvent(() => services.network.setOnline(false));

    await recordWord();
    await pressControl(UNSAVED_ROW);

    expect(services.recorder.playAudio.mock.lastCall[0]).toEqual(services.recorder.audio);
    expect(screen.getByText(OFFLINE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("it stops by itself after 10 seconds", async () => {
    await openRecording();
    await pressControl("Record");

    await advanceTimers(MAX_RECORDING_DURATION_MS - 500);
    expect(screen.getByText("9 / 10 s")).toBeOnTheScreen();

    await advanceTimers(500);
    expect(screen.getByRole("button", { name: UNSAVED_ROW })).toBeOnTheScreen();
  });

  test("the device voice is disabled meanwhile, because speech would end it", async () => {
    await openRecording();

    await pressControl("Record");

    expect(screen.getByRole("button", { name: /^Device voice/ })).toBeDisabled();
  });

  test("a double tap is too short to keep", async () => {
    await openRecording();

    await recordWord(0);

    expect(screen.getByText(/^That was too short/)).toBeOnTheScreen();
    expect(screen.getByText("Nothing recorded yet")).toBeOnTheScreen();
  });

  test("a denied microphone links to the system settings", async () => {
    const services = await openRecording();
    services.recorder.isPermitted = false;

    await pressControl("Record");
    await pressControl("Open system settings");

    expect(services.recorder.microphone.startRecording).not.toHaveBeenCalled();
    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test.each(["startRecording", "stopRecording"])("a failure of %s is shown", async (method) => {
    const services = await openRecording();
    services.recorder.microphone[method].mockRejectedValue(new Error("The microphone is busy"));

    await pressControl("Record");
    await advanceTimers(MAX_RECORDING_DURATION_MS);

    expect(screen.getByText("Couldn't record, please try again")).toBeOnTheScreen();
  });

  test("an unsaved recording stays when the learner declines to discard it", async () => {
    const services = await openRecording();
    services.dialogs.requestConfirmation.mockResolvedValue(false);
    await recordWord();

    await pressControl("Back");

    expect(screen.getByRole("button", { name: UNSAVED_ROW })).toBeOnTheScreen();
  });
});

describe("playing", () => {
  test("Compare plays the recording after the device voice has ended", async () => {
    const { speech, recorder } = await openRecording();
    let finishSpeech = () => {};
    speech.speakText.mockReturnValue(
      new Promise((resolve) => (finishSpeech = () => resolve("spoken")))
    );
    await recordWord();

    await pressControl(/^Compare/);
    expect(speech.speakText).toHaveBeenCalledWith("borrow", 1);
    expect(recorder.playAudio).not.toHaveBeenCalled();

    await runEvent(finishSpeech);
    expect(recorder.playAudio).toHaveBeenCalledTimes(1);
  });

  test("leaving the screen stops the playback", async () => {
    const { recorder } = await openRecording();
    recorder.playAudio.mockReturnValue(new Promise(() => {}));
    await recordWord();
    await pressControl(UNSAVED_ROW);

    await pressControl("Back");

    expect(recorder.playAudio.mock.lastCall[1].aborted).toBe(true);
  });

  test("a failure is shown", async () => {
    const { recorder } = await openRecording();
    recorder.playAudio.mockRejectedValue(new Error("The file is corrupt"));
    await recordWord();

    await pressControl(UNSAVED_ROW);

    expect(screen.getByText("Couldn't play the recording")).toBeOnTheScreen();
  });
});

describe("saving", () => {
  test("only Save uploads the audio", async () => {
    const services = await openRecording();
    await recordWord();
    expect(listRequests(services)).toEqual([]);

    await pressControl("Save");

    expect(getLastRequestBody(services)).toEqual(services.recorder.audio);
    expect(screen.getByRole("button", { name: SAVED_ROW })).toBeOnTheScreen();
  });

  test("the saved recording plays from its local copy", async () => {
    const services = await openRecording();
    await recordWord();
    await pressControl("Save");

    await pressControl(SAVED_ROW);

    expect(services.recorder.playAudio.mock.lastCall[0]).toEqual(services.recorder.audio);
    expect(listRequests(services)).toEqual(["POST /media"]);
  });

  test.each(FAILURE_MODES)("API mode %s shows the failure and keeps the audio", async (mode) => {
    await openRecording(mode);
    await recordWord();

    await pressControl("Save");
    await finishRequests();

    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: UNSAVED_ROW })).toBeOnTheScreen();
  });

  test("Retry saves the kept audio", async () => {
    const services = await openRecording("drop");
    await recordWord();
    await pressControl("Save");

    services.fakeApi.setMode("normal");
    await pressControl("Retry");

    expect(screen.getByRole("button", { name: SAVED_ROW })).toBeOnTheScreen();
  });

  test("a rate limit is not worded as a failure", async () => {
    await openRecording("rateLimit");
    await recordWord();

    await pressControl("Save");

    expect(screen.getByText(RATE_LIMITED_TEXT)).toBeOnTheScreen();
    expect(screen.queryByText(FAILURE_TEXT)).toBeNull();
  });

  test("an upload whose row cannot be stored is deleted again", async () => {
    const services = await openRecording();
    failStatements(services.connection, /INSERT INTO recordings/, "database or disk is full");
    await recordWord();

    await pressControl("Save");

    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(listRequests(services)).toEqual(["POST /media", expect.stringMatching(/^DELETE/)]);
  });

  test("a build without a server disables Save and says so", async () => {
    const { services, getWordId } = await createLearner();
    await renderApp({ ...services, api: null }, `/word/${getWordId("borrow")}/record`);

    await recordWord();

    expect(screen.getByText(UNCONFIGURED_TEXT)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});
