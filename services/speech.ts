import { getAvailableVoicesAsync, speak, stop, type Voice } from "expo-speech";
import { Platform } from "react-native";

import { setAudioMode } from "./audioMode";

export type SpeechResult = "spoken" | "noEnglishVoice" | "failed";

export interface Speech {
  /** Interrupts the current utterance. Resolves when this one ends or is interrupted. */
  speakText(text: string, rate: number): Promise<SpeechResult>;
  stopSpeech(): void;
}

// Android answers only after its engine has initialized, which may never happen.
const ENGINE_TIMEOUT_MS = 5000;

export function createPhoneSpeech(): Speech {
  let voiceLookup = findEnglishVoice();

  return {
    async speakText(text, rate) {
      // A missing voice is looked up again, because the learner may have installed one since.
      const voice = (await voiceLookup) ?? (await (voiceLookup = findEnglishVoice()));
      if (!voice) {
        return "noEnglishVoice";
      }
      try {
        await setAudioMode("playback");
        await stop();
        await speakWithVoice(text, rate, voice);
        return "spoken";
      } catch {
        return "failed";
      }
    },
    stopSpeech: () => void stop().catch(() => {}),
  };
}

async function findEnglishVoice(): Promise<Voice | null> {
  const voices = await new Promise<Voice[]>((resolve) => {
    const timer = setTimeout(() => resolve([]), ENGINE_TIMEOUT_MS);
    getAvailableVoicesAsync()
      .then(resolve, () => resolve([]))
      .finally(() => clearTimeout(timer));
  });
  const offlineVoices = voices.filter((voice) => !voice.identifier.includes("network"));
  return (
    offlineVoices.find((voice) => /^en[-_]US/i.test(voice.language)) ??
    offlineVoices.find((voice) => /^en([-_]|$)/i.test(voice.language)) ??
    null
  );
}

function speakWithVoice(text: string, rate: number, voice: Voice): Promise<void> {
  // Android does not parse a region and would fall back to the device language. iOS reports no
  // error for an unknown voice identifier.
  const voiceOptions =
    Platform.OS === "android" ? { language: "en", voice: voice.identifier } : { language: "en-US" };
  let startTimer: ReturnType<typeof setTimeout>;
  const clearStartTimer = () => clearTimeout(startTimer);
  return new Promise<void>((resolve, reject) => {
    // An engine that has shut down calls none of the callbacks.
    startTimer = setTimeout(
      () => reject(new Error(`Speech did not start within ${ENGINE_TIMEOUT_MS} ms`)),
      ENGINE_TIMEOUT_MS
    );
    speak(text, {
      ...voiceOptions,
      rate,
      onStart: clearStartTimer,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  }).finally(clearStartTimer);
}
