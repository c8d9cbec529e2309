import { renderHook, waitFor } from "@testing-library/react-native";
import { requestRecordingPermissionsAsync } from "expo-audio";
import { File } from "expo-file-system";

import { MAX_RECORDING_BYTES } from "@/api/media";
import { MAX_RECORDING_DURATION_MS } from "@/domain/recording";
import { createFakeExpoAudio } from "@/test/fakes/fakeExpoAudio";

import { phoneRecorder } from "../recorder";

let mockAudio: ReturnType<typeof createFakeExpoAudio>;

// The package's entry point needs the native module, but its presets are plain data.
jest.mock("expo-audio", () => ({
  ...jest.requireActual("expo-audio/src/RecordingConstants"),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: (mode) => mockAudio.setAudioModeAsync(mode),
  useAudioRecorder: (options) => mockAudio.useAudioRecorder(options),
  createAudioPlayer: (uri) => mockAudio.createAudioPlayer(uri),
}));

beforeEach(() => {
  mockAudio = createFakeExpoAudio();
});

function renderMicrophone() {
  const { result, unmount } = renderHook(() => phoneRecorder.useMicrophone());
  return { microphone: result.current, unmount };
}

test.each([true, false])("requestPermission resolves to granted: %s", async (granted) => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted });

  expect(await phoneRecorder.requestPermission()).toBe(granted);
});

describe("the microphone", () => {
  test("records mono AAC that fits the upload limit", () => {
    renderMicrophone();

    const { options } = mockAudio.device;
    expect(options).toMatchObject({
      extension: ".m4a",
      numberOfChannels: 1,
      android: { outputFormat: "mpeg4", audioEncoder: "aac" },
      ios: { outputFormat: "aac " },
    });
    const maxByteCount = (options.bitRate / 8) * (MAX_RECORDING_DURATION_MS / 1000);
    expect(maxByteCount).toBeLessThan(MAX_RECORDING_BYTES);
  });

  test("returns the audio of each of two recordings", async () => {
    const { microphone } = renderMicrophone();

    for (const input of [Uint8Array.of(1), Uint8Array.of(2)]) {
      mockAudio.device.input = input;
      await microphone.startRecording();

      expect(await microphone.stopRecording()).toEqual(input);
    }
  });

  test("keeps no file", async () => {
    const { microphone } = renderMicrophone();
    await microphone.startRecording();

    await microphone.stopRecording();

    expect(new File(mockAudio.recorder.uri).exists).toBe(false);
  });

  test("rejects an empty recording", async () => {
    const { microphone } = renderMicrophone();
    mockAudio.device.input = new Uint8Array();
    await microphone.startRecording();

    await expect(microphone.stopRecording()).rejects.toThrow("is empty");
  });

  test("restores the playback mode after stopping", async () => {
    const { microphone } = renderMicrophone();
    await microphone.startRecording();

    await microphone.stopRecording();

    expect(mockAudio.device.mode).toMatchObject({
      allowsRecording: false,
      playsInSilentMode: true,
    });
  });

  test("restores the playback mode after a failed start", async () => {
    const { microphone } = renderMicrophone();
    jest
      .spyOn(mockAudio.recorder, "prepareToRecordAsync")
      .mockRejectedValue(new Error("In a call"));

    await expect(microphone.startRecording()).rejects.toThrow("In a call");

    expect(mockAudio.device.mode.allowsRecording).toBe(false);
  });

  test("restores the playback mode when it unmounts while recording", async () => {
    const { microphone, unmount } = renderMicrophone();
    await microphone.startRecording();

    unmount();

    expect(mockAudio.device.mode.allowsRecording).toBe(false);
  });
});

describe("playAudio", () => {
  const AUDIO = Uint8Array.of(4, 5, 6);
  const DISPOSED = { isPlaying: false, isRegistered: false, isReleased: true };

  async function startPlayback() {
    const controller = new AbortController();
    const playback = phoneRecorder.playAudio(AUDIO, controller.signal);
    await waitFor(() => expect(mockAudio.device.players).toHaveLength(1));
    return { controller, playback, player: mockAudio.device.players[0] };
  }

  test("plays the audio, also with the silent switch on", async () => {
    const { player } = await startPlayback();

    expect(player).toMatchObject({ audio: AUDIO, isPlaying: true });
    expect(mockAudio.device.mode.playsInSilentMode).toBe(true);
  });

  test("resolves at the end and disposes of the player", async () => {
    const { playback, player } = await startPlayback();

    player.emitStatus({ didJustFinish: true });
    await playback;

    expect(player).toMatchObject(DISPOSED);
  });

  test("resolves on abort and disposes of the player", async () => {
    const { controller, playback, player } = await startPlayback();

    controller.abort();
    await playback;

    expect(player).toMatchObject(DISPOSED);
  });

  test("rejects on a player error and disposes of the player", async () => {
    const { playback, player } = await startPlayback();

    player.emitStatus({ error: "Source error" });

    await expect(playback).rejects.toThrow("Source error");
    expect(player).toMatchObject(DISPOSED);
  });

  test("plays nothing after an earlier abort", async () => {
    const controller = new AbortController();
    controller.abort();

    await phoneRecorder.playAudio(AUDIO, controller.signal);

    expect(mockAudio.device.players).toEqual([]);
  });
});
