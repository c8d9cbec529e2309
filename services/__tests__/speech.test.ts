import { setAudioModeAsync } from "expo-audio";
import { getAvailableVoicesAsync, speak, stop } from "expo-speech";
import { Platform } from "react-native";

import { createPhoneSpeech } from "../speech";

jest.mock("expo-audio", () => ({ setAudioModeAsync: jest.fn() }));
jest.mock("expo-speech", () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(),
}));

const TURKISH_VOICE = { identifier: "tr-tr-x-ama-local", language: "tr-TR" };
const AMERICAN_VOICE = { identifier: "en-us-x-sfg-local", language: "en-US" };
const BRITISH_VOICE = { identifier: "en-gb-x-gba-local", language: "en-GB" };
const NETWORK_VOICE = { identifier: "en-us-x-sfg-network", language: "en-US" };

function createSpeech(voices, platform = Platform.OS) {
  jest.replaceProperty(Platform, "OS", platform);
  getAvailableVoicesAsync.mockResolvedValue(voices);
  return createPhoneSpeech();
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  speak.mockImplementation((_text, options) => options.onDone());
});

afterEach(() => jest.restoreAllMocks());

test("a Turkish Android phone gets the language en and an offline American voice", async () => {
  const voices = [TURKISH_VOICE, NETWORK_VOICE, BRITISH_VOICE, AMERICAN_VOICE];

  expect(await createSpeech(voices, "android").speakText("island", 0.8)).toBe("spoken");

  expect(speak.mock.calls).toMatchObject([
    ["island", { language: "en", voice: AMERICAN_VOICE.identifier, rate: 0.8 }],
  ]);
});

test("Android uses another English voice when no American one is installed", async () => {
  await createSpeech([TURKISH_VOICE, BRITISH_VOICE], "android").speakText("island", 1);

  expect(speak.mock.lastCall[1].voice).toBe(BRITISH_VOICE.identifier);
});

test("iOS gets en-US and no voice identifier", async () => {
  await createSpeech([AMERICAN_VOICE], "ios").speakText("island", 1);

  const [, { language, voice, rate }] = speak.mock.lastCall;
  expect({ language, voice, rate }).toEqual({ language: "en-US", voice: undefined, rate: 1 });
});

test("playback in silent mode is enabled before speaking", async () => {
  await createSpeech([AMERICAN_VOICE]).speakText("island", 1);

  expect(setAudioModeAsync.mock.calls).toMatchObject([[{ playsInSilentMode: true }]]);
  expect(setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    speak.mock.invocationCallOrder[0]
  );
});

test("nothing is spoken until the previous utterance has stopped", async () => {
  stop.mockReturnValue(new Promise(() => {}));

  void createSpeech([AMERICAN_VOICE]).speakText("island", 1);
  await jest.advanceTimersByTimeAsync(0);

  expect(stop).toHaveBeenCalledTimes(1);
  expect(speak).not.toHaveBeenCalled();
});

test.each([
  ["no voice", []],
  ["only a Turkish voice", [TURKISH_VOICE]],
  ["only a network voice", [NETWORK_VOICE]],
])("a phone with %s reports noEnglishVoice and stays silent", async (_, voices) => {
  expect(await createSpeech(voices).speakText("island", 1)).toBe("noEnglishVoice");
  expect(speak).not.toHaveBeenCalled();
});

test.each([
  ["rejects", () => Promise.reject(new Error("TTS engine failed"))],
  ["never answers", () => new Promise(() => {})],
])("a voice listing that %s reports noEnglishVoice", async (_, listVoices) => {
  getAvailableVoicesAsync.mockImplementation(listVoices);

  const result = createPhoneSpeech().speakText("island", 1);
  await jest.runAllTimersAsync();

  expect(await result).toBe("noEnglishVoice");
});

test("a voice that is installed later is found", async () => {
  const speech = createSpeech([]);
  await speech.speakText("island", 1);

  getAvailableVoicesAsync.mockResolvedValue([AMERICAN_VOICE]);

  expect(await speech.speakText("island", 1)).toBe("spoken");
});

test.each([
  ["onError", "failed"],
  ["onStopped", "spoken"],
])("an utterance that ends with %s reports %s", async (callbackName, expected) => {
  speak.mockImplementation((_text, options) => options[callbackName]());

  expect(await createSpeech([AMERICAN_VOICE]).speakText("island", 1)).toBe(expected);
});

test("speech that never starts fails after a timeout", async () => {
  speak.mockImplementation(() => {});

  const result = createSpeech([AMERICAN_VOICE]).speakText("island", 1);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await result).toBe("failed");
});

test("speech that has started may last longer than the timeout", async () => {
  speak.mockImplementation((_text, { onStart, onDone }) => {
    onStart();
    setTimeout(() => onDone(), 20_000);
  });

  const result = createSpeech([AMERICAN_VOICE]).speakText("island", 1);
  await jest.advanceTimersByTimeAsync(20_000);

  expect(await result).toBe("spoken");
});
